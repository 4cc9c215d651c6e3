import type { CloudPosition } from '../../engine/analysis/cloud';
import type { Timeframe } from '../../engine/timeframe';
import { getCloudPositions } from '../market/seriesEntry';
import { useStores } from '../StoresProvider';
import { useStoreSelector } from './useStoreSelector';

export function useCloudPositions(instrumentId: string): Partial<Record<Timeframe, CloudPosition>> {
  return useStoreSelector(useStores().series, (entries) =>
    getCloudPositions(entries, instrumentId),
  );
}
