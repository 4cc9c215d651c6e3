import { describe, expect, test, vi } from 'vitest';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildWickCandles, getTimeAt } from '../../../test/fixtures/events';
import { createAlertServices, getNotificationTitles } from '../../../test/support/alertServices';
import {
  drainQueues,
  installFakeClock,
  settleRequest,
  startStores,
  takeRequests,
} from '../../../test/support/marketStores';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../engine/timeframe';
import { addAlert } from '../actions/alertActions';
import { updateSettings } from '../actions/settingsActions';

installFakeClock();

/** The candle of 09:45 rises to 71,000. */
const CROSSING_CANDLES = buildWickCandles('5m', getTimeAt(9, 40), [100, 71_000, 100]);

test('a price from the open chart triggers an alert before the next check', async () => {
  const services = createAlertServices();
  const { poller } = await startStores(services);
  poller.watchSeries({ instrumentIds: ['BTC/USDT'], timeframes: ['1h'], priority: 'interactive' });
  await drainQueues();
  services.market.setPrice('BTC/USDT', 71_000);

  await vi.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(getNotificationTitles(services)).toEqual(['BTC/USDT above 70,000']);
});

test('the timer finds a crossing that no polled price showed', async () => {
  const services = createAlertServices();
  services.market.setCandles('BTC/USDT', '5m', CROSSING_CANDLES);
  await startStores(services);

  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(getNotificationTitles(services)).toEqual(['BTC/USDT above 70,000']);
});

test('a return to the app on a slow network reports the time of the crossing', async () => {
  const services = createAlertServices();
  services.market.setCandles('BTC/USDT', '5m', CROSSING_CANDLES);
  await startStores(services);
  services.appLifecycle.setForeground(false);
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  services.market.setPrice('BTC/USDT', 72_000);
  services.market.delaySource('binance', 5 * SECOND_MS);

  services.appLifecycle.setForeground(true);
  await vi.advanceTimersByTimeAsync(11 * SECOND_MS);

  expect(services.notifier.notifications).toMatchObject([
    { body: 'Reached 71,000.00 around 01:45. Now 72,000.00.' },
  ]);
});

test('ten minutes of checks add no ticker request, and one candle request per closed candle', async () => {
  const services = createAlertServices();
  await startStores(services);
  takeRequests(services.market);

  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);

  const requests = takeRequests(services.market);
  expect(requests.filter((request) => request === 'binance tickers')).toHaveLength(10);
  expect(requests.filter((request) => request.includes('candles'))).toHaveLength(2);
});

test('the timer stops in the background', async () => {
  const services = createAlertServices();
  await startStores(services);
  takeRequests(services.market);

  services.appLifecycle.setForeground(false);
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(takeRequests(services.market)).toEqual([]);
});

describe('the permission prompt', () => {
  test('is not shown at launch', async () => {
    const services = createAlertServices();
    services.notifier.permissionStatus = 'undetermined';

    await startStores(services);

    expect(services.notifier.promptCount).toBe(0);
  });

  test('is shown at the first alert', async () => {
    const services = createAlertServices([]);
    services.notifier.permissionStatus = 'undetermined';
    const stores = await startStores(services);

    await settleRequest(
      addAlert(stores, { instrumentId: 'BTC/USDT', direction: 'above', target: 70_000 }),
    );

    expect(services.notifier.promptCount).toBe(1);
  });
});

describe('the background task', () => {
  test.each([true, false])(
    'is set to the stored setting, %s, at the start',
    async (backgroundChecks) => {
      const services = createFakeServices({ settings: { backgroundChecks } });

      await startStores(services);

      expect(services.schedulerCalls).toEqual([backgroundChecks]);
    },
  );

  test('follows a change of its setting, and of no other', async () => {
    const services = createFakeServices({});
    const stores = await startStores(services);

    await settleRequest(updateSettings(stores, { backgroundChecks: false }));
    await settleRequest(updateSettings(stores, { hideAmounts: true }));

    expect(services.schedulerCalls).toEqual([true, false]);
  });
});
