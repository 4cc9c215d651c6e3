import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { useLocale } from '../../../components/LocaleProvider';
import { TIMEFRAME_LABELS } from '../../../format/labels';
import { formatCandleTime } from '../../../format/time';
import { useSeries } from '../../../state/hooks/useSeries';
import type { Detail } from '../useDetail';
import { ChartHint } from './ChartHint';
import { CachedChartBanner } from './ChartProblemViews';

/** The most important message about the selected chart, if it has one. */
export function ChartBanner({ detail }: { detail: Detail }): ReactNode {
  const { instrument, timeframe, crosshair, actions } = detail;
  const locale = useLocale();
  const { series, errorKind } = useSeries(instrument.id, timeframe);
  const firstCandle = series?.closedCandles[0];

  // An alert or a signal can be older than the history.
  if (firstCandle && crosshair && crosshair.time < firstCandle.openTime) {
    const startTime = formatCandleTime(firstCandle.openTime, timeframe, locale);
    return (
      <Banner
        icon={History}
        tone="neutral"
        title={`${formatCandleTime(crosshair.time, timeframe, locale)} is no longer on this chart`}
        message={`${TIMEFRAME_LABELS[timeframe]} candles go back to ${startTime}.`}
        action={{ label: 'OK', onPress: () => actions.selectChart(timeframe) }}
      />
    );
  }
  if (series && errorKind) {
    return (
      <CachedChartBanner
        instrument={instrument}
        errorKind={errorKind}
        fetchedAt={series.fetchedAt}
      />
    );
  }
  return <ChartHint hasCrosshairPrice={crosshair !== null && crosshair.price !== null} />;
}
