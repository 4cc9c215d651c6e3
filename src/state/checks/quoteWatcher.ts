import { findQuoteCrossing } from '../../engine/alerts/crossing';
import type { Quote } from '../../engine/quote';
import { REQUEST_TIMEOUT_MS } from '../../market/sources';
import { combineSubscriptions } from '../foreground';
import { getQuoteEntry } from '../market/quoteEntry';
import type { Unsubscribe } from '../store';
import type { CheckContext } from './checkContext';
import { checkAlerts } from './checkSteps';

/** How long a trigger waits for the candles that show when the crossing happened. */
const CANDLE_TIMEOUT_MS = REQUEST_TIMEOUT_MS;

/**
 * Triggers alerts from the prices that screens fetch between two checks.
 * Call it after the cached prices have loaded: every later quote counts as fetched.
 */
export function watchFetchedQuotes(context: CheckContext): Unsubscribe {
  const { userData, quotes } = context;
  let checkedEntries = quotes.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getUncheckedQuote(instrumentId: string): Quote | null {
    const quote = quotes.getQuote(instrumentId);
    return quote === getQuoteEntry(checkedEntries, instrumentId).quote ? null : quote;
  }

  function checkQuotes(): void {
    const crossingQuotes = new Map<string, Promise<Quote | null>>();
    for (const alert of userData.getData().alerts) {
      const quote = getUncheckedQuote(alert.instrumentId);
      if (alert.state === 'active' && findQuoteCrossing(alert, quote)) {
        crossingQuotes.set(alert.instrumentId, Promise.resolve(quote));
      }
    }
    checkedEntries = quotes.getState();
    timer = undefined;
    if (crossingQuotes.size === 0) return;
    void checkAlerts(context, crossingQuotes, performance.now() + CANDLE_TIMEOUT_MS);
  }

  return combineSubscriptions([
    // The quotes of one response arrive separately; the timer checks them in one pass.
    quotes.subscribe(() => {
      timer ??= setTimeout(checkQuotes, 0);
    }),
    () => clearTimeout(timer),
  ]);
}
