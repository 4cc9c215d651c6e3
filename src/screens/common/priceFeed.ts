import { max, min } from 'd3-array';

import { SECOND_MS } from '../../engine/timeframe';
import type { Locale } from '../../format/locale';
import { formatCount, formatList } from '../../format/text';
import { formatTimestamp } from '../../format/time';
import { describeMarketError } from '../../market/describeMarketError';
import type { MarketErrorKind } from '../../market/MarketError';
import { getPriceStatus, type QuoteEntry } from '../../state/market/quoteEntry';

/** One polling interval and the time that its requests can take. */
const RECENT_UPDATE_MS = 90 * SECOND_MS;

const MAX_NAMED_SYMBOL_COUNT = 2;

/** A retry cannot resolve these, so the instrument's own row explains them. */
const PERMANENT_ERROR_KINDS: readonly MarketErrorKind[] = [
  'unknown_symbol',
  'invalid_key',
  'not_configured',
];

/** The state of the whole list's prices. */
export interface PriceFeed {
  symbols: readonly string[];
  /** One for each of `symbols`, in the same order. */
  entries: readonly QuoteEntry[];
  fallbackEnabled: boolean;
  now: number;
  locale: Locale;
}

interface FeedFailure {
  isOffline: boolean;
  title: string;
  message: string;
}

const isLive = (entry: QuoteEntry): boolean => getPriceStatus(entry) === 'live';
const getFetchTime = (entry: QuoteEntry): number | undefined => entry.quote?.fetchedAt;

/** Returns the age of the prices as a lower-case phrase, or null for an empty list. */
export function describeFeedAge({ entries, now, locale }: PriceFeed): string | null {
  if (entries.length === 0) return null;
  const updatedAt = max(entries.filter(isLive), getFetchTime);
  if (updatedAt !== undefined) {
    const isRecent = now - updatedAt < RECENT_UPDATE_MS;
    return `updated ${isRecent ? 'just now' : formatTimestamp(updatedAt, now, locale)}`;
  }
  const cachedAt = min(entries, getFetchTime);
  if (cachedAt !== undefined) return `cached, as of ${formatTimestamp(cachedAt, now, locale)}`;
  return entries.every(({ error }) => error) ? 'no prices yet' : 'updating…';
}

function hasRetryableError({ error }: QuoteEntry): boolean {
  return error !== null && !PERMANENT_ERROR_KINDS.includes(error.kind);
}

function describeFailedPrices(feed: PriceFeed): string {
  const failedSymbols = feed.symbols.filter((_, index) => hasRetryableError(feed.entries[index]!));
  const failedText =
    failedSymbols.length > MAX_NAMED_SYMBOL_COUNT
      ? formatCount(failedSymbols.length, 'instrument')
      : formatList(failedSymbols);
  const scope = feed.entries.some(isLive) ? ` for ${failedText}` : '';
  const cachedAt = min(feed.entries.filter(hasRetryableError), getFetchTime);
  if (cachedAt === undefined) return `There are no saved prices${scope} yet.`;
  return `Showing prices saved at ${formatTimestamp(cachedAt, feed.now, feed.locale)}${scope}.`;
}

/** Explains why prices failed to refresh. Returns null without a failure that a retry can resolve. */
export function describeFeedFailure(feed: PriceFeed): FeedFailure | null {
  const errors = feed.entries.filter(hasRetryableError).flatMap(({ error }) => error ?? []);
  const [firstError] = errors;
  if (!firstError) return null;

  // One unreachable host does not show that the device is offline.
  const hasTriedSeveralHosts =
    feed.fallbackEnabled || errors.some(({ source }) => source !== firstError.source);
  const isOffline =
    hasTriedSeveralHosts &&
    errors.every(({ kind }) => kind === 'network') &&
    !feed.entries.some(isLive);

  return {
    isOffline,
    title: isOffline ? 'You’re offline' : describeMarketError(firstError),
    message: describeFailedPrices(feed),
  };
}

export function isStockKeyNeeded({ entries }: PriceFeed): boolean {
  return entries.some((entry) => getPriceStatus(entry) === 'key_needed');
}
