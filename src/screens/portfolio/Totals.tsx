import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Separator } from '../../components/Separator';
import type { AssetFilter } from '../../engine/instrument';
import { spacing } from '../../theme/layout';
import { AllocationLegend } from './AllocationLegend';
import { AllocationRing } from './AllocationRing';
import { EmptyFilterCard } from './emptyStates';
import { TotalFigures } from './TotalFigures';
import { CachedNote, ExcludedNote } from './TotalNotes';
import { useAllocation } from './useAllocation';
import { useTotals, type TotalView } from './useTotals';

const SMALL_RING_SIZE = 72;
const LARGE_RING_SIZE = 128;

/** When the figures need the whole width, the ring wraps down beside its legend. */
function LeadingTotal({ total }: { total: TotalView }): ReactNode {
  const slices = useAllocation(total.holdings);
  return (
    <View style={styles.leadingTotal}>
      <TotalFigures total={total} />
      <AllocationRing slices={slices} size={SMALL_RING_SIZE} />
      <AllocationLegend slices={slices} direction="row" />
    </View>
  );
}

function CombinedCard({ totals }: { totals: readonly TotalView[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {totals.map((total, index) => (
        <Fragment key={total.currency}>
          {index > 0 && <Separator />}
          {index === 0 ? <LeadingTotal total={total} /> : <TotalFigures total={total} isCompact />}
          <ExcludedNote total={total} />
        </Fragment>
      ))}
      <CachedNote totals={totals} />
    </Card>
  );
}

function CurrencyCard({ total }: { total: TotalView }): ReactNode {
  const slices = useAllocation(total.holdings);
  return (
    <Card style={styles.card}>
      <TotalFigures total={total} />
      <ExcludedNote total={total} />
      <CachedNote totals={[total]} />
      {total.holdings.length > 1 && (
        <View style={styles.allocation}>
          <AllocationRing slices={slices} size={LARGE_RING_SIZE} />
          <AllocationLegend slices={slices} direction="column" />
        </View>
      )}
    </Card>
  );
}

interface TotalsProps {
  filter: AssetFilter;
  /** Gives each currency a card and an allocation ring of its own. */
  isExpanded?: boolean;
}

export function Totals({ filter, isExpanded = false }: TotalsProps): ReactNode {
  const totals = useTotals(filter);
  if (totals.length === 0) return <EmptyFilterCard filter={filter} />;
  if (!isExpanded) return <CombinedCard totals={totals} />;
  return totals.map((total) => <CurrencyCard key={total.currency} total={total} />);
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  leadingTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.md,
  },
  allocation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    marginTop: spacing.sm,
  },
});
