import { useMemo } from 'react';

import type { PriceLevels } from '../../../components/chart/geometry/priceTags';
import { mergeLots, type Lot } from '../../../engine/portfolio/lot';
import { usePrice } from '../../../state/hooks/usePrice';
import { useUserData } from '../../../state/hooks/useUserData';
import { useAlertTargets } from '../useAlertTargets';

export function usePriceLevels(instrumentId: string): PriceLevels {
  const { status, price } = usePrice(instrumentId);
  const livePrice = status === 'live' ? price : null;
  const alertTargets = useAlertTargets(instrumentId);
  const averagePrice = useUserData(({ positions }) => {
    const lots: Lot[] = positions.filter((position) => position.instrumentId === instrumentId);
    return lots.length === 0 ? null : lots.reduce(mergeLots).avgPrice;
  });
  return useMemo(
    () => ({ livePrice, alertTargets, averagePrice }),
    [livePrice, alertTargets, averagePrice],
  );
}
