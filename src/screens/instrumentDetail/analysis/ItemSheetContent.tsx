import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Explanation } from '../../../components/explanations/Explanation';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { WrappingRow } from '../../../components/WrappingRow';
import { PIVOT_RADIUS } from '../../../engine/analysis/divergence';
import type { Candle } from '../../../engine/candle';
import { formatAnalysisItem, type AnalysisItemId } from '../../../format/analysisItems';
import { formatItemStatement } from '../../../format/analysisStatements';
import { TIMEFRAME_LABELS } from '../../../format/labels';
import { formatCandleTime } from '../../../format/time';
import { radius, spacing } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { useAnalysisView, type AnalysisSelection, type AnalysisView } from './useAnalysisView';

/**
 * Returns the candle on which the item's event happened. For a divergence it is the candle that
 * confirms the second pivot, because a replay at the pivot itself does not contain the divergence.
 */
function findEventCandle(
  itemId: AnalysisItemId,
  { candles, analysis }: AnalysisView,
): Candle | null {
  if (itemId === 'cross' && analysis?.lastCross) {
    return candles[candles.length - 1 - analysis.lastCross.barsAgo]!;
  }
  if (itemId === 'divergence' && analysis?.divergencePivots) {
    return candles[analysis.divergencePivots.second.index + PIVOT_RADIUS]!;
  }
  return null;
}

interface ItemStatementProps {
  itemId: AnalysisItemId;
  view: AnalysisView;
}

function ItemStatement({ itemId, view }: ItemStatementProps): ReactNode {
  const { colors } = useTheme();
  const { candles, analysis, context } = view;
  if (!analysis) return null;
  const { timeframe, isReplay, locale } = context;
  const { value, tone } = formatAnalysisItem(itemId, analysis, context);
  const timeText = isReplay
    ? formatCandleTime(candles.at(-1)!.openTime, timeframe, locale)
    : 'Right now';
  return (
    <View style={[styles.statement, { borderColor: colors.border }]}>
      <WrappingRow>
        <Text role="heading" variant="overline" color="textMuted">
          {`${timeText} · ${TIMEFRAME_LABELS[timeframe]}`}
        </Text>
        <Pill label={value} tone={tone} />
      </WrappingRow>
      <Text variant="bodyStrong">{formatItemStatement(itemId, analysis, context)}</Text>
    </View>
  );
}

interface ItemSheetContentProps {
  itemId: AnalysisItemId;
  selection: AnalysisSelection;
  onShowOnChart: (openTime: number) => void;
}

/** What one item says about the selected candle, followed by its glossary entry. */
export function ItemSheetContent({
  itemId,
  selection,
  onShowOnChart,
}: ItemSheetContentProps): ReactNode {
  const view = useAnalysisView(selection);
  const eventCandle = view && findEventCandle(itemId, view);
  return (
    <>
      {view && <ItemStatement itemId={itemId} view={view} />}
      {eventCandle && (
        <Button
          label="Show on chart"
          icon={Crosshair}
          onPress={() => onShowOnChart(eventCandle.openTime)}
        />
      )}
      <Explanation termId={itemId} isBrief />
    </>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.control, borderWidth: 1 },
});
