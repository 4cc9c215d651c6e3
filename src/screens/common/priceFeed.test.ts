import { describe, expect, test } from 'vitest';

import { DECIMAL_POINT_LOCALE } from '../../../test/fixtures/locales';
import type { SourceId } from '../../engine/instrument';
import type { Quote } from '../../engine/quote';
import { MINUTE_MS } from '../../engine/timeframe';
import { MarketError, type MarketErrorKind } from '../../market/MarketError';
import type { QuoteEntry } from '../../state/market/quoteEntry';
import { describeFeedAge, describeFeedFailure, type PriceFeed } from './priceFeed';

const NOW = new Date(2027, 0, 9, 10, 0).getTime();
const LOADING_ENTRY: QuoteEntry = { quote: null, error: null, isStale: false };

function buildQuote(ageMinutes: number): Quote {
  const fetchedAt = NOW - ageMinutes * MINUTE_MS;
  return { price: 1, changePct: 0, tickSize: null, source: 'binance', serverTime: 0, fetchedAt };
}

function buildLiveEntry(ageMinutes: number): QuoteEntry {
  return { quote: buildQuote(ageMinutes), error: null, isStale: false };
}

function buildFailedEntry(kind: MarketErrorKind, source: SourceId = 'binance'): QuoteEntry {
  return { quote: null, error: new MarketError(kind, source, 'simulated'), isStale: false };
}

function buildCachedEntry(kind: MarketErrorKind, ageMinutes: number): QuoteEntry {
  return { ...buildFailedEntry(kind), quote: buildQuote(ageMinutes), isStale: true };
}

function buildFeed(entries: QuoteEntry[], { fallbackEnabled = true } = {}): PriceFeed {
  const symbols = entries.map((_, index) => `COIN${index + 1}/USDT`);
  return { symbols, entries, fallbackEnabled, now: NOW, locale: DECIMAL_POINT_LOCALE };
}

describe('describeFeedAge', () => {
  test('an empty list has no age', () => {
    expect(describeFeedAge(buildFeed([]))).toBeNull();
  });

  test('a live price from the last poll was updated just now', () => {
    const entries = [buildLiveEntry(1), buildCachedEntry('server', 30)];

    expect(describeFeedAge(buildFeed(entries))).toBe('updated just now');
  });

  test('an older live price shows its time', () => {
    expect(describeFeedAge(buildFeed([buildLiveEntry(2)]))).toBe('updated 09:58');
  });

  test('cached prices show the time of the oldest', () => {
    const entries = [buildCachedEntry('network', 5), buildCachedEntry('network', 30)];

    expect(describeFeedAge(buildFeed(entries))).toBe('cached, as of 09:30');
  });

  test('the first load is updating', () => {
    expect(describeFeedAge(buildFeed([LOADING_ENTRY]))).toBe('updating…');
  });

  test('a failed first load has no prices', () => {
    expect(describeFeedAge(buildFeed([buildFailedEntry('network')]))).toBe('no prices yet');
  });
});

describe('describeFeedFailure', () => {
  test('live and loading prices are no failure', () => {
    expect(describeFeedFailure(buildFeed([buildLiveEntry(0), LOADING_ENTRY]))).toBeNull();
  });

  test.each(['unknown_symbol', 'invalid_key', 'not_configured'] as const)(
    '%s is not offered a retry',
    (kind) => {
      expect(describeFeedFailure(buildFeed([buildFailedEntry(kind)]))).toBeNull();
    },
  );

  test('a network error after every fallback means offline', () => {
    expect(describeFeedFailure(buildFeed([buildCachedEntry('network', 30)]))).toEqual({
      isOffline: true,
      title: 'You’re offline',
      message: 'Showing prices saved at 09:30.',
    });
  });

  test('without fallback, one unreachable exchange is named', () => {
    const feed = buildFeed([buildFailedEntry('network')], { fallbackEnabled: false });

    expect(describeFeedFailure(feed)?.title).toBe('Binance can’t be reached');
  });

  test('without fallback, two unreachable exchanges mean offline', () => {
    const entries = [buildFailedEntry('network'), buildFailedEntry('network', 'okx')];
    const feed = buildFeed(entries, { fallbackEnabled: false });

    expect(describeFeedFailure(feed)?.title).toBe('You’re offline');
  });

  test('a region block is named', () => {
    const feed = buildFeed([buildFailedEntry('region_block')]);

    expect(describeFeedFailure(feed)?.title).toBe('Binance isn’t available in your region');
  });

  test('a failure without a cached price says that there is none', () => {
    const feed = buildFeed([buildFailedEntry('timeout')]);

    expect(describeFeedFailure(feed)?.message).toBe('There are no saved prices yet.');
  });

  test('a failure beside live prices names its source and its instrument', () => {
    const feed = buildFeed([buildLiveEntry(0), buildCachedEntry('network', 30)]);

    expect(describeFeedFailure(feed)).toMatchObject({
      title: 'Binance can’t be reached',
      message: 'Showing prices saved at 09:30 for COIN2/USDT.',
    });
  });

  test('more than two failed instruments are counted', () => {
    const failedEntries = Array.from({ length: 3 }, () => buildFailedEntry('server'));
    const feed = buildFeed([buildLiveEntry(0), ...failedEntries]);

    expect(describeFeedFailure(feed)?.message).toBe(
      'There are no saved prices for 3 instruments yet.',
    );
  });
});
