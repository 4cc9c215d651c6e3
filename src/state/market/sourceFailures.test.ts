import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildInstrument } from '../../../test/fixtures/userData';
import type { RouteName } from '../../../test/loopback/exchangeFormats';
import {
  CLOSED_CANDLE,
  FORMING_CANDLE,
  getBodyBuilders,
} from '../../../test/loopback/loopbackExchange';
import { startLoopbackServer, type Reply } from '../../../test/loopback/loopbackServer';
import { loadStores } from '../../../test/support/marketStores';
import { EXCHANGE_IDS, type ExchangeId } from '../../engine/instrument';
import { createExchangeSources } from '../../market/exchanges/createExchangeSources';
import type { MarketErrorKind } from '../../market/MarketError';
import { PRIORITY } from '../../market/requestQueue';
import { REQUEST_TIMEOUT_MS } from '../../market/sources';
import { getQuoteEntry } from './quoteEntry';
import { getSeriesEntry } from './seriesEntry';

// These tests run the stores on the real adapters, over HTTP. Timers follow real time, except that
// a request without a response skips ahead to its timeout.
beforeEach(() => {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
    advanceTimeDelta: 1,
  });
});
afterEach(() => void vi.useRealTimers());

function buildValidReply(exchangeId: ExchangeId, routeName: RouteName, bases = ['ETH', 'SOL']) {
  const { buildBody, buildSymbolRow, buildTickerRow, buildCandleRow } = getBodyBuilders(exchangeId);
  const rows = {
    symbols: bases.map((base) => buildSymbolRow(base)),
    tickers: bases.map((base) => buildTickerRow(base, '125')),
    candles: [CLOSED_CANDLE, FORMING_CANDLE].map(buildCandleRow),
  };
  return { body: buildBody[routeName](rows[routeName]) };
}

type ReplyOverride = (routeName: RouteName, url: URL) => Reply;

/** Watches ETH/USDT and SOL/USDT on `primarySource`. All five exchanges list them at 125. */
async function startMarket(
  primarySource: ExchangeId,
  { fallbackEnabled }: { fallbackEnabled: boolean },
) {
  let getPrimaryReply: ReplyOverride | null = null;
  const { httpClient } = await startLoopbackServer((url) => {
    const exchangeId = EXCHANGE_IDS.find((id) => getBodyBuilders(id).host === url.host)!;
    const routeName = getBodyBuilders(exchangeId).getRouteName(url);
    const reply = exchangeId === primarySource ? getPrimaryReply?.(routeName, url) : null;
    if (reply === 'no_response') vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    return reply ?? buildValidReply(exchangeId, routeName);
  });
  const marketSources = createExchangeSources(httpClient);
  for (const source of Object.values(marketSources)) source.requestIntervalMs = 0;

  const eth = buildInstrument('ETH/USDT', { primarySource });
  const instruments = [eth, buildInstrument('SOL/USDT', { primarySource })];
  const services = createFakeServices({ instruments, settings: { fallbackEnabled } });
  const stores = await loadStores({ ...services, marketSources });

  /** Refreshes both prices and the candles of ETH/USDT, and resolves to the entries of ETH/USDT. */
  async function refreshEntries() {
    await stores.quotes.refreshQuotes(instruments);
    await stores.series.refreshSeries(eth, '1h', PRIORITY.interactive);
    return {
      status: stores.getPriceStatus(eth.id),
      quoteEntry: getQuoteEntry(stores.quotes.getState(), eth.id),
      seriesEntry: getSeriesEntry(stores.series.getState(), eth.id, '1h'),
    };
  }

  return {
    stores,
    refreshEntries,
    readStorage: () => Object.fromEntries(services.storage.items),
    overridePrimary: (override: ReplyOverride) => void (getPrimaryReply = override),
  };
}

describe.each([
  ['binance', 'okx'],
  ['okx', 'binance'],
  ['bybit', 'binance'],
  ['coinbase', 'binance'],
  ['kraken', 'binance'],
] as const)('with %s as the primary source', (primarySource, fallbackSource) => {
  const { errorReplies } = getBodyBuilders(primarySource);

  // Most error replies of OKX, Bybit and Kraken are errors inside HTTP 200.
  describe.each<[string, MarketErrorKind, Reply]>([
    ['a timeout', 'timeout', 'no_response'],
    ['a reset connection', 'network', 'connection_reset'],
    ['a region block', 'region_block', errorReplies.region_block],
    ['a rate limit', 'rate_limit', errorReplies.rate_limit],
    ['a server error', 'server', errorReplies.server],
    ['truncated JSON', 'invalid_response', { body: '{"result":[{"price":"12' }],
    ['an HTML body', 'invalid_response', { body: '<html>Down for maintenance</html>' }],
  ])('%s', (_name, kind, reply) => {
    const error = { kind, source: primarySource };

    test(`leads to data from ${fallbackSource}`, async () => {
      const market = await startMarket(primarySource, { fallbackEnabled: true });
      await market.refreshEntries();

      market.overridePrimary(() => reply);

      expect(await market.refreshEntries()).toMatchObject({
        status: 'live',
        quoteEntry: { quote: { price: 125, source: fallbackSource } },
        seriesEntry: { series: { closedCandles: [CLOSED_CANDLE], source: fallbackSource } },
      });
    });

    test('leads to the intact cache with fallback off', async () => {
      const market = await startMarket(primarySource, { fallbackEnabled: false });
      await market.refreshEntries();
      const storedItems = market.readStorage();

      market.overridePrimary(() => reply);

      expect(await market.refreshEntries()).toMatchObject({
        status: 'cached',
        quoteEntry: { quote: { price: 125 }, error },
        seriesEntry: { series: { closedCandles: [CLOSED_CANDLE] }, error },
      });
      expect(market.readStorage()).toMatchObject(storedItems);
    });

    test(`is reported as ${kind} without a cache`, async () => {
      const market = await startMarket(primarySource, { fallbackEnabled: false });

      market.overridePrimary(() => reply);

      expect(await market.refreshEntries()).toMatchObject({
        status: 'failed',
        quoteEntry: { error },
        seriesEntry: { series: null, error },
      });
    });
  });

  test.each<[string, ReplyOverride]>([
    ['omits it', (routeName) => buildValidReply(primarySource, routeName, ['ETH'])],
    [
      'rejects every request that names it',
      (routeName, url) =>
        url.href.includes('SOL')
          ? errorReplies.unknown_symbol
          : buildValidReply(primarySource, routeName, ['ETH']),
    ],
  ])('only the delisted pair stops trading when the exchange %s', async (_name, override) => {
    const { stores, refreshEntries, overridePrimary } = await startMarket(primarySource, {
      fallbackEnabled: true,
    });
    await refreshEntries();
    overridePrimary(override);

    await refreshEntries();

    expect(['ETH/USDT', 'SOL/USDT'].map(stores.getPriceStatus)).toEqual(['live', 'not_trading']);
  });
});

test('a malformed ticker row leads to fallback for its pair alone', async () => {
  const { stores, refreshEntries, overridePrimary } = await startMarket('binance', {
    fallbackEnabled: true,
  });
  const { buildTickerRow } = getBodyBuilders('binance');
  await refreshEntries();
  overridePrimary(() => ({ body: [buildTickerRow('ETH', 'n/a'), buildTickerRow('SOL')] }));

  await refreshEntries();

  expect(['ETH/USDT', 'SOL/USDT'].map(stores.quotes.getQuote)).toMatchObject([
    { source: 'okx' },
    { source: 'binance' },
  ]);
});
