import { Platform } from 'react-native';

import type { WidgetSnapshot } from '../../src/engine/widgetSnapshot';
import { createExchangeSources } from '../../src/market/exchanges/createExchangeSources';
import { createHttpClient } from '../../src/market/http/httpClient';
import { appLifecycle } from '../../src/platform/appLifecycle';
import { getDeviceLocale } from '../../src/platform/deviceLocale';
import { fileAccess } from '../../src/platform/fileAccess';
import { logError } from '../../src/platform/logError';
import type { Services } from '../../src/services';
import { createStore } from '../../src/state/store';
import { createSampleExchange } from '../sampleMarket/sampleExchange';
import { sampleStockSource } from '../sampleMarket/sampleStockSource';
import { browserFileAccess } from './browserFileAccess';
import { devNotifier } from './devNotifier';
import { createDevStorage } from './devStorage';

export const IS_LIVE_MARKET = process.env.EXPO_PUBLIC_DEV_MARKET === 'live';

export const publishedSnapshot = createStore<WidgetSnapshot | null>(null);

const storagePrefix = IS_LIVE_MARKET ? 'live' : 'sample';

const sampleExchanges: Services['marketSources'] = {
  binance: createSampleExchange('binance'),
  okx: createSampleExchange('okx'),
  bybit: createSampleExchange('bybit'),
  coinbase: createSampleExchange('coinbase'),
  kraken: createSampleExchange('kraken'),
};

export const devServices = {
  marketSources: IS_LIVE_MARKET ? createExchangeSources(createHttpClient()) : sampleExchanges,
  stockSource: sampleStockSource,
  storage: createDevStorage(`${storagePrefix}.storage:`),
  secureStorage: createDevStorage(`${storagePrefix}.secure:`),
  notifier: devNotifier,
  // Expo Go and browsers schedule no background tasks; the dev panel runs one on demand.
  backgroundScheduler: { setEnabled: () => Promise.resolve() },
  widgetPublisher: {
    showsAmountsByDefault: true,
    publishSnapshot: (snapshot) => Promise.resolve(publishedSnapshot.setState(snapshot)),
  },
  fileAccess: Platform.OS === 'web' ? browserFileAccess : fileAccess,
  appLifecycle,
  locale: getDeviceLocale(),
  logError,
} satisfies Services;
