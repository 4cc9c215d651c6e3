import { STOCK_SOURCE_ID } from './instrument';
import { getLatestCandle, type CandleSeries } from './series';
import { DAY_MS, HOUR_MS, type Timeframe } from './timeframe';

export const SPARKLINE_TIMEFRAME: Timeframe = '1h';

/** Longer than a US trading session and shorter than the gap between two. */
const STOCK_SESSION_WINDOW_MS = 12 * HOUR_MS;

/**
 * Returns the prices over the period of `changePct`: 24 hours for crypto, the latest session for a
 * stock. They run from the change's reference price to `price`, so the line agrees with its sign.
 */
export function getSparklinePrices(
  series: CandleSeries,
  price: number,
  changePct: number | null,
): number[] {
  const latestCandle = getLatestCandle(series);
  if (!latestCandle) return [];
  const windowMs = series.source === STOCK_SOURCE_ID ? STOCK_SESSION_WINDOW_MS : DAY_MS;
  const startTime = latestCandle.openTime - windowMs;
  const closes = series.closedCandles
    .filter(({ openTime }) => openTime >= startTime)
    .map(({ close }) => close);
  const referencePrices = changePct === null ? [] : [price / (1 + changePct / 100)];
  return [...referencePrices, ...closes, price].filter(Number.isFinite);
}
