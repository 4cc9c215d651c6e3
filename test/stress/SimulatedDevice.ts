import { isDeepStrictEqual } from 'node:util';
import { vi } from 'vitest';

import { EXCHANGE_IDS } from '../../src/engine/instrument';
import { SECOND_MS } from '../../src/engine/timeframe';
import { MarketError } from '../../src/market/MarketError';
import { createStores, type Stores } from '../../src/state/createStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import type { Random } from '../support/random';
import { getServerTime, resetProcessClock, setDeviceTime } from './clock';
import { FaultyExchange, MAX_PAUSE_MS } from './FaultyExchange';
import { getUserRecords, INITIAL_DATA } from './userRecords';

const LAUNCH_DURATION_MS = 2 * SECOND_MS;

export function isSimulatedFailure(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // The request queue creates these itself, for a simulated missing response or rate limit.
  if (error instanceof MarketError && ['timeout', 'rate_limit'].includes(error.kind)) return true;
  return /simulated/i.test(error.message) || isSimulatedFailure(error.cause);
}

/** The app's current process, and everything that outlives it: storage, clock and exchanges. */
export class SimulatedDevice {
  readonly services = createFakeServices(INITIAL_DATA);
  readonly exchanges: FaultyExchange[];
  /** What the user has been told is saved. */
  readonly expectedRecords = getUserRecords(INITIAL_DATA);
  readonly lostRecordIds: string[] = [];
  readonly notificationIds: string[] = [];
  readonly unexpectedErrors: unknown[] = [];
  stores: Stores;
  restartCount = 0;
  private pauseLossTime = -Infinity;

  constructor(random: Random) {
    const symbols = INITIAL_DATA.instruments.map(({ id, base, quote }) => ({
      id,
      base,
      quote,
      tickSize: null,
    }));
    this.exchanges = EXCHANGE_IDS.map((exchangeId) => {
      const exchange = new FaultyExchange(exchangeId, symbols, random);
      this.services.marketSources[exchangeId] = exchange.source;
      return exchange;
    });
    this.stores = createStores(this.services);
  }

  /** Opens Markets on 1H scores. */
  async launchApp() {
    await this.stores.loadStoredState();
    this.stores.startSession();
    const instrumentIds = INITIAL_DATA.instruments.map(({ id }) => id);
    this.stores.poller.watchSeries({ instrumentIds, timeframes: ['1h'], priority: 'visible' });
    this.recordLostRecords();
  }

  /** Ends the process without any clean-up, as the operating system does, and launches a new one. */
  async restartApp() {
    resetProcessClock(Date.now());
    this.restartCount++;
    if (getServerTime() - this.pauseLossTime < MAX_PAUSE_MS) {
      for (const exchange of this.exchanges) exchange.cancelPause();
    }
    await this.advanceTime(LAUNCH_DURATION_MS);
    this.services.appLifecycle = new FakeLifecycle();
    this.stores = createStores(this.services);
    await this.launchApp();
  }

  setClockError(errorMs: number) {
    const deviceTime = getServerTime() + errorMs;
    // A new process cannot tell a forward change from elapsed time, so it can lose a pause.
    if (deviceTime > Date.now()) this.pauseLossTime = getServerTime();
    setDeviceTime(deviceTime);
  }

  async advanceTime(durationMs: number) {
    await vi.advanceTimersByTimeAsync(durationMs);
    // A new process cannot know a pause that could not be stored.
    if (this.services.storage.isWriteFailing) this.pauseLossTime = getServerTime();
    this.collectFakeLogs();
  }

  /** Empties the logs of the fakes, which would otherwise count as memory growth. */
  private collectFakeLogs() {
    const { notifier, loggedErrors, storage, widgetSnapshots } = this.services;
    this.notificationIds.push(
      ...notifier.notifications.splice(0).map(({ identifier }) => identifier),
    );
    this.unexpectedErrors.push(
      ...loggedErrors.splice(0).filter(({ error }) => !isSimulatedFailure(error)),
    );
    storage.writtenKeys.length = 0;
    widgetSnapshots.length = 0;
  }

  private recordLostRecords() {
    const records = getUserRecords(this.stores.userData.getData());
    const ids = Object.keys({ ...records, ...this.expectedRecords });
    this.lostRecordIds.push(
      ...ids.filter((id) => !isDeepStrictEqual(records[id], this.expectedRecords[id])),
    );
  }
}
