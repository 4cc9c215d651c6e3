import type { Cross } from '../../../engine/analysis/cross';
import type { DivergencePivots } from '../../../engine/analysis/divergence';
import type { TrendDirection } from '../../../engine/userData';
import type { ChartFrame } from './chartFrame';
import type { PaneName } from './chartLayout';
import { buildCircle, buildPolygon, buildPolyline, formatPoint } from './pathCommands';
import { getBarX, getValueY } from './scales';
import { getVisibleRange } from './viewport';

const MARKER_GAP = 6;
const MARKER_HEIGHT = 7;
const MARKER_HALF_WIDTH = 4.5;
const PIVOT_DOT_RADIUS = 3;

/** A bullish marker points up from below the candle and both lines; a bearish one is mirrored. */
function buildCrossMarker(
  { data, indexScale, priceScale }: ChartFrame,
  { type, index }: Cross,
): string {
  const { high, low } = data.candles[index]!;
  const kijun = data.kijun[index]!;
  const outerPrice = type === 'bull' ? Math.min(low, kijun) : Math.max(high, kijun);
  const outwardSign = type === 'bull' ? 1 : -1;
  const x = getBarX(indexScale, index);
  const tipY = getValueY(priceScale, outerPrice) + outwardSign * MARKER_GAP;
  const baseY = tipY + outwardSign * MARKER_HEIGHT;
  return buildPolygon([
    formatPoint(x, tipY),
    formatPoint(x + MARKER_HALF_WIDTH, baseY),
    formatPoint(x - MARKER_HALF_WIDTH, baseY),
  ]);
}

/** Returns one triangle for each visible Tenkan/Kijun cross in `direction`. */
export function buildCrossMarkers(frame: ChartFrame, direction: TrendDirection): string {
  const { start, end } = getVisibleRange(frame.indexScale, frame.data.candles.length);
  return frame.data.crosses
    .filter(({ type, index }) => type === direction && index >= start && index < end)
    .map((cross) => buildCrossMarker(frame, cross))
    .join('');
}

interface PivotPaths {
  line: string;
  dots: string;
}

/** Connects the two pivots on the price pane and on the RSI pane. */
export function buildDivergencePaths(
  { indexScale, priceScale, rsiScale }: ChartFrame,
  { first, second }: DivergencePivots,
): Record<PaneName, PivotPaths> {
  function connectPivots(firstY: number, secondY: number): PivotPaths {
    const firstX = getBarX(indexScale, first.index);
    const secondX = getBarX(indexScale, second.index);
    return {
      line: buildPolyline([formatPoint(firstX, firstY), formatPoint(secondX, secondY)]),
      dots:
        buildCircle(firstX, firstY, PIVOT_DOT_RADIUS) +
        buildCircle(secondX, secondY, PIVOT_DOT_RADIUS),
    };
  }
  return {
    pricePane: connectPivots(
      getValueY(priceScale, first.price),
      getValueY(priceScale, second.price),
    ),
    rsiPane: connectPivots(getValueY(rsiScale, first.rsi), getValueY(rsiScale, second.rsi)),
  };
}
