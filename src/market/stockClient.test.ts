import { expect, test } from 'vitest';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { VALID_STOCK_API_KEY } from '../../test/fakes/FakeMarket';
import { createGateway, getCloses } from '../../test/support/gateway';
import { installFakeClock, settleRequest, takeRequests } from '../../test/support/marketStores';

installFakeClock();

async function createStockGateway() {
  const context = await createGateway('AAPL');
  await context.stockKey.saveKey(VALID_STOCK_API_KEY);
  return context;
}

test('a saved key yields a quote', async () => {
  const { fetchQuote } = await createStockGateway();

  expect(await fetchQuote()).toMatchObject({ source: 'stock_provider', price: 240 });
});

test.each([
  [1, 0.01],
  [0.9999, 0.0001],
])('a stock at %d USD has a tick size of %d', async (price, expectedTickSize) => {
  const { market, fetchQuote } = await createStockGateway();
  market.setPrice('AAPL', price);

  expect((await fetchQuote()).tickSize).toBe(expectedTickSize);
});

test('a refresh replaces the whole history, as after a split', async () => {
  const { fetchSeries, setCloses } = await createStockGateway();
  const cachedSeries = await fetchSeries();
  setCloses([59, 60]);

  expect(getCloses(await fetchSeries(cachedSeries))).toEqual([59, 60]);
});

test('a failure is not followed by a request to an exchange', async () => {
  const { market, fetchQuote } = await createStockGateway();
  market.failSource('stock_provider', 'rate_limit');

  await expect(fetchQuote()).rejects.toMatchObject({ kind: 'rate_limit' });
  expect(takeRequests(market)).toEqual(['stock_provider quote AAPL']);
});

test('a missing key is reported without a request', async () => {
  const { market, fetchQuote } = await createGateway('AAPL');

  await expect(fetchQuote()).rejects.toMatchObject({ kind: 'invalid_key' });
  expect(market.requests).toEqual([]);
});

test('unreadable secure storage is not reported as an invalid key', async () => {
  const services = createFakeServices();
  services.secureStorage.isReadFailing = true;
  const { fetchQuote } = await createGateway('AAPL', services);

  await expect(fetchQuote()).rejects.toMatchObject({ kind: 'unreadable_key' });
});

test('a build without a stock source asks for no key', async () => {
  const { fetchQuote } = await createGateway('AAPL', {
    ...createFakeServices(),
    stockSource: null,
  });

  await expect(fetchQuote()).rejects.toMatchObject({ kind: 'not_configured' });
});

test('testStockApiKey tests the given key, not the saved one', async () => {
  const { gateway } = await createStockGateway();

  await expect(settleRequest(gateway.testStockApiKey('wrong-key'))).rejects.toThrow('invalid_key');
});
