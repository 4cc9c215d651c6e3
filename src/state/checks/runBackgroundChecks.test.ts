import { describe, expect, test, vi } from 'vitest';

import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { getTimeAt } from '../../../test/fixtures/events';
import { START_TIME } from '../../../test/fixtures/time';
import { buildAlert, buildInstrument, buildPosition } from '../../../test/fixtures/userData';
import {
  createAlertServices,
  createBulkAlertServices,
  getNotificationTitles,
} from '../../../test/support/alertServices';
import { installFakeClock, loadStores, takeRequests } from '../../../test/support/marketStores';
import { MINUTE_MS, SECOND_MS } from '../../engine/timeframe';
import { USER_DATA_KEY } from '../../storage/keys';
import { createStores } from '../createStores';
import { runBackgroundChecks } from './runBackgroundChecks';

installFakeClock();

/** Runs the task as a headless start does. Resolves to its duration in milliseconds. */
async function runTask(services: FakeServices, stores = createStores(services)) {
  services.appLifecycle.setForeground(false);
  const startTime = Date.now();
  const durationMs = runBackgroundChecks(stores).then(() => Date.now() - startTime);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  return durationMs;
}

function createHolderServices(alerts = [buildAlert()]) {
  return createFakeServices({
    instruments: [buildInstrument('BTC/USDT')],
    alerts,
    positions: [buildPosition()],
  });
}

test('a headless run loads the stored alerts and notifies', async () => {
  const services = createAlertServices([buildAlert({ target: 64_000 })]);

  await runTask(services);

  expect(getNotificationTitles(services)).toEqual(['BTC/USDT above 64,000']);
});

test('alerts are checked first, then signals, then held prices', async () => {
  const services = createFakeServices({
    instruments: [
      buildInstrument('SOL/USDT', { primarySource: 'okx' }),
      buildInstrument('ETH/USDT', { isFavourite: true }),
      buildInstrument('BTC/USDT'),
    ],
    alerts: [buildAlert()],
    positions: [buildPosition({ instrumentId: 'SOL/USDT' })],
  });

  await runTask(services);

  expect(takeRequests(services.market)).toEqual([
    'binance symbols',
    'binance tickers',
    'binance candles BTC/USDT 5m',
    'binance candles ETH/USDT 4h',
    'binance candles ETH/USDT 1d',
    'okx symbols',
    'okx tickers',
  ]);
});

test('a held price that the check has fetched is not requested again', async () => {
  const services = createHolderServices();

  await runTask(services);

  expect(
    takeRequests(services.market).filter((request) => request === 'binance tickers'),
  ).toHaveLength(1);
});

test('the run publishes one widget snapshot with the fetched price', async () => {
  const services = createHolderServices([]);

  await runTask(services);

  expect(services.widgetSnapshots).toMatchObject([{ topRows: [{ price: 65_000 }] }]);
});

test('the next start finds the fetched price in the cache', async () => {
  const services = createAlertServices();

  await runTask(services);

  expect((await loadStores(services)).quotes.getQuote('BTC/USDT')?.price).toBe(65_000);
});

test('the run records its time', async () => {
  const services = createAlertServices([]);

  await runTask(services);

  expect((await loadStores(services)).userData.getData().settings.lastBackgroundRun).toBe(
    START_TIME,
  );
});

test('a cooldown from an earlier run does not skip the source', async () => {
  const services = createAlertServices();
  const stores = createStores(services);
  services.market.failSource('binance', 'region_block');
  await runTask(services, stores);
  services.market.restoreSources();

  await runTask(services, stores);

  expect(stores.quotes.getQuote('BTC/USDT')?.source).toBe('binance');
});

test('a run leaves a corrupt document untouched', async () => {
  const services = createFakeServices();
  services.storage.items.set(USER_DATA_KEY, '{"version":');

  await runTask(services);

  expect(services.storage.writtenKeys).toEqual([]);
});

test('a run reads the document again after a failed read in the same process', async () => {
  const services = createAlertServices([buildAlert({ target: 64_000 })]);
  const stores = createStores(services);
  services.storage.isReadFailing = true;
  await runTask(services, stores);
  services.storage.isReadFailing = false;

  await runTask(services, stores);

  expect(getNotificationTitles(services)).toEqual(['BTC/USDT above 64,000']);
});

test('with background checks off a run sends no request', async () => {
  const services = createFakeServices({
    instruments: [buildInstrument('BTC/USDT', { isFavourite: true })],
    settings: { backgroundChecks: false },
  });

  await runTask(services);

  expect(takeRequests(services.market)).toEqual([]);
});

describe('with 40 instruments on a source that takes 4 s to answer', () => {
  function createSlowServices() {
    const services = createBulkAlertServices(40);
    services.market.delaySource('binance', 4 * SECOND_MS);
    vi.setSystemTime(getTimeAt(10, 1));
    return services;
  }

  test('the run ends at its deadline', async () => {
    expect(await runTask(createSlowServices())).toBe(18 * SECOND_MS);
  });

  test('the price of an instrument whose candles were not reached still triggers', async () => {
    const services = createSlowServices();
    services.market.setPrice('COIN40/USDT', 110.5);

    await runTask(services);

    expect(getNotificationTitles(services)).toEqual(['COIN40/USDT above 110']);
  });

  test('results are saved while the run continues', async () => {
    const services = createSlowServices();

    void runBackgroundChecks(createStores(services));
    await vi.advanceTimersByTimeAsync(15 * SECOND_MS);

    const { alerts } = (await loadStores(services)).userData.getData();
    expect(alerts[0]?.checkedThrough).toBe(getTimeAt(10));
  });

  test('the next run starts with the first instrument that was not reached', async () => {
    const services = createSlowServices();
    await runTask(services);
    await vi.advanceTimersByTimeAsync(15 * MINUTE_MS);
    takeRequests(services.market);

    await runTask(services);

    expect(takeRequests(services.market).find((request) => request.includes('candles'))).toBe(
      'binance candles COIN9/USDT 5m',
    );
  });
});
