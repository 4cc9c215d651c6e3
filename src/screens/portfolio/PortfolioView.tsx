import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AssetFilter } from '../../engine/instrument';
import { groupPositionsByCurrency } from '../../engine/portfolio/currencyGroups';
import { useUserData } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { EmptyFilterCard, EmptyPortfolio } from './emptyStates';
import { FilterChips } from './FilterChips';
import { PositionList } from './PositionList';
import { Totals } from './Totals';
import { usePositionData } from './usePositionData';

/** From this window width, the totals are a column beside the positions. */
const TWO_COLUMN_MIN_WIDTH = 740;

function PortfolioColumns({ filter }: { filter: AssetFilter }): ReactNode {
  const hasMatches = groupPositionsByCurrency(usePositionData(), filter).length > 0;
  if (!hasMatches) {
    return (
      <View style={styles.inset}>
        <EmptyFilterCard filter={filter} />
      </View>
    );
  }
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.sideColumn} contentContainerStyle={styles.sideContent}>
        <Totals filter={filter} isExpanded />
      </ScrollView>
      <View style={styles.listColumn}>
        <PositionList filter={filter} />
      </View>
    </View>
  );
}

export function PortfolioView(): ReactNode {
  const [filter, setFilter] = useState<AssetFilter>('all');
  const hasPositions = useUserData((data) => data.positions.length > 0);
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  if (!hasPositions) return <EmptyPortfolio />;

  const filterChips = <FilterChips selectedFilter={filter} onSelect={setFilter} />;
  if (hasTwoColumns) {
    return (
      <>
        <View style={styles.inset}>{filterChips}</View>
        <PortfolioColumns filter={filter} />
      </>
    );
  }
  return (
    <PositionList
      filter={filter}
      header={
        <View style={styles.listHeader}>
          <Totals filter={filter} />
          {filterChips}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { width: '44%', maxWidth: 440, flexGrow: 0 },
  sideContent: { gap: spacing.md, paddingLeft: spacing.lg, paddingBottom: spacing.lg },
  listColumn: { flex: 1 },
  listHeader: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
