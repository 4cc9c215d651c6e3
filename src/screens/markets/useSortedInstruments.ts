import { useMemo } from 'react';

import type { Instrument } from '../../engine/instrument';
import { sortByValues } from '../../engine/sortByValues';
import { useStoreSelector } from '../../state/hooks/useStoreSelector';
import { useSetting } from '../../state/hooks/useUserData';
import { getQuoteEntry } from '../../state/market/quoteEntry';
import { getAnalysis, getSeriesEntry } from '../../state/market/seriesEntry';
import { useStores } from '../../state/StoresProvider';

/** Applies the `marketSort` setting. In the user's own order, market data causes no render. */
export function useSortedInstruments(instruments: readonly Instrument[]): readonly Instrument[] {
  const { quotes, series } = useStores();
  const sort = useSetting('marketSort');
  const timeframe = useSetting('scoreTimeframe');

  const changes = useStoreSelector(quotes, (entries) => {
    if (sort !== 'change') return null;
    return instruments.map(({ id }) => getQuoteEntry(entries, id).quote?.changePct ?? null);
  });
  const scores = useStoreSelector(series, (entries) => {
    if (sort !== 'score') return null;
    return instruments.map(
      ({ id }) => getAnalysis(getSeriesEntry(entries, id, timeframe).series)?.score ?? null,
    );
  });

  const sortValues = changes ?? scores;
  return useMemo(
    () => (sortValues ? sortByValues(instruments, sortValues) : instruments),
    [instruments, sortValues],
  );
}
