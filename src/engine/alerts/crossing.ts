import { bisector, least } from 'd3-array';

import { getCloseTime, type Candle } from '../candle';
import { compareValues } from '../numbers';
import type { Quote } from '../quote';
import { getAllCandles, type CandleSeries } from '../series';
import type { PriceAlert } from '../userData';

/** What one check has fetched for an instrument. */
export interface PriceObservation {
  /** Null when the request failed. Never a cached quote. */
  quote: Quote | null;
  /** The series in the order of `TIMEFRAMES`, up to the first one that failed or was not needed. */
  seriesList: readonly CandleSeries[];
}

/** The price went past the target between `earliestTime` and `latestTime`. */
interface Crossing {
  price: number;
  earliestTime: number;
  latestTime: number;
}

function isPastTarget({ direction, target }: PriceAlert, price: number): boolean {
  return compareValues(price, target) === (direction === 'above' ? 1 : -1);
}

/** A price from before the alert was armed is no crossing. */
export function findQuoteCrossing(alert: PriceAlert, quote: Quote | null): Crossing | null {
  if (!quote || quote.serverTime < alert.armedAt || !isPastTarget(alert, quote.price)) return null;
  return { price: quote.price, earliestTime: quote.serverTime, latestTime: quote.serverTime };
}

/** Skips the candle in which the alert was armed, because its extreme may precede `armedAt`. */
function findCandleCrossing(alert: PriceAlert, series: CandleSeries): Crossing | null {
  const field = alert.direction === 'above' ? 'high' : 'low';
  const candles = getAllCandles(series);
  const closeTimeBisector = bisector((candle: Candle) => getCloseTime(candle, series.timeframe));
  const uncheckedCandles = candles.slice(closeTimeBisector.right(candles, alert.checkedThrough));
  const crossingCandle = uncheckedCandles.find(
    (candle) => candle.openTime >= alert.armedAt && isPastTarget(alert, candle[field]),
  );
  if (!crossingCandle) return null;
  return {
    price: crossingCandle[field],
    earliestTime: Math.max(crossingCandle.openTime, alert.checkedThrough),
    latestTime: getCloseTime(crossingCandle, series.timeframe),
  };
}

/** Returns the crossing that is known to have happened first, or null without one. */
export function findCrossing(
  alert: PriceAlert,
  { quote, seriesList }: PriceObservation,
): Crossing | null {
  const crossings = [
    findQuoteCrossing(alert, quote),
    ...seriesList.map((series) => findCandleCrossing(alert, series)),
  ].filter((crossing) => crossing !== null);
  return least(crossings, ({ latestTime }) => latestTime) ?? null;
}
