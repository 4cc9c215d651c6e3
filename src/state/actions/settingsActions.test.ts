import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { VALID_STOCK_API_KEY } from '../../../test/fakes/FakeMarket';
import { START_TIME } from '../../../test/fixtures/time';
import { buildInstrument } from '../../../test/fixtures/userData';
import { loadStores } from '../../../test/support/marketStores';
import { HOUR_MS } from '../../engine/timeframe';
import { EMPTY_USER_DATA } from '../../engine/userData';
import { saveStockKey, setSignalTimeframe, testStockKey, updateSettings } from './settingsActions';

const NOW = START_TIME + HOUR_MS;

beforeEach(() => {
  vi.setSystemTime(NOW);
});

afterEach(() => {
  vi.useRealTimers();
});

async function loadStoresWithFavourite() {
  const services = createFakeServices({
    instruments: [buildInstrument('BTC/USDT', { isFavourite: true })],
  });
  return { stores: await loadStores(services), market: services.market };
}

test('updateSettings changes only the given settings', async () => {
  const { stores } = await loadStoresWithFavourite();

  await updateSettings(stores, { defaultSource: 'okx' });

  expect(stores.userData.getData().settings).toEqual({
    ...EMPTY_USER_DATA.settings,
    defaultSource: 'okx',
  });
});

describe('setSignalTimeframe', () => {
  test('concurrent changes all take effect, in timeframe order', async () => {
    const { stores } = await loadStoresWithFavourite();

    await Promise.all([
      setSignalTimeframe(stores, '1h', true),
      setSignalTimeframe(stores, '5m', true),
      setSignalTimeframe(stores, '4h', false),
    ]);

    expect(stores.userData.getData().settings.signalTimeframes).toEqual(['5m', '1h', '1d']);
  });

  test('only the enabled timeframe starts scanning from now', async () => {
    const { stores } = await loadStoresWithFavourite();

    await setSignalTimeframe(stores, '1h', true);

    expect(stores.userData.getData().signalCursors).toMatchObject([
      { timeframe: '1h', scannedThrough: NOW },
      { timeframe: '4h', scannedThrough: START_TIME },
      { timeframe: '1d', scannedThrough: START_TIME },
    ]);
  });
});

describe('testStockKey', () => {
  test.each([
    [VALID_STOCK_API_KEY, 'accepted'],
    ['wrong-key', 'rejected'],
  ])('the key %s is %s', async (apiKey, status) => {
    const { stores } = await loadStoresWithFavourite();

    expect(await testStockKey(stores, apiKey)).toEqual({ status });
  });

  test.each(['network', 'timeout', 'rate_limit', 'server', 'invalid_response'] as const)(
    'a %s error leaves the key unverified',
    async (kind) => {
      const { stores, market } = await loadStoresWithFavourite();
      market.failSource('stock_provider', kind);

      const result = await testStockKey(stores, VALID_STOCK_API_KEY);

      expect(result).toMatchObject({ status: 'unverified', error: { kind } });
    },
  );
});

describe('saveStockKey', () => {
  test('a rejected key does not replace the saved one', async () => {
    const { stores } = await loadStoresWithFavourite();
    await saveStockKey(stores, VALID_STOCK_API_KEY);

    await saveStockKey(stores, 'wrong-key');

    expect(await stores.stockKey.readKey()).toBe(VALID_STOCK_API_KEY);
  });

  test('a key is saved while the service is unreachable', async () => {
    const { stores, market } = await loadStoresWithFavourite();
    market.disconnectNetwork();

    await saveStockKey(stores, 'untested-key');

    expect(await stores.stockKey.readKey()).toBe('untested-key');
  });
});
