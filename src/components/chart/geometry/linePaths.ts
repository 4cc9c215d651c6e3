import type { IndicatorSeries } from '../../../engine/indicators/indicatorSeries';
import type { TrendDirection } from '../../../engine/userData';
import type { ChartFrame } from './chartFrame';
import { buildPolygon, buildPolyline, formatPoint } from './pathCommands';
import { createXProjection, createYProjection } from './projection';
import { getBarX, getValueY, type IndexScale, type ValueScale } from './scales';
import { getVisibleRange, type IndexRange } from './viewport';

/** Returns the visible bars that have a value, plus one on each side so the line reaches the edges. */
function getLineRange(series: IndicatorSeries, indexScale: IndexScale): IndexRange {
  const { start, end } = getVisibleRange(indexScale, series.length, 1);
  // Only the start of a series has nulls.
  return { start: Math.max(start, series.lastIndexOf(null) + 1), end };
}

function formatPoints(
  series: IndicatorSeries,
  { start, end }: IndexRange,
  indexScale: IndexScale,
  valueScale: ValueScale,
): string[] {
  const { origin: xOrigin, step: xStep } = createXProjection(indexScale);
  const { origin: yOrigin, step: yStep } = createYProjection(valueScale);
  const points: string[] = [];
  for (let index = start; index < end; index++) {
    const x = Math.round(xOrigin + index * xStep);
    const y = Math.round(yOrigin + series[index]! * yStep);
    points.push(`${x} ${y}`);
  }
  return points;
}

export function buildLinePath(
  series: IndicatorSeries,
  indexScale: IndexScale,
  valueScale: ValueScale,
): string {
  return buildPolyline(
    formatPoints(series, getLineRange(series, indexScale), indexScale, valueScale),
  );
}

/** Returns the point at which the spans intersect between bar `index − 1` and bar `index`. */
function formatTwistPoint({ data, indexScale, priceScale }: ChartFrame, index: number): string {
  const previousSpanA = data.spanA[index - 1]!;
  const previousGap = previousSpanA - data.spanB[index - 1]!;
  const gap = data.spanA[index]! - data.spanB[index]!;
  const ratio = previousGap / (previousGap - gap);
  const price = previousSpanA + ratio * (data.spanA[index]! - previousSpanA);
  return formatPoint(getBarX(indexScale, index - 1 + ratio), getValueY(priceScale, price));
}

interface CloudPaths {
  spanA: string;
  spanB: string;
  /** One polygon for each run of bars with the same colour. */
  fills: Record<TrendDirection, string>;
}

export function buildCloudPaths(frame: ChartFrame): CloudPaths {
  const { data, indexScale, priceScale } = frame;
  const range = getLineRange(data.spanB, indexScale);
  const pointsA = formatPoints(data.spanA, range, indexScale, priceScale);
  const pointsB = formatPoints(data.spanB, range, indexScale, priceScale);
  const colors = pointsA.map((_, offset) =>
    data.spanA[range.start + offset]! >= data.spanB[range.start + offset]! ? 'bull' : 'bear',
  );
  const getTwistPoints = (offset: number): string[] =>
    offset > 0 && offset < colors.length ? [formatTwistPoint(frame, range.start + offset)] : [];

  const fills = { bull: '', bear: '' };
  let runStart = 0;
  for (let runEnd = 1; runEnd <= colors.length; runEnd++) {
    if (colors[runEnd] === colors[runStart]) continue;
    const outline = getTwistPoints(runStart).concat(
      pointsA.slice(runStart, runEnd),
      getTwistPoints(runEnd),
      pointsB.slice(runStart, runEnd).reverse(),
    );
    fills[colors[runStart]!] += buildPolygon(outline);
    runStart = runEnd;
  }
  return { spanA: buildPolyline(pointsA), spanB: buildPolyline(pointsB), fills };
}
