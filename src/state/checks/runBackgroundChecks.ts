import type { Instrument } from '../../engine/instrument';
import { SECOND_MS } from '../../engine/timeframe';
import { updateSettings } from '../actions/settingsActions';
import type { Stores } from '../createStores';
import { getQuoteEntry, type QuoteEntries } from '../market/quoteEntry';
import { runUntilDeadline } from './deadline';

/** The system gives no warning before it ends a task. The checks use up to 25 s of this time. */
const TASK_TIMEOUT_MS = 28 * SECOND_MS;

/** Returns the held instruments whose price has not been requested since `earlierEntries`. */
function findUnrefreshedHoldings(
  { userData, quotes }: Stores,
  earlierEntries: QuoteEntries,
): Instrument[] {
  const { instruments, positions } = userData.getData();
  const heldIds = new Set(positions.map(({ instrumentId }) => instrumentId));
  return instruments
    .filter(({ id }) => heldIds.has(id))
    .filter(({ id }) => getQuoteEntry(quotes.getState(), id) === getQuoteEntry(earlierEntries, id));
}

/** The background task: alerts, then signals, then the widget snapshot. Never rejects. */
export async function runBackgroundChecks(stores: Stores): Promise<void> {
  const { services, userData, gateway, quotes, series, checker, widgetSync } = stores;
  const deadline = performance.now() + TASK_TIMEOUT_MS;

  await stores.loadStoredState();
  const { status, data } = userData.getState();
  if (status !== 'ready' || !data.settings.backgroundChecks) return;

  const entriesBeforeChecks = quotes.getState();
  gateway.endCooldowns();
  series.resetRetryDelays();
  await checker.runChecks();
  await updateSettings(stores, { lastBackgroundRun: Date.now() }).catch((error: unknown) => {
    services.logError('Saving lastBackgroundRun failed', error);
  });

  const holdings = findUnrefreshedHoldings(stores, entriesBeforeChecks);
  await runUntilDeadline(deadline, () => Promise.all(holdings.map(quotes.refreshQuote)));
  await quotes.saveCache();
  await widgetSync.publishSnapshot();
}
