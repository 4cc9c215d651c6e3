import { describe, expect, test, vi } from 'vitest';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildPortfolioData } from '../../test/fixtures/portfolio';
import { installFakeClock, loadStores } from '../../test/support/marketStores';
import { deletePosition } from './actions/positionActions';
import { updateSettings } from './actions/settingsActions';

const PUBLISH_DELAY_MS = 500;
const USER_DATA = buildPortfolioData([{ instrumentId: 'BTC/USDT' }, { instrumentId: 'ETH/USDT' }]);

async function createContext(services = createFakeServices(USER_DATA)) {
  const stores = await loadStores(services);
  return { services, stores, snapshots: services.widgetSnapshots };
}

/** Starts the sync and discards its initial snapshot. */
async function startSync() {
  const context = await createContext();
  const stopSync = context.stores.widgetSync.startSync();
  await vi.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);
  context.snapshots.length = 0;
  return { ...context, stopSync };
}

installFakeClock();

describe('publishSnapshot', () => {
  test('an unchanged snapshot is published once', async () => {
    const { stores, snapshots } = await createContext();

    await Promise.all([stores.widgetSync.publishSnapshot(), stores.widgetSync.publishSnapshot()]);

    expect(snapshots).toHaveLength(1);
  });

  test('amounts follow the default of the platform', async () => {
    const services = createFakeServices(USER_DATA);
    services.widgetPublisher.showsAmountsByDefault = false;
    const { stores, snapshots } = await createContext(services);

    await stores.widgetSync.publishSnapshot();

    expect(snapshots).toMatchObject([{ showAmounts: false }]);
  });

  test('unreadable user data does not empty the widgets', async () => {
    const services = createFakeServices(USER_DATA);
    services.storage.isReadFailing = true;
    const { stores, snapshots } = await createContext(services);

    await stores.widgetSync.publishSnapshot();

    expect(snapshots).toEqual([]);
  });

  test('a failure is logged instead of rejecting', async () => {
    const { services, stores } = await createContext();
    const error = new Error('Widget update failed');
    vi.spyOn(services.widgetPublisher, 'publishSnapshot').mockRejectedValueOnce(error);

    await stores.widgetSync.publishSnapshot();

    expect(services.loggedErrors).toEqual([{ message: 'publishSnapshot failed', error }]);
  });

  test('after a failure, even the last successful snapshot is published again', async () => {
    const { services, stores, snapshots } = await createContext();
    await stores.widgetSync.publishSnapshot();
    vi.spyOn(services.widgetPublisher, 'publishSnapshot').mockRejectedValueOnce(new Error());
    await updateSettings(stores, { widgetFilter: 'stocks' });
    await stores.widgetSync.publishSnapshot();
    await updateSettings(stores, { widgetFilter: 'all' });

    await stores.widgetSync.publishSnapshot();

    expect(snapshots).toMatchObject([{ filter: 'all' }, { filter: 'all' }]);
  });
});

describe('startSync', () => {
  test('the stored positions are published at the start', async () => {
    const { stores, snapshots } = await createContext();

    stores.widgetSync.startSync();
    await vi.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);

    expect(snapshots).toMatchObject([{ topRows: [{ symbol: 'BTC' }, { symbol: 'ETH' }] }]);
  });

  test('the prices of one refresh are published together', async () => {
    const { stores, snapshots } = await startSync();

    void stores.poller.refreshAll();
    await vi.advanceTimersByTimeAsync(2 * PUBLISH_DELAY_MS);

    expect(snapshots).toMatchObject([{ topRows: [{ price: 65_000 }, { price: 3400 }] }]);
  });

  test('a deleted position is removed from the widgets', async () => {
    const { stores, snapshots } = await startSync();

    await deletePosition(stores, 'position-1');
    await vi.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);

    expect(snapshots).toMatchObject([{ topRows: [{ symbol: 'ETH' }] }]);
  });

  test('a setting that no widget shows publishes nothing', async () => {
    const { stores, snapshots } = await startSync();

    await updateSettings(stores, { marketSort: 'score' });
    await vi.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);

    expect(snapshots).toEqual([]);
  });

  test('leaving the app publishes a pending change without the delay', async () => {
    const { services, stores, snapshots } = await startSync();
    await updateSettings(stores, { widgetFilter: 'stocks' });

    services.appLifecycle.setForeground(false);
    await vi.advanceTimersByTimeAsync(0);

    expect(snapshots).toMatchObject([{ filter: 'stocks' }]);
  });

  test('stopping cancels a pending publication', async () => {
    const { stores, snapshots, stopSync } = await startSync();
    await updateSettings(stores, { widgetFilter: 'stocks' });

    stopSync();
    await vi.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);

    expect(snapshots).toEqual([]);
  });
});
