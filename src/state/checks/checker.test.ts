import { describe, expect, test, vi } from 'vitest';

import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import {
  ANALYSIS_CASES,
  alignClosedCandles,
  createFlatCandles,
} from '../../../test/fixtures/candles';
import { buildCloudBreakCandles, buildWickCandles, getTimeAt } from '../../../test/fixtures/events';
import { START_TIME } from '../../../test/fixtures/time';
import { buildAlert, buildInstrument } from '../../../test/fixtures/userData';
import {
  countDocumentWrites,
  createAlertServices,
  createBulkAlertServices,
  getNotificationTitles,
} from '../../../test/support/alertServices';
import {
  installFakeClock,
  loadStores,
  settleRequest,
  takeRequests,
} from '../../../test/support/marketStores';
import { DAY_MS, SECOND_MS } from '../../engine/timeframe';
import { addAlert, deleteAlert, editAlert } from '../actions/alertActions';
import { setFavourite } from '../actions/instrumentActions';

installFakeClock();

/** Starts the app at `time` and runs one check. */
async function runCheckAt(services: FakeServices, time: number) {
  await vi.advanceTimersByTimeAsync(time - Date.now());
  const stores = await loadStores(services);
  await settleRequest(stores.checker.runChecks());
  return stores.userData.getData();
}

describe('price alerts', () => {
  test('a crossing between two checks sends one notification with its time and the price now', async () => {
    const services = createAlertServices([buildAlert({ target: 105 })]);
    const candles = buildWickCandles('5m', getTimeAt(9, 40), [100, 100, 106, 101]);
    services.market.setPrice('BTC/USDT', 101);
    services.market.setCandles('BTC/USDT', '5m', candles);

    await runCheckAt(services, getTimeAt(9, 42));
    await runCheckAt(services, getTimeAt(9, 57));
    await runCheckAt(services, getTimeAt(10, 12));

    expect(services.notifier.notifications).toMatchObject([
      { body: 'Reached 106.00 around 01:50. Now 101.00.' },
    ]);
  });

  test('a crossing from before the 5M series is found in 1H candles', async () => {
    const services = createAlertServices();
    services.market.setCandles(
      'BTC/USDT',
      '1h',
      buildWickCandles('1h', getTimeAt(9), [100, 71_000, 100]),
    );

    const { alerts } = await runCheckAt(services, START_TIME + 3 * DAY_MS);

    expect(alerts).toMatchObject([{ state: 'triggered', triggeredAt: getTimeAt(10) }]);
  });

  test('a cached price past the target triggers nothing', async () => {
    const services = createAlertServices();
    services.market.setPrice('BTC/USDT', 71_000);
    const stores = await loadStores(services);
    await settleRequest(stores.poller.refreshAll());
    services.market.disconnectNetwork();

    const { alerts } = await runCheckAt(services, getTimeAt(9, 42));

    expect(alerts).toMatchObject([{ state: 'active' }]);
  });

  test('the price of another coin on a fallback exchange triggers nothing', async () => {
    const services = createAlertServices();
    await settleRequest((await loadStores(services)).poller.refreshAll());
    services.market.failSource('binance', 'region_block');
    services.market.setPrice('BTC/USDT', 500_000);

    const { alerts } = await runCheckAt(services, getTimeAt(9, 42));

    expect(alerts).toMatchObject([{ state: 'active' }]);
  });

  test('one failing instrument stops no other', async () => {
    const services = createFakeServices({
      instruments: [buildInstrument('AAPL'), buildInstrument('BTC/USDT')],
      alerts: [buildAlert({ id: 'stock', instrumentId: 'AAPL' }), buildAlert({ target: 64_000 })],
    });

    await runCheckAt(services, START_TIME);

    expect(getNotificationTitles(services)).toEqual(['BTC/USDT above 64,000']);
  });

  test('an alert that a wrong device clock armed in the future still triggers', async () => {
    const armedAt = START_TIME + DAY_MS;
    const services = createAlertServices([
      buildAlert({ target: 64_000, armedAt, checkedThrough: armedAt }),
    ]);

    await runCheckAt(services, getTimeAt(9, 42));
    await runCheckAt(services, getTimeAt(9, 43));

    expect(getNotificationTitles(services)).toEqual(['BTC/USDT above 64,000']);
  });

  test('an alert is armed in server time', async () => {
    const services = createAlertServices([]);
    const stores = await loadStores(services);
    stores.clock.setServerTime(getTimeAt(3));

    await addAlert(stores, { instrumentId: 'BTC/USDT', direction: 'above', target: 70_000 });

    expect(stores.userData.getData().alerts).toMatchObject([{ armedAt: getTimeAt(3) }]);
  });
});

describe('a change while the price of 71,000 is being fetched', () => {
  const draft = { instrumentId: 'BTC/USDT', direction: 'above', target: 80_000 } as const;

  async function startCheck() {
    const services = createAlertServices();
    services.market.setPrice('BTC/USDT', 71_000);
    const stores = await loadStores(services);
    return { services, stores, run: stores.checker.runChecks() };
  }

  test('a deleted alert sends nothing', async () => {
    const { services, stores, run } = await startCheck();

    await deleteAlert(stores, 'alert-1');
    await settleRequest(run);

    expect(services.notifier.notifications).toEqual([]);
  });

  test('an edited alert is judged by its new target', async () => {
    const { stores, run } = await startCheck();

    await editAlert(stores, 'alert-1', draft);
    await settleRequest(run);

    expect(stores.userData.getData().alerts).toMatchObject([{ target: 80_000, state: 'active' }]);
  });

  test('an added alert is kept', async () => {
    const { stores, run } = await startCheck();

    await addAlert(stores, draft);
    await settleRequest(run);

    expect(stores.userData.getData().alerts).toMatchObject([{ state: 'triggered' }, draft]);
  });

  test('a second caller joins the run', async () => {
    const { stores, run } = await startCheck();

    expect(stores.checker.runChecks()).toBe(run);
  });
});

describe('signals', () => {
  function createFavouriteServices() {
    return createFakeServices({
      instruments: [buildInstrument('COIN/USDT', { isFavourite: true })],
    });
  }

  test('simultaneous 4H and 1D events are logged apart and share one notification', async () => {
    const services = createFavouriteServices();
    services.market.setCandles('COIN/USDT', '4h', buildCloudBreakCandles('4h', getTimeAt(24)));
    services.market.setCandles('COIN/USDT', '1d', buildCloudBreakCandles('1d', getTimeAt(24)));

    const { signals } = await runCheckAt(services, getTimeAt(24, 1));

    expect(signals).toMatchObject([{ timeframe: '4h' }, { timeframe: '1d' }]);
    expect(services.notifier.notifications).toMatchObject([
      { body: 'Closed above the cloud on 4H and 1D. Price 110.00 as of 16:00.' },
    ]);
  });

  test('starring a pair reports nothing of its history', async () => {
    const services = createAlertServices([]);
    services.market.setCandles(
      'BTC/USDT',
      '4h',
      alignClosedCandles(ANALYSIS_CASES[0]!.candles, '4h'),
    );
    await setFavourite(await loadStores(services), 'BTC/USDT', true);

    const { signals } = await runCheckAt(services, getTimeAt(9, 42));

    expect(signals).toEqual([]);
  });

  describe('with a rise in the forming 4H candle that lifts Tenkan above Kijun', () => {
    const repeatPrice = (count: number) => new Array<number>(count).fill(100);
    const prices = [...repeatPrice(80), 104, 98, ...repeatPrice(12), 110];
    const candles = alignClosedCandles(createFlatCandles(prices), '4h', getTimeAt(12));

    test('the cross is reported once the candle has closed', async () => {
      const services = createFavouriteServices();
      services.market.setCandles('COIN/USDT', '4h', candles);

      const { signals } = await runCheckAt(services, getTimeAt(12, 1));

      expect(signals).toContainEqual(expect.objectContaining({ kind: 'cross', detail: 'bull' }));
    });

    test('a cross that reverts before the close sends nothing', async () => {
      const services = createFavouriteServices();
      const revertedCandle = { ...candles.at(-1)!, low: 90, close: 100 };

      services.market.setCandles('COIN/USDT', '4h', candles);
      await runCheckAt(services, getTimeAt(11));
      services.market.setCandles('COIN/USDT', '4h', [...candles.slice(0, -1), revertedCandle]);
      await runCheckAt(services, getTimeAt(12, 1));

      expect(services.notifier.notifications).toEqual([]);
    });
  });
});

describe('the time of the last check', () => {
  test('is recorded when a source answers', async () => {
    const { settings } = await runCheckAt(createAlertServices(), getTimeAt(10));

    expect(settings.lastCheckedAt).toBeGreaterThanOrEqual(getTimeAt(10));
  });

  test('is not recorded offline', async () => {
    const services = createAlertServices();
    services.market.disconnectNetwork();

    const { settings } = await runCheckAt(services, getTimeAt(10));

    expect(settings.lastCheckedAt).toBeNull();
  });
});

describe('cost', () => {
  test('without alerts or favourites a check sends no request and writes nothing', async () => {
    const services = createAlertServices([buildAlert({ state: 'disabled' })]);

    await runCheckAt(services, getTimeAt(10));

    expect(takeRequests(services.market)).toEqual([]);
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('100 instruments with 1,000 alerts share two writes of the document', async () => {
    const services = createBulkAlertServices(100);
    vi.setSystemTime(getTimeAt(10));
    const { checker } = await loadStores(services);

    await Promise.all([checker.runChecks(), vi.advanceTimersByTimeAsync(SECOND_MS)]);

    expect(countDocumentWrites(services)).toBe(2);
  });
});
