import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import { CloudDot } from '../../../components/CloudDot';
import { useLocale } from '../../../components/LocaleProvider';
import { Pill } from '../../../components/Pill';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { getLatestCandle } from '../../../engine/series';
import type { Timeframe } from '../../../engine/timeframe';
import { SHORT_HISTORY_TITLE } from '../../../format/headline';
import { CLOUD_POSITION_LABELS, TIMEFRAME_LABELS } from '../../../format/labels';
import { formatPercent } from '../../../format/numbers';
import { useSeries } from '../../../state/hooks/useSeries';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { useAnalysisView, type AnalysisSelection } from '../analysis/useAnalysisView';
import { describeTimeframe } from '../TimeframeTabs';
import type { Detail } from '../useDetail';
import { useMeasuredSize } from '../useMeasuredSize';
import { useReplayTime } from '../useReplayTime';
import { TimeframeChart } from './TimeframeChart';

const ESTIMATED_SIZE = { width: 390, height: 360 };
/** In a narrower card, the ATR would truncate the cloud position. */
const MIN_WIDTH_WITH_ATR = 300;

interface ChartCardHeaderProps extends AnalysisSelection {
  isSelected: boolean;
  showsAtr: boolean;
  onSelect: (timeframe: Timeframe) => void;
}

/** Describes the candle that the chart's crosshair marks, or else the last closed one. */
const ChartCardHeader = memo(function ChartCardHeader({
  isSelected,
  showsAtr,
  onSelect,
  ...selection
}: ChartCardHeaderProps): ReactNode {
  const { instrument, timeframe } = selection;
  const locale = useLocale();
  const { series } = useSeries(instrument.id, timeframe);
  const analysis = useAnalysisView(selection)?.analysis;
  const position = analysis?.cloudPosition ?? null;
  const isEmpty = series !== null && getLatestCandle(series) === null;
  return (
    <PressableScale
      role="tab"
      aria-label={describeTimeframe(timeframe, position)}
      aria-selected={isSelected}
      disabled={isEmpty}
      onPress={() => onSelect(timeframe)}
      style={styles.header}
    >
      <Text variant="heading">{TIMEFRAME_LABELS[timeframe]}</Text>
      <CloudDot position={position} />
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.position}>
        {position ? CLOUD_POSITION_LABELS[position] : series && !isEmpty && SHORT_HISTORY_TITLE}
      </Text>
      {analysis && showsAtr && (
        <Text variant="numberCaption" color="textMuted">
          <Text variant="caption" color="textMuted">
            ATR{' '}
          </Text>
          {formatPercent(analysis.atrPct, locale, { isSigned: false })}
        </Text>
      )}
      {analysis && <Pill label={`Score ${analysis.score}`} tone="accent" />}
    </PressableScale>
  );
});

/** One cell of the tablet grid. The outline marks the chart that the analysis describes. */
export function ChartCard({
  detail,
  timeframe,
}: {
  detail: Detail;
  timeframe: Timeframe;
}): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [{ width }, measuredViewProps] = useMeasuredSize(ESTIMATED_SIZE);
  const replayTime = useReplayTime(detail.crosshair);
  const isSelected = timeframe === detail.timeframe;
  return (
    <View {...measuredViewProps} style={styles.cell}>
      <Card isPadded={false} style={styles.cell}>
        <ChartCardHeader
          instrument={detail.instrument}
          timeframe={timeframe}
          replayTime={replayTime}
          isSelected={isSelected}
          showsAtr={width >= MIN_WIDTH_WITH_ATR * fontScale}
          onSelect={detail.actions.selectChart}
        />
        <TimeframeChart detail={detail} timeframe={timeframe} />
      </Card>
      {isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.accent }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  position: { flex: 1 },
  outline: { borderWidth: 2, borderRadius: radius.card, pointerEvents: 'none' },
});
