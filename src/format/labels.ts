import type { CloudPosition } from '../engine/analysis/cloud';
import type { AssetFilter, SourceId } from '../engine/instrument';
import type { PriceStatus } from '../engine/quote';
import type { Timeframe } from '../engine/timeframe';
import type { TrendDirection } from '../engine/userData';

export const NOT_ADVICE_LINE = 'Analysis of public market data. Not financial advice.';

export const SOURCE_NAMES: Record<SourceId, string> = {
  binance: 'Binance',
  okx: 'OKX',
  bybit: 'Bybit',
  coinbase: 'Coinbase',
  kraken: 'Kraken',
  stock_provider: 'US stock',
};

export const TIMEFRAME_LABELS: Record<Timeframe, string> = {
  '5m': '5M',
  '1h': '1H',
  '4h': '4H',
  '1d': '1D',
};

/** For screen readers, which would read "5M" as "5 metres". */
export const TIMEFRAME_SPOKEN_LABELS: Record<Timeframe, string> = {
  '5m': '5 minutes',
  '1h': '1 hour',
  '4h': '4 hours',
  '1d': '1 day',
};

export const CLOUD_POSITION_LABELS: Record<CloudPosition, string> = {
  above: 'Above cloud',
  inside: 'Inside cloud',
  below: 'Below cloud',
};

export const TREND_ADJECTIVES: Record<TrendDirection, string> = {
  bull: 'bullish',
  bear: 'bearish',
};

export const ASSET_FILTER_LABELS: Record<AssetFilter, string> = {
  all: 'All',
  stocks: 'Stocks',
  crypto: 'Crypto',
};

export const PRICE_PROBLEM_LABELS: Record<Exclude<PriceStatus, 'live' | 'loading'>, string> = {
  cached: 'cached',
  failed: 'no price',
  not_trading: 'Not trading',
  key_needed: 'key needed',
};

/** Names the source that supplied the data, and marks one that is not the primary. */
export function formatSourceTag(primarySource: SourceId, usedSource: SourceId | null): string {
  if (usedSource === null || usedSource === primarySource) return SOURCE_NAMES[primarySource];
  return `${SOURCE_NAMES[usedSource]} · fallback`;
}
