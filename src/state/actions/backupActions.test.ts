import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { VALID_STOCK_API_KEY } from '../../../test/fakes/FakeMarket';
import { BACKUP_V1_TEXT } from '../../../test/fixtures/storedFiles';
import { START_TIME } from '../../../test/fixtures/time';
import { buildAlert, buildInstrument, buildUserData } from '../../../test/fixtures/userData';
import { userDataArbitrary } from '../../../test/fixtures/userDataArbitrary';
import { installFakeClock, loadStores } from '../../../test/support/marketStores';
import { DAY_MS } from '../../engine/timeframe';
import type { UserData } from '../../engine/userData';
import { exportBackup, pickBackup, restoreBackup } from './backupActions';

const storedData = buildUserData({
  instruments: [buildInstrument('BTC/USDT', { isFavourite: true })],
  alerts: [buildAlert()],
});

installFakeClock();

/** Without `data` the device is a fresh install. */
async function startDevice(data?: UserData) {
  const services = createFakeServices(data);
  return { ...services, stores: await loadStores(services) };
}

test('export, fresh install and restore give equal data', async () => {
  await fc.assert(
    fc.asyncProperty(userDataArbitrary, async (data) => {
      const oldDevice = await startDevice(data);
      const { stores, fileAccess } = await startDevice();

      await exportBackup(oldDevice.stores);
      fileAccess.pickedText = Buffer.from(oldDevice.fileAccess.sharedFiles[0]!.text).toString();
      await restoreBackup(stores, (await pickBackup(stores))!);

      await stores.userData.loadData();
      expect(stores.userData.getData()).toEqual(data);
    }),
  );
});

describe('exportBackup', () => {
  test('the file does not hold the stock key', async () => {
    const { stores, fileAccess } = await startDevice(storedData);
    await stores.stockKey.saveKey(VALID_STOCK_API_KEY);

    await exportBackup(stores);

    expect(fileAccess.sharedFiles[0]!.text).not.toContain(VALID_STOCK_API_KEY);
  });

  test('a failed share gets a message', async () => {
    const { stores, fileAccess } = await startDevice(storedData);
    fileAccess.shareTextFile = () => Promise.reject(new Error('Simulated share failure'));

    await expect(exportBackup(stores)).rejects.toThrow('Couldn’t export the file.');
  });
});

describe('pickBackup', () => {
  test('a cancelled picker gives null', async () => {
    const { stores } = await startDevice(storedData);

    expect(await pickBackup(stores)).toBeNull();
  });

  test('reading a valid file changes nothing', async () => {
    const { stores, fileAccess } = await startDevice(storedData);
    fileAccess.pickedText = BACKUP_V1_TEXT;

    await pickBackup(stores);

    expect(stores.userData.getData()).toEqual(storedData);
  });
});

test('restoreBackup arms alerts and signal cursors at the server time', async () => {
  const { stores } = await startDevice();
  const serverTime = START_TIME + DAY_MS;
  stores.clock.setServerTime(serverTime);

  await restoreBackup(stores, { data: storedData, exportedAt: START_TIME });

  expect(stores.userData.getData()).toMatchObject({
    alerts: [{ armedAt: serverTime, checkedThrough: serverTime }],
    signalCursors: [{ scannedThrough: serverTime }, { scannedThrough: serverTime }],
  });
});
