import type { Services } from '../services';
import { syncBackgroundSchedule } from './checks/backgroundSchedule';
import { createChecker, type Checker } from './checks/checker';
import { combineSubscriptions } from './foreground';
import { createMarketStores, type MarketStores } from './market/createMarketStores';
import { createPermissionStore, type PermissionStore } from './permissionStore';
import { createStockKeyStore, type StockKeyStore } from './stockKeyStore';
import type { Unsubscribe } from './store';
import { createUserDataStore, type UserDataStore } from './userDataStore';
import { createWidgetSync, type WidgetSync } from './widgetSync';

/** The app's state. An entry point creates it once, for both `App` and the background task. */
export interface Stores extends MarketStores {
  services: Services;
  userData: UserDataStore;
  stockKey: StockKeyStore;
  permission: PermissionStore;
  checker: Checker;
  widgetSync: WidgetSync;
  /** Reads the user data and the last prices, until it has succeeded once. Never rejects. */
  loadStoredState: () => Promise<void>;
  /** Starts the timers and subscriptions of the open app. Call it once the user data is ready. */
  startSession: () => Unsubscribe;
}

export function createStores(services: Services): Stores {
  const userData = createUserDataStore(services);
  const stockKey = createStockKeyStore(services.secureStorage, userData);
  const permission = createPermissionStore(services);
  const marketStores = createMarketStores(services, userData, stockKey);
  const checker = createChecker({ ...marketStores, services, userData });
  const widgetSync = createWidgetSync(services, userData, marketStores.quotes);
  let firstLoad: Promise<void> | null = null;

  function loadStoredState(): Promise<void> {
    // A failed read can be temporary, and the background task has no user to retry it.
    if (userData.getState().status === 'failed') return userData.loadData();
    // Prices load first, so the first list that renders already shows them.
    firstLoad ??= marketStores.quotes.loadCache().then(userData.loadData);
    return firstLoad;
  }

  function refreshDeviceState(): void {
    if (!services.appLifecycle.isForeground()) return;
    void permission.refreshStatus();
    stockKey.readKey().catch((error: unknown) => services.logError('readKey failed', error));
  }

  function startSession(): Unsubscribe {
    refreshDeviceState();
    return combineSubscriptions([
      services.appLifecycle.subscribe(refreshDeviceState),
      marketStores.poller.startPolling(),
      checker.startChecking(),
      syncBackgroundSchedule(services, userData),
      widgetSync.startSync(),
    ]);
  }

  return {
    ...marketStores,
    services,
    userData,
    stockKey,
    permission,
    checker,
    widgetSync,
    loadStoredState,
    startSession,
  };
}
