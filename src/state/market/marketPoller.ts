import type { Instrument } from '../../engine/instrument';
import { MINUTE_MS, SECOND_MS, type Timeframe } from '../../engine/timeframe';
import type { UserData } from '../../engine/userData';
import { findInstrument } from '../../engine/watchlist';
import { PRIORITY } from '../../market/requestQueue';
import { combineSubscriptions, runInForeground, startInterval } from '../foreground';
import type { StockKeyStore } from '../stockKeyStore';
import type { Unsubscribe } from '../store';
import type { MarketContext } from './marketContext';
import type { QuoteStore } from './quoteStore';
import type { SeriesStore } from './seriesStore';

export const LIST_POLL_INTERVAL_MS = MINUTE_MS;
const CHART_POLL_INTERVAL_MS = 30 * SECOND_MS;
const DUE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Series that a screen needs. */
export interface SeriesDemand {
  instrumentIds: readonly string[];
  timeframes: readonly Timeframe[];
  /**
   * `interactive` is an open chart: its candles and price refresh every 30 s. The others refresh
   * after a candle closes, `visible` before `idle`.
   */
  priority: 'interactive' | 'visible' | 'idle';
}

export interface MarketPoller {
  /** Polls while the app is in the foreground. */
  startPolling: () => Unsubscribe;
  /** Loads the series of `demand` and keeps them up to date until the result is called. */
  watchSeries: (demand: SeriesDemand) => Unsubscribe;
  /** A manual retry: ends cooldowns, and resolves when prices and open charts have answered. */
  refreshAll: () => Promise<void>;
}

interface MarketPollerOptions extends MarketContext {
  quotes: QuoteStore;
  series: SeriesStore;
  stockKey: StockKeyStore;
}

export function createMarketPoller(options: MarketPollerOptions): MarketPoller {
  const { services, gateway, userData, quotes, series, stockKey } = options;
  const demands = new Set<SeriesDemand>();

  function getInstruments({ instrumentIds }: SeriesDemand): Instrument[] {
    const demandedIds = new Set(instrumentIds);
    return userData.getData().instruments.filter(({ id }) => demandedIds.has(id));
  }

  async function refreshDemand(
    demand: SeriesDemand,
    refreshSeries: SeriesStore['refreshSeries'],
  ): Promise<void> {
    const requests = getInstruments(demand).flatMap((instrument) =>
      demand.timeframes.map((timeframe) =>
        refreshSeries(instrument, timeframe, PRIORITY[demand.priority]),
      ),
    );
    await Promise.all(requests);
  }

  async function refreshChart(demand: SeriesDemand): Promise<void> {
    await Promise.all([
      refreshDemand(demand, series.refreshSeries),
      quotes.refreshQuotes(getInstruments(demand)),
    ]);
  }

  async function refreshOpenCharts(): Promise<void> {
    const openCharts = [...demands].filter(({ priority }) => priority === 'interactive');
    await Promise.all(openCharts.map(refreshChart));
  }

  function refreshList(): Promise<void> {
    return quotes.refreshQuotes(userData.getData().instruments);
  }

  function refreshDueSeries(): void {
    for (const demand of demands) void refreshDemand(demand, series.refreshSeriesIfDue);
  }

  async function refreshAll(): Promise<void> {
    gateway.endCooldowns();
    series.resetRetryDelays();
    refreshDueSeries();
    await Promise.all([refreshList(), refreshOpenCharts()]);
  }

  function handleUserDataChange(data: UserData, previousData: UserData): void {
    if (data.settings.fallbackEnabled !== previousData.settings.fallbackEnabled) {
      void refreshAll();
    } else if (data.instruments !== previousData.instruments) {
      const addedOrChanged = data.instruments.filter(
        ({ id, primarySource }) =>
          findInstrument(previousData, id)?.primarySource !== primarySource,
      );
      void quotes.refreshQuotes(addedOrChanged);
      refreshDueSeries();
    }
  }

  function startForegroundPolling(): Unsubscribe {
    quotes.markExpiredQuotes();
    void refreshAll();
    return combineSubscriptions([
      startInterval(() => void refreshList(), LIST_POLL_INTERVAL_MS),
      startInterval(() => void refreshOpenCharts(), CHART_POLL_INTERVAL_MS),
      startInterval(refreshDueSeries, DUE_CHECK_INTERVAL_MS),
      startInterval(quotes.markExpiredQuotes, DUE_CHECK_INTERVAL_MS),
      userData.subscribe((state, previous) => handleUserDataChange(state.data, previous.data)),
      stockKey.subscribe((_state, previous) => {
        if (previous.status !== 'loading') void refreshAll();
      }),
    ]);
  }

  function watchSeries(demand: SeriesDemand): Unsubscribe {
    demands.add(demand);
    if (services.appLifecycle.isForeground()) {
      if (demand.priority === 'interactive') void refreshChart(demand);
      else void refreshDemand(demand, series.refreshSeriesIfDue);
    }
    return () => {
      demands.delete(demand);
    };
  }

  return {
    startPolling: () => runInForeground(services.appLifecycle, startForegroundPolling),
    watchSeries,
    refreshAll,
  };
}
