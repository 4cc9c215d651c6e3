import type { WidgetSnapshot } from '../../src/engine/widgetSnapshot';
import type { Services } from '../../src/services';
import { USER_DATA_KEY } from '../../src/storage/keys';
import { serializeDocument } from '../../src/storage/userDataDocument';
import { DECIMAL_POINT_LOCALE } from '../fixtures/locales';
import { buildUserData, type UserDataOverrides } from '../fixtures/userData';
import { FakeFileAccess } from './FakeFileAccess';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeMarket } from './FakeMarket';
import { FakeNotifier } from './FakeNotifier';
import { FakeStorage } from './FakeStorage';

const LISTED_PRICES = {
  'BTC/USDT': 65_000,
  'BTC/EUR': 60_000,
  'ETH/USDT': 3400,
  'SOL/USDT': 180,
  AAPL: 240,
};
const DEFAULT_PRICE = 100;

/** Without `userData` the device is a fresh install. Every stored instrument is listed. */
export function createFakeServices(userData?: UserDataOverrides) {
  const market = new FakeMarket();
  for (const [id, price] of Object.entries(LISTED_PRICES)) market.setPrice(id, price);
  for (const { id } of userData?.instruments ?? []) {
    if (!market.isListed(id)) market.setPrice(id, DEFAULT_PRICE);
  }

  const storage = new FakeStorage();
  if (userData) storage.items.set(USER_DATA_KEY, serializeDocument(buildUserData(userData)));

  const loggedErrors: { message: string; error: unknown }[] = [];
  const widgetSnapshots: WidgetSnapshot[] = [];
  const schedulerCalls: boolean[] = [];

  const services = {
    marketSources: market.exchanges,
    stockSource: market.stockSource as Services['stockSource'],
    storage,
    secureStorage: new FakeStorage(),
    notifier: new FakeNotifier(),
    backgroundScheduler: { setEnabled: async (isEnabled) => void schedulerCalls.push(isEnabled) },
    widgetPublisher: {
      showsAmountsByDefault: true as boolean,
      publishSnapshot: async (snapshot) => void widgetSnapshots.push(snapshot),
    },
    fileAccess: new FakeFileAccess(),
    appLifecycle: new FakeLifecycle(),
    locale: DECIMAL_POINT_LOCALE,
    logError: (message, error) => void loggedErrors.push({ message, error }),
  } satisfies Services;

  return { ...services, market, loggedErrors, widgetSnapshots, schedulerCalls };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
