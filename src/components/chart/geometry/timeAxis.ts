import { pairs, range, sort } from 'd3-array';
import { format } from 'date-fns/format';

import { STOCK_SOURCE_ID } from '../../../engine/instrument';
import { getAllCandles, type CandleSeries } from '../../../engine/series';
import { DAY_MS, MINUTE_MS, TIMEFRAME_INTERVAL_MS } from '../../../engine/timeframe';
import type { Locale } from '../../../format/locale';
import { formatClockTime, getCandleDisplayDate } from '../../../format/time';
import type { ChartData } from './chartData';
import { getTextWidth } from './chartLayout';
import { getBarX, type IndexScale } from './scales';

/** Wider than the longest label, "12:00 PM". */
const MIN_TICK_SPACING = 62;
const MAX_TICK_COUNT = 8;

interface Period {
  /** Returns a number that changes whenever a new period starts. */
  getKey: (date: Date) => number;
  /** The date-fns pattern of the label; without one, the label is the time of day. */
  datePattern?: string;
  /** With labels further apart than this, only a few of its marks would fit, at uneven times. */
  maxSpacingMs?: number;
}

/** Longest first. A bar that starts a longer period has the stronger claim to a label. */
const PERIODS: readonly Period[] = [
  { getKey: (date) => date.getFullYear(), datePattern: 'yyyy' },
  { getKey: (date) => date.getMonth(), datePattern: 'MMM d' },
  {
    getKey: (date) => Number(date.getDate() >= 15),
    datePattern: 'MMM d',
    maxSpacingMs: 14 * DAY_MS,
  },
  {
    getKey: (date) => Math.min(4, Math.ceil(date.getDate() / 7)),
    datePattern: 'MMM d',
    maxSpacingMs: 7 * DAY_MS,
  },
  { getKey: (date) => date.getDate(), datePattern: 'MMM d', maxSpacingMs: 3 * DAY_MS },
  ...[720, 360, 120, 60, 30, 15, 5].map((minuteCount) => ({
    getKey: (date: Date) => Math.floor((date.getHours() * 60 + date.getMinutes()) / minuteCount),
    maxSpacingMs: minuteCount * MINUTE_MS,
  })),
];

/** A bar that starts a period, and so may get a label. */
export interface TimeMark {
  barIndex: number;
  date: Date;
  periodIndex: number;
}

export interface TimeTick {
  barIndex: number;
  x: number;
  label: string;
}

/** A stock's future sessions are unknown, so its projected slots have no time. */
function getSlotTimes(series: CandleSeries, slotCount: number): number[] {
  const openTimes = getAllCandles(series).map(({ openTime }) => openTime);
  if (series.source === STOCK_SOURCE_ID) return openTimes;
  const projectedTimes = range(1, slotCount - openTimes.length + 1).map(
    (barsAhead) => openTimes.at(-1)! + barsAhead * TIMEFRAME_INTERVAL_MS[series.timeframe],
  );
  return [...openTimes, ...projectedTimes];
}

/** Returns the marks of a series, those of the longest periods first. */
export function createTimeMarks(series: CandleSeries, slotCount: number): TimeMark[] {
  const dates = getSlotTimes(series, slotCount).map((time) =>
    getCandleDisplayDate(time, series.timeframe),
  );
  const marks = pairs(dates).map(([previousDate, date], previousIndex) => ({
    barIndex: previousIndex + 1,
    date,
    periodIndex: PERIODS.findIndex(({ getKey }) => getKey(date) !== getKey(previousDate)),
  }));
  return sort(
    marks.filter(({ periodIndex }) => periodIndex >= 0),
    ({ periodIndex }) => periodIndex,
  );
}

/** Selects over the whole history, so that panning never changes which bars have a label. */
function selectSpacedMarks(
  { timeMarks, slotCount, timeframe }: ChartData,
  minBarDistance: number,
): TimeMark[] {
  const spacingMs = minBarDistance * TIMEFRAME_INTERVAL_MS[timeframe];
  const isSlotReserved = new Array<boolean>(slotCount).fill(false);
  const selectedMarks: TimeMark[] = [];
  for (const mark of timeMarks) {
    const { maxSpacingMs = Infinity } = PERIODS[mark.periodIndex]!;
    if (spacingMs > maxSpacingMs) break;
    if (isSlotReserved[mark.barIndex]) continue;
    isSlotReserved.fill(
      true,
      Math.max(0, mark.barIndex - minBarDistance + 1),
      mark.barIndex + minBarDistance,
    );
    selectedMarks.push(mark);
  }
  return selectedMarks;
}

function formatMark({ date, periodIndex }: TimeMark, locale: Locale): string {
  const { datePattern } = PERIODS[periodIndex]!;
  return datePattern ? format(date, datePattern) : formatClockTime(date.getTime(), locale);
}

/** Returns the labels that fit the plot, from left to right. */
export function getTimeTicks(data: ChartData, indexScale: IndexScale, locale: Locale): TimeTick[] {
  const plotWidth = indexScale.barCount * indexScale.slotWidth;
  const minSpacing = Math.max(MIN_TICK_SPACING, plotWidth / MAX_TICK_COUNT);
  const minBarDistance = Math.ceil(minSpacing / indexScale.slotWidth);
  const ticks = selectSpacedMarks(data, minBarDistance).flatMap((mark) => {
    const x = getBarX(indexScale, mark.barIndex);
    if (x < 0 || x > plotWidth) return [];
    const label = formatMark(mark, locale);
    return x < getTextWidth(label.length) / 2 ? [] : { barIndex: mark.barIndex, x, label };
  });
  return sort(ticks, ({ x }) => x);
}
