import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AssetFilter } from '../../engine/instrument';
import { useUserData } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { EmptyPortfolio } from './emptyStates';
import { FilterChips } from './FilterChips';
import { PositionList } from './PositionList';
import { Totals } from './Totals';

/** From this window width, the totals are a column beside the positions. */
const TWO_COLUMN_MIN_WIDTH = 740;

export function PortfolioView(): ReactNode {
  const [filter, setFilter] = useState<AssetFilter>('all');
  const hasPositions = useUserData((data) => data.positions.length > 0);
  const hasSideColumn = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  if (!hasPositions) return <EmptyPortfolio />;

  return (
    <View style={styles.columns}>
      {hasSideColumn && (
        <ScrollView style={styles.sideColumn} contentContainerStyle={styles.sideContent}>
          <Totals filter={filter} isExpanded />
        </ScrollView>
      )}
      <View style={styles.listColumn}>
        <PositionList
          filter={filter}
          header={
            <>
              {!hasSideColumn && <Totals filter={filter} />}
              <FilterChips selectedFilter={filter} onSelect={setFilter} />
            </>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', marginTop: spacing.sm },
  sideColumn: { width: '44%', maxWidth: 440, flexGrow: 0 },
  sideContent: { gap: spacing.md, paddingLeft: spacing.lg, paddingBottom: spacing.lg },
  listColumn: { flex: 1 },
});
