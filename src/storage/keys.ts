import type { ExchangeId, SourceId } from '../engine/instrument';
import type { Timeframe } from '../engine/timeframe';

export const USER_DATA_KEY = 'tenki.userData';

/** The only key in secure storage. */
export const STOCK_API_KEY_KEY = 'tenki.stockApiKey';

export const QUOTE_CACHE_KEY = 'tenki.cache.quotes';
export const WIDGET_SNAPSHOT_KEY = 'tenki.cache.widgetSnapshot';
export const NOTIFICATION_PROMPT_KEY = 'tenki.cache.hasShownNotificationPrompt';
export const SERIES_CACHE_KEY_PREFIX = 'tenki.cache.series.';

export function getSymbolCacheKey(exchangeId: ExchangeId): string {
  return `tenki.cache.symbols.${exchangeId}`;
}

export function getPauseCacheKey(source: SourceId): string {
  return `tenki.cache.pause.${source}`;
}

export function getSeriesCacheKey(instrumentId: string, timeframe: Timeframe): string {
  return `${SERIES_CACHE_KEY_PREFIX}${timeframe}.${instrumentId}`;
}
