import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { COIN_LOGOS } from './src/components/logoImages';
import { createExchangeSources } from './src/market/exchanges/createExchangeSources';
import { createHttpClient } from './src/market/http/httpClient';
import { createUdfStockSource } from './src/market/udf/createUdfStockSource';
import { parseStockApiUrl } from './src/market/udf/parseStockApiUrl';
import { appLifecycle } from './src/platform/appLifecycle';
import { backgroundScheduler, defineBackgroundTask } from './src/platform/backgroundTask';
import { getDeviceLocale } from './src/platform/deviceLocale';
import { deleteStaleExport, fileAccess } from './src/platform/fileAccess';
import { logError } from './src/platform/logError';
import { createNotifier } from './src/platform/notifications/createNotifier';
import { secureStorage, storage } from './src/platform/storage';
import { registerWidgets } from './src/platform/widgets/widgetPublisher';
import { runBackgroundChecks } from './src/state/checks/runBackgroundChecks';
import { createStores } from './src/state/createStores';

// `App` hides the splash screen once the fonts and the stored data have loaded.
preventAutoHideAsync().catch((error: unknown) => logError('preventAutoHideAsync failed', error));

// Without this header, the system's HTTP cache may store a response and serve an old price.
const httpClient = createHttpClient({ 'Cache-Control': 'no-cache, no-store' });
const stockApiUrl = parseStockApiUrl(process.env.EXPO_PUBLIC_STOCK_API_URL);
const locale = getDeviceLocale();

const stores = createStores({
  marketSources: createExchangeSources(httpClient),
  stockSource: stockApiUrl === null ? null : createUdfStockSource(httpClient, stockApiUrl),
  storage,
  secureStorage,
  notifier: createNotifier({ storage, logError }),
  backgroundScheduler,
  widgetPublisher: registerWidgets({ storage, locale, logError, coinLogos: COIN_LOGOS }),
  fileAccess,
  appLifecycle,
  locale,
  logError,
});

defineBackgroundTask(() => runBackgroundChecks(stores), logError);
registerRootComponent(() => createElement(App, { stores }));
deleteStaleExport(logError);
