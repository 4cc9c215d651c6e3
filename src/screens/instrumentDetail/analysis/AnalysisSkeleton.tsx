import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/list/ListRow';
import { ListSection } from '../../../components/list/ListSection';
import { Skeleton } from '../../../components/Skeleton';
import { spacing } from '../../../theme/layout';
import { PanelCell, PanelGrid } from './PanelGrid';
import { SCORE_RING_SIZE } from './SummaryCard';

const SENTENCE_WIDTHS = ['100%', '94%', '97%', '58%'] as const;
const ITEM_TITLE_WIDTHS = [72, 48, 104, 80, 84, 108];

export function AnalysisSkeleton(): ReactNode {
  return (
    <PanelGrid accessible aria-busy aria-label="Loading the analysis">
      <PanelCell>
        <Card style={styles.lines}>
          <View style={styles.header}>
            <Skeleton width={SCORE_RING_SIZE} height={SCORE_RING_SIZE} />
            <View style={styles.lines}>
              <Skeleton width={130} height={10} />
              <Skeleton width={170} height={18} />
              <Skeleton width={150} height={10} />
            </View>
          </View>
          {SENTENCE_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={12} />
          ))}
        </Card>
      </PanelCell>
      <PanelCell>
        <ListSection>
          {ITEM_TITLE_WIDTHS.map((width) => (
            <ListRow key={width} title={<Skeleton width={width} height={14} />}>
              <Skeleton width={72} height={22} />
            </ListRow>
          ))}
        </ListSection>
      </PanelCell>
    </PanelGrid>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  lines: { gap: spacing.md },
});
