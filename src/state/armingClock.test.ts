import { describe, expect, test } from 'vitest';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildCloudBreakCandles, buildWickCandles, getTimeAt } from '../../test/fixtures/events';
import { buildAlert, buildInstrument, buildUserData } from '../../test/fixtures/userData';
import { countDocumentWrites, createAlertServices } from '../../test/support/alertServices';
import { installFakeClock, loadStores, settleRequest } from '../../test/support/marketStores';
import { HOUR_MS, SECOND_MS } from '../engine/timeframe';
import { addAlert } from './actions/alertActions';
import { restoreBackup } from './actions/backupActions';

installFakeClock();

describe('a restore at 15:41 on a fresh install whose clock reads 09:41', () => {
  async function restoreAndCheck() {
    const services = createFakeServices();
    const { market } = services;
    market.clockOffsetMs = 6 * HOUR_MS;
    market.setCandles('BTC/USDT', '5m', buildWickCandles('5m', getTimeAt(10), [100, 71_000, 100]));
    market.setCandles('BTC/USDT', '4h', buildCloudBreakCandles('4h', getTimeAt(12)));
    const stores = await loadStores(services);
    const instruments = [buildInstrument('BTC/USDT', { isFavourite: true })];
    const data = buildUserData({ instruments, alerts: [buildAlert()] });

    await restoreBackup(stores, { data, exportedAt: null });
    await settleRequest(stores.checker.runChecks());
    return stores.userData.getData();
  }

  test('triggers no alert for the crossing at 10:05', async () => {
    const { alerts } = await restoreAndCheck();

    expect(alerts).toMatchObject([{ state: 'active' }]);
  });

  test('logs no signal for the cloud break at 12:00', async () => {
    const { signals } = await restoreAndCheck();

    expect(signals).toEqual([]);
  });
});

describe('the first response after an alert is added at device time 09:41', () => {
  async function addAlertAndRefresh(clockOffsetMs: number) {
    const services = createAlertServices([buildAlert({ armedAt: getTimeAt(8) })]);
    services.market.clockOffsetMs = clockOffsetMs;
    const stores = await loadStores(services);

    await addAlert(stores, { instrumentId: 'BTC/USDT', direction: 'above', target: 80_000 });
    await settleRequest(stores.poller.refreshAll());
    const [earlierAlert, addedAlert] = stores.userData.getData().alerts;
    return { services, earlierAlert, addedAlert };
  }

  test('re-arms it at the server time at which it was added', async () => {
    const { addedAlert } = await addAlertAndRefresh(HOUR_MS);

    expect(addedAlert?.armedAt).toBe(getTimeAt(10, 41));
  });

  test('re-arms no earlier alert', async () => {
    const { earlierAlert } = await addAlertAndRefresh(HOUR_MS);

    expect(earlierAlert?.armedAt).toBe(getTimeAt(8));
  });

  test('causes no second write for a clock error of 10 seconds', async () => {
    const { services } = await addAlertAndRefresh(10 * SECOND_MS);

    expect(countDocumentWrites(services)).toBe(1);
  });
});
