import { getAlertCheckTimes } from '../../engine/alerts/alertCheck';
import { correctFutureTimes } from '../../engine/alerts/futureTimes';
import { getSignalScanTimes } from '../../engine/signals/signalScan';
import { SECOND_MS } from '../../engine/timeframe';
import { isRecent } from '../../market/isRecent';
import { updateSettings } from '../actions/settingsActions';
import { combineSubscriptions, runInForeground, startInterval } from '../foreground';
import { LIST_POLL_INTERVAL_MS } from '../market/marketPoller';
import type { Unsubscribe } from '../store';
import type { CheckContext, CheckDependencies } from './checkContext';
import { checkAlerts, checkSignals, type QuoteRequests } from './checkSteps';
import { runUntilDeadline } from './deadline';
import { createNotificationSender } from './notificationSender';
import { watchFetchedQuotes } from './quoteWatcher';

const RUN_TIMEOUT_MS = 25 * SECOND_MS;
/** Shorter than the run, so that many alerts cannot prevent every scan for signals. */
const ALERT_STEP_TIMEOUT_MS = 18 * SECOND_MS;
/** An older run was suspended with the app, so its prices are out of date. */
const MAX_JOINABLE_AGE_MS = 2 * RUN_TIMEOUT_MS;

export interface Checker {
  /** Checks alerts, then signals. A second caller joins the run in progress. Never rejects. */
  runChecks: () => Promise<void>;
  /** Checks every minute in the foreground, and whenever a fetched price is past a target. */
  startChecking: () => Unsubscribe;
}

/** Requests the price of each instrument with an active alert or a signal cursor, in bulk. */
function requestQuotes({ userData, quotes }: CheckContext, deadline: number): QuoteRequests {
  const data = userData.getData();
  const ids = new Set([...getAlertCheckTimes(data).keys(), ...getSignalScanTimes(data).keys()]);
  const instruments = data.instruments.filter(({ id }) => ids.has(id));
  return new Map(
    instruments.map((instrument) => [
      instrument.id,
      runUntilDeadline(deadline, () => quotes.refreshQuote(instrument)),
    ]),
  );
}

async function executeRun(context: CheckContext): Promise<void> {
  const alertDeadline = performance.now() + ALERT_STEP_TIMEOUT_MS;
  const runDeadline = performance.now() + RUN_TIMEOUT_MS;
  const quoteRequests = requestQuotes(context, alertDeadline);

  await checkAlerts(context, quoteRequests, alertDeadline);
  await checkSignals(context, runDeadline);

  const fetchedQuotes = await Promise.all([...quoteRequests.values()]);
  const hasReachedSource = fetchedQuotes.some((quote) => quote !== null);
  if (!hasReachedSource) return;
  await context.userData.updateData((data) =>
    correctFutureTimes(data, context.clock.getServerTime()),
  );
  await updateSettings(context, { lastCheckedAt: Date.now() });
}

export function createChecker(dependencies: CheckDependencies): Checker {
  const { appLifecycle, logError } = dependencies.services;
  const context = {
    ...dependencies,
    sendPendingNotifications: createNotificationSender(dependencies),
  };
  let activeRun: { startedAt: number; result: Promise<void> } | null = null;

  function runChecks(): Promise<void> {
    if (activeRun && isRecent(activeRun.startedAt, MAX_JOINABLE_AGE_MS)) return activeRun.result;

    const result = executeRun(context)
      .catch((error: unknown) => logError('runChecks failed', error))
      .finally(() => {
        if (activeRun?.result === result) activeRun = null;
      });
    activeRun = { startedAt: Date.now(), result };
    return result;
  }

  /** Runs in step with the list's polling, so each run joins the list's ticker requests. */
  function startForegroundTimer(): Unsubscribe {
    void runChecks();
    return startInterval(() => void runChecks(), LIST_POLL_INTERVAL_MS);
  }

  return {
    runChecks,
    startChecking: () =>
      combineSubscriptions([
        watchFetchedQuotes(context),
        runInForeground(appLifecycle, startForegroundTimer),
      ]),
  };
}
