import { sum } from 'd3-array';
import { vi } from 'vitest';

import { MINUTE_MS, TIMEFRAME_INTERVAL_MS, TIMEFRAMES } from '../../src/engine/timeframe';
import type { PriceAlert } from '../../src/engine/userData';
import { getPriceStatus } from '../../src/state/market/quoteEntry';
import { START_TIME } from '../fixtures/time';
import { measureHeapBytes } from '../support/heap';
import { createRandom, type Random } from '../support/random';
import { getServerTime, resetProcessClock } from './clock';
import { ALL_EVENTS, EVENTS_WITHOUT_RESTART, type SimulationEvent } from './events';
import { MAX_PAUSE_MS } from './FaultyExchange';
import { generateCandles } from './prices';
import { isSimulatedFailure, SimulatedDevice } from './SimulatedDevice';

const MAX_EVENT_INTERVAL_MS = MINUTE_MS;
/** Kraken's queue needs this long for all its series at the spacing that follows a rate limit. */
const QUEUE_DRAIN_MS = 10 * MINUTE_MS;

/** True for an active alert that a 5M candle has crossed over 5 minutes ago. */
function isMissedAlert({ instrumentId, state, direction, target, armedAt }: PriceAlert) {
  const candleCount = Math.floor((getServerTime() - armedAt) / TIMEFRAME_INTERVAL_MS['5m']);
  const candles = generateCandles(instrumentId, '5m', candleCount).slice(0, -1);
  return (
    state === 'active' &&
    candles.some(({ close }) => (direction === 'above' ? close > target : close < target))
  );
}

async function runEvents(
  device: SimulatedDevice,
  random: Random,
  events: readonly SimulationEvent[],
  durationMs: number,
) {
  const endTime = getServerTime() + durationMs;
  while (getServerTime() < endTime) {
    try {
      await random.drawItem(events)(device, random);
    } catch (error) {
      if (!isSimulatedFailure(error)) throw error;
    }
    await device.advanceTime(random.drawInteger(0, MAX_EVENT_INTERVAL_MS));
  }
}

/** Ends every fault, loads all 400 series, and measures the app once it is idle in the background. */
async function measureRecovery(device: SimulatedDevice) {
  const { services, stores } = device;
  for (const exchange of device.exchanges) exchange.fault = null;
  services.storage.isWriteFailing = false;
  services.appLifecycle.setForeground(false);
  await device.advanceTime(MAX_PAUSE_MS);

  services.appLifecycle.setForeground(true);
  const instrumentIds = stores.userData.getData().instruments.map(({ id }) => id);
  const stopWatching = stores.poller.watchSeries({
    instrumentIds,
    timeframes: TIMEFRAMES,
    priority: 'idle',
  });
  await device.advanceTime(QUEUE_DRAIN_MS);
  stopWatching();
  const quoteEntries = [...stores.quotes.getState().values()];
  const seriesEntries = [...stores.series.getState().values()];
  const { alerts } = stores.userData.getData();
  const missedAlerts = alerts.filter(isMissedAlert);
  const futureAlerts = alerts.filter(({ armedAt }) => armedAt > getServerTime());

  services.appLifecycle.setForeground(false);
  await device.advanceTime(QUEUE_DRAIN_MS);
  return {
    livePriceCount: quoteEntries.filter((entry) => getPriceStatus(entry) === 'live').length,
    loadedSeriesCount: seriesEntries.filter(({ series, error }) => series && !error).length,
    missedAlerts,
    futureAlerts,
    timerCount: vi.getTimerCount(),
    heapBytes: measureHeapBytes(),
  };
}

/** The second half has no restart, because a restart would hide a leak. */
export async function runSimulation(seed: number, durationMs: number) {
  resetProcessClock(START_TIME);
  const random = createRandom(seed);
  const device = new SimulatedDevice(random);
  await device.launchApp();

  await runEvents(device, random, ALL_EVENTS, durationMs / 2);
  const midpoint = await measureRecovery(device);
  await runEvents(device, random, EVENTS_WITHOUT_RESTART, durationMs / 2);
  const end = await measureRecovery(device);
  // A launch compares the stored records with the expected ones.
  await device.restartApp();
  vi.useRealTimers();

  const { exchanges, unexpectedErrors, lostRecordIds, notificationIds, restartCount } = device;
  return {
    midpoint,
    end,
    unexpectedErrors,
    lostRecordIds,
    notificationIds,
    rateLimitViolations: exchanges.flatMap(({ violations }) => violations),
    counts: {
      requests: sum(exchanges, ({ requestCount }) => requestCount),
      rateLimits: sum(exchanges, ({ pauseCount }) => pauseCount),
      notifications: notificationIds.length,
      restarts: restartCount,
    },
  };
}
