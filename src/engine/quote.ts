import { getCloseTime } from './candle';
import type { SourceId } from './instrument';
import { calculateChangePct } from './numbers';
import type { CandleSeries } from './series';
import { DAY_MS, MINUTE_MS } from './timeframe';

const MAX_QUOTE_AGE_MS = 3 * MINUTE_MS;
const MAX_FALLBACK_PRICE_RATIO = 2;

export interface Quote {
  price: number;
  /** Rolling 24 h for crypto, from the previous close for stocks; null when unknown. */
  changePct: number | null;
  tickSize: number | null;
  source: SourceId;
  /** Server time of the price. */
  serverTime: number;
  /** Device time of the response. */
  fetchedAt: number;
}

/** `failed` has no price at all. `not_trading` and `key_needed` may have a cached one. */
export type PriceStatus = 'loading' | 'live' | 'cached' | 'failed' | 'not_trading' | 'key_needed';

/** True when `quote` is older than 3 minutes, or the device clock has moved back that far. */
export function isQuoteExpired(quote: Quote, deviceTime: number): boolean {
  return Math.abs(deviceTime - quote.fetchedAt) > MAX_QUOTE_AGE_MS;
}

/** One ticker can name different coins on two exchanges; their prices then differ widely. */
export function isPlausibleFallbackPrice(price: number, lastAcceptedPrice: number): boolean {
  return (
    price <= lastAcceptedPrice * MAX_FALLBACK_PRICE_RATIO &&
    price >= lastAcceptedPrice / MAX_FALLBACK_PRICE_RATIO
  );
}

/** Returns the change from the open of the candle 24 h before `quote`, or null without that candle. */
export function calculateRollingChangePct(quote: Quote, series: CandleSeries): number | null {
  const referenceTime = quote.serverTime - DAY_MS;
  const referenceCandle = series.closedCandles.find(
    (candle) =>
      candle.openTime <= referenceTime && referenceTime < getCloseTime(candle, series.timeframe),
  );
  return referenceCandle ? calculateChangePct(referenceCandle.open, quote.price) : null;
}
