import { useDeferredValue } from 'react';

import type { Crosshair } from '../../components/chart/geometry/crosshair';

/**
 * Returns the time to analyse, or null for now. It lags behind a drag, so that an analysis never
 * delays the readout, but it ends as soon as the crosshair is cleared.
 */
export function useReplayTime(crosshair: Crosshair | null): number | null {
  const deferredTime = useDeferredValue(crosshair?.time ?? null);
  return crosshair ? deferredTime : null;
}
