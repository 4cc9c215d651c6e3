import { min } from 'd3-array';
import { useMemo } from 'react';

import type { AssetFilter } from '../../engine/instrument';
import { buildPortfolio, type CurrencyTotal } from '../../engine/portfolio/portfolio';
import { useStoreSelector } from '../../state/hooks/useStoreSelector';
import { getPriceStatus, getQuoteEntry, type QuoteEntry } from '../../state/market/quoteEntry';
import { useStores } from '../../state/StoresProvider';
import { usePositionData } from './usePositionData';

/** The total of one currency, with the state of its prices. */
export interface TotalView extends CurrencyTotal {
  /** True while it waits for its first price. */
  isLoading: boolean;
  /** Device time at which its oldest stale price was fetched; null when none is stale. */
  cachedAt: number | null;
}

function createTotalView(total: CurrencyTotal, entries: readonly QuoteEntry[]): TotalView {
  return {
    ...total,
    isLoading: !total.valuation && entries.some((entry) => getPriceStatus(entry) === 'loading'),
    cachedAt: min(entries, ({ quote, isStale }) => (isStale ? quote?.fetchedAt : null)) ?? null,
  };
}

/** Re-renders for the prices of held instruments only. */
export function useTotals(filter: AssetFilter): TotalView[] {
  const data = usePositionData();
  const heldIds = useMemo(
    () => [...new Set(data.positions.map(({ instrumentId }) => instrumentId))],
    [data],
  );
  const entriesById = useStoreSelector(useStores().quotes, (entries) =>
    Object.fromEntries(heldIds.map((id) => [id, getQuoteEntry(entries, id)])),
  );

  const { totals } = buildPortfolio(data, filter, (id) => entriesById[id]!.quote);
  return totals.map((total) => {
    const entries = total.holdings.map(({ instrument }) => entriesById[instrument.id]!);
    return createTotalView(total, entries);
  });
}
