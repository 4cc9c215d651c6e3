import type { ReactNode } from 'react';

import { useLocale } from '../../components/LocaleProvider';
import { Sparkline } from '../../components/Sparkline';
import { getSparklinePrices, SPARKLINE_TIMEFRAME } from '../../engine/sparkline';
import { formatPercent, getChangeTone } from '../../format/numbers';
import type { PriceView } from '../../state/hooks/usePrice';
import { useSeries } from '../../state/hooks/useSeries';

interface InstrumentSparklineProps {
  instrumentId: string;
  priceView: PriceView;
}

/** The caller's series demand must include `SPARKLINE_TIMEFRAME`. */
export function InstrumentSparkline({
  instrumentId,
  priceView: { price, changePct },
}: InstrumentSparklineProps): ReactNode {
  const locale = useLocale();
  const { series } = useSeries(instrumentId, SPARKLINE_TIMEFRAME);
  return (
    <Sparkline
      values={series && price !== null ? getSparklinePrices(series, price, changePct) : []}
      tone={getChangeTone(formatPercent(changePct, locale))}
    />
  );
}
