import { useCallback, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSeries } from '../../state/hooks/useSeries';
import { spacing } from '../../theme/layout';
import { AnalysisPanel } from './analysis/AnalysisPanel';
import { ChartBanner } from './chart/ChartBanner';
import { ChartErrorView } from './chart/ChartProblemViews';
import type { Detail } from './useDetail';
import { useReplayTime } from './useReplayTime';

interface ChartAnalysisProps {
  detail: Detail;
  /** The enclosing scroll view. "Show on chart" scrolls it to the top. */
  scrollViewRef: RefObject<ScrollView | null>;
}

/** The analysis of the selected chart at the candle under the crosshair, or why it failed to load. */
export function ChartAnalysis({ detail, scrollViewRef }: ChartAnalysisProps): ReactNode {
  const { instrument, timeframe, crosshair, actions, createAlert } = detail;
  const { series, errorKind } = useSeries(instrument.id, timeframe);
  const isMotionReduced = useReducedMotion();
  const replayTime = useReplayTime(crosshair);

  const exitReplay = useCallback(() => actions.selectChart(timeframe), [actions, timeframe]);
  const showOnChart = useCallback(
    (openTime: number) => {
      actions.selectChart(timeframe, openTime);
      scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    },
    [actions, timeframe, scrollViewRef, isMotionReduced],
  );

  if (!series && errorKind) return <ChartErrorView instrument={instrument} errorKind={errorKind} />;
  return (
    <View style={styles.column}>
      <ChartBanner detail={detail} />
      <AnalysisPanel
        instrument={instrument}
        timeframe={timeframe}
        replayTime={replayTime}
        onExitReplay={exitReplay}
        onShowOnChart={showOnChart}
        onCreateAlert={createAlert}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
