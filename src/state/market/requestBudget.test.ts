import { expect, test, vi } from 'vitest';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildInstruments } from '../../../test/fixtures/userData';
import { installFakeClock, startStores, takeRequests } from '../../../test/support/marketStores';
import { getRealLimits } from '../../../test/support/realLimits';
import { EXCHANGE_IDS, type ExchangeId } from '../../engine/instrument';
import { HOUR_MS, MINUTE_MS } from '../../engine/timeframe';

installFakeClock();

const MAX_REQUESTS_PER_HOUR = 10 * 60;
const FIRST_LOAD_MS = 5.5 * MINUTE_MS;

/** Counts the requests of the hour after the first load, with 100 pairs on 1H scores. */
async function countHourlyRequests(primarySource: ExchangeId, { isBlocked = false } = {}) {
  const instruments = buildInstruments(100, { primarySource });
  const instrumentIds = instruments.map(({ id }) => id);
  const services = createFakeServices({ instruments });
  const { market } = services;
  for (const id of EXCHANGE_IDS) Object.assign(market.exchanges[id], getRealLimits(id));
  // Kraken's tickers have no 24 h change, so the app also needs reference candles.
  if (primarySource === 'kraken') instrumentIds.forEach((id) => market.setChangePct(id, null));
  if (isBlocked) market.failSource(primarySource, 'region_block');

  const { poller } = await startStores(services);
  poller.watchSeries({ instrumentIds, timeframes: ['1h'], priority: 'visible' });
  await vi.advanceTimersByTimeAsync(FIRST_LOAD_MS);
  takeRequests(market);
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  return takeRequests(market).length;
}

// Each count is 100 candle requests plus 60 times the number of ticker batches.
test.each([
  ['binance', 400],
  ['okx', 160],
  ['bybit', 160],
  ['coinbase', 220],
  ['kraken', 280],
] as const)('100 pairs on %s take %i requests an hour', async (exchangeId, expectedCount) => {
  const requestCount = await countHourlyRequests(exchangeId);

  expect(requestCount).toBe(expectedCount);
  expect(requestCount).toBeLessThanOrEqual(MAX_REQUESTS_PER_HOUR);
});

test('a region block on Binance adds 2 requests an hour to the 160 of OKX', async () => {
  expect(await countHourlyRequests('binance', { isBlocked: true })).toBe(162);
});
