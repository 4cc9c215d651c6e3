import { getLatestCandle } from '../../engine/series';
import { TIMEFRAMES } from '../../engine/timeframe';
import type { FallbackOptions } from '../../market/fallback';
import { createMarketGateway, type MarketGateway } from '../../market/marketGateway';
import type { Services } from '../../services';
import { createPauseCache } from '../../storage/pauseCache';
import { createSymbolCache } from '../../storage/symbolCache';
import { createArmingClock, type ArmingClock } from '../armingClock';
import type { StockKeyStore } from '../stockKeyStore';
import type { UserDataStore } from '../userDataStore';
import { createMarketPoller, type MarketPoller } from './marketPoller';
import { createQuoteStore, type QuoteStore } from './quoteStore';
import { createSeriesStore, type SeriesStore } from './seriesStore';

export interface MarketStores {
  clock: ArmingClock;
  gateway: MarketGateway;
  quotes: QuoteStore;
  series: SeriesStore;
  poller: MarketPoller;
}

export function createMarketStores(
  services: Services,
  userData: UserDataStore,
  stockKey: StockKeyStore,
): MarketStores {
  const clock = createArmingClock(userData, services.logError);
  const gateway = createMarketGateway({
    ...services,
    clock,
    getSymbolCache: (exchangeId) => createSymbolCache(services, exchangeId),
    getPauseCache: (source) => createPauseCache(services, source),
    readStockApiKey: stockKey.readKey,
  });
  const context = { services, clock, gateway, userData, getFallbackOptions };
  const series = createSeriesStore(context);
  const quotes = createQuoteStore(context, series);
  const poller = createMarketPoller({ ...context, quotes, series, stockKey });

  function findLastClose(instrumentId: string): number | null {
    for (const timeframe of TIMEFRAMES) {
      const loadedSeries = series.getSeries(instrumentId, timeframe);
      const latestCandle = loadedSeries && getLatestCandle(loadedSeries);
      if (latestCandle) return latestCandle.close;
    }
    return null;
  }

  function getFallbackOptions(instrumentId: string): FallbackOptions {
    return {
      fallbackEnabled: userData.getData().settings.fallbackEnabled,
      lastAcceptedPrice: quotes.getQuote(instrumentId)?.price ?? findLastClose(instrumentId),
    };
  }

  // Market data is deleted with its instrument. The first load also clears what a crash left over.
  userData.subscribe(({ status, data }, previous) => {
    if (status !== 'ready') return;
    if (previous.status === 'ready' && data.instruments === previous.data.instruments) return;
    const instrumentIds = data.instruments.map(({ id }) => id);
    void quotes.pruneQuotes(instrumentIds);
    void series.pruneSeries(instrumentIds);
  });

  return { clock, gateway, quotes, series, poller };
}
