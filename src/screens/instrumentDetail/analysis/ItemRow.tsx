import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/list/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { WrappingRow } from '../../../components/WrappingRow';
import type { AnalysisItem } from '../../../format/analysisItems';
import { spacing } from '../../../theme/layout';

/** One element for every render, so that dragging the crosshair does not re-render its SVG. */
const CHEVRON = <Icon glyph={ChevronRight} size={18} color="textMuted" />;

interface ItemRowProps {
  item: AnalysisItem;
  onPress: () => void;
}

export function ItemRow({ item, onPress }: ItemRowProps): ReactNode {
  const { title, value, tone, detail } = item;
  const content = (
    <View style={styles.content}>
      <View style={styles.texts}>
        <WrappingRow>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </WrappingRow>
      </View>
      <Pill label={value} tone={tone} />
    </View>
  );
  return (
    <ListRow
      aria-label={[title, value, detail].filter((part) => part !== null).join(', ')}
      accessibilityHint="Opens an explanation"
      title={content}
      onPress={onPress}
    >
      {CHEVRON}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.sm,
  },
  texts: { flex: 1 },
});
