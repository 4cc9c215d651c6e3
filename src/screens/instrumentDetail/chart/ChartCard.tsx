import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { describeTimeframe } from '../TimeframeTabs';
import type { Detail } from '../useDetail';
import { TimeframeChart } from './TimeframeChart';

interface ChartCardHeaderProps {
  instrumentId: string;
  timeframe: Timeframe;
  isSelected: boolean;
  onSelect: (timeframe: Timeframe) => void;
}

const ChartCardHeader = memo(function ChartCardHeader({
  instrumentId,
  timeframe,
  isSelected,
  onSelect,
}: ChartCardHeaderProps): ReactNode {
  const locale = useLocale();
  const { series, analysis } = useSeries(instrumentId, timeframe);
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
      {analysis && (
        <>
          <Text variant="numberCaption" color="textMuted">
            <Text variant="caption" color="textMuted">
              ATR{' '}
            </Text>
            {formatPercent(analysis.atrPct, locale, { isSigned: false })}
          </Text>
          <Pill label={`Score ${analysis.score}`} tone="accent" />
        </>
      )}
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
  const isSelected = timeframe === detail.timeframe;
  return (
    <View style={styles.cell}>
      <Card isPadded={false} style={styles.cell}>
        <ChartCardHeader
          instrumentId={detail.instrument.id}
          timeframe={timeframe}
          isSelected={isSelected}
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
