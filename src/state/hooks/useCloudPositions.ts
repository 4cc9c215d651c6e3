import type { CloudPosition } from '../../engine/analysis/cloud';
import { TIMEFRAMES, type Timeframe } from '../../engine/timeframe';
import { getAnalysis, getSeriesEntry } from '../market/seriesEntry';
import { useStores } from '../StoresProvider';
import { useStoreSelector } from './useStoreSelector';

/** Returns the current cloud position of each timeframe that has an analysis. */
export function useCloudPositions(instrumentId: string): Partial<Record<Timeframe, CloudPosition>> {
  return useStoreSelector(useStores().series, (entries) =>
    Object.fromEntries(
      TIMEFRAMES.map((timeframe) => {
        const { series } = getSeriesEntry(entries, instrumentId, timeframe);
        return [timeframe, getAnalysis(series)?.cloudPosition];
      }),
    ),
  );
}
