import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from '../../../components/chart/Chart';
import { getChartData } from '../../../components/chart/geometry/chartData';
import type { ViewportAnchor } from '../../../components/chart/geometry/viewport';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Instrument } from '../../../engine/instrument';
import type { Timeframe } from '../../../engine/timeframe';
import { formatHeadline, SHORT_HISTORY_TITLE } from '../../../format/headline';
import { TIMEFRAME_LABELS } from '../../../format/labels';
import { describeMarketError } from '../../../market/describeMarketError';
import { useSeries } from '../../../state/hooks/useSeries';
import { spacing } from '../../../theme/layout';
import type { Detail } from '../useDetail';
import { useMeasuredSize } from '../useMeasuredSize';
import { ChartSkeleton } from './ChartSkeleton';
import { usePriceLevels } from './usePriceLevels';

const ESTIMATED_SIZE = { width: 390, height: 360 };

/** Stands in for a chart without candles. */
function ChartPlaceholder({
  instrument,
  timeframe,
}: {
  instrument: Instrument;
  timeframe: Timeframe;
}): ReactNode {
  const { series, errorKind } = useSeries(instrument.id, timeframe);
  if (!series && !errorKind) return <ChartSkeleton />;
  const cause = errorKind
    ? describeMarketError({ kind: errorKind, source: instrument.primarySource })
    : `The source has none for ${instrument.displaySymbol}`;
  return (
    <View style={styles.placeholder}>
      <Icon glyph={ChartCandlestick} size={32} color="textMuted" />
      <Text variant="heading">No {TIMEFRAME_LABELS[timeframe]} candles</Text>
      <Text variant="caption" color="textMuted" align="center">
        {cause}.
      </Text>
    </View>
  );
}

interface SeriesChartProps extends Pick<
  Detail,
  'instrument' | 'timeframe' | 'layers' | 'actions' | 'createAlert'
> {
  anchor: ViewportAnchor;
  crosshairTime: number | null;
  crosshairPrice: number | null;
}

/** Memoised, so that panning one chart of the tablet grid does not re-render the others. */
const SeriesChart = memo(function SeriesChart(props: SeriesChartProps): ReactNode {
  const {
    instrument,
    timeframe,
    anchor,
    layers,
    crosshairTime,
    crosshairPrice,
    actions,
    createAlert,
  } = props;
  const { series, analysis } = useSeries(instrument.id, timeframe);
  const levels = usePriceLevels(instrument.id);
  const [size, measuredViewProps] = useMeasuredSize(ESTIMATED_SIZE);
  const data = getChartData(series);
  return (
    <View {...measuredViewProps} style={styles.container}>
      {data ? (
        <Chart
          key={timeframe}
          data={data}
          size={size}
          anchor={anchor}
          layers={layers}
          levels={levels}
          crosshair={crosshairTime === null ? null : { time: crosshairTime, price: crosshairPrice }}
          summary={analysis ? formatHeadline(analysis) : SHORT_HISTORY_TITLE}
          onAnchorUpdate={(update) => actions.updateAnchor(timeframe, update)}
          onCrosshairMove={(crosshair) => actions.moveCrosshair(timeframe, crosshair)}
          onTap={() => actions.selectChart(timeframe)}
          onSelectCandle={(openTime) => actions.selectChart(timeframe, openTime)}
          onCreateAlert={createAlert}
        />
      ) : (
        <ChartPlaceholder instrument={instrument} timeframe={timeframe} />
      )}
    </View>
  );
});

/** The chart of one timeframe, connected to the screen's state. It fills its parent. */
export function TimeframeChart({
  detail,
  timeframe,
}: {
  detail: Detail;
  timeframe: Timeframe;
}): ReactNode {
  const { crosshair } = detail;
  return (
    <SeriesChart
      instrument={detail.instrument}
      timeframe={timeframe}
      anchor={detail.anchors[timeframe]}
      layers={detail.layers}
      crosshairTime={crosshair && crosshair.time}
      crosshairPrice={crosshair && timeframe === detail.timeframe ? crosshair.price : null}
      actions={detail.actions}
      createAlert={detail.createAlert}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
});
