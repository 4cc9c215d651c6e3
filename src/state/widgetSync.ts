import pLimit from 'p-limit';

import { buildWidgetSnapshot } from '../engine/widgetSnapshot';
import type { Services } from '../services';
import { combineSubscriptions } from './foreground';
import type { QuoteStore } from './market/quoteStore';
import type { Unsubscribe } from './store';
import type { UserDataStore } from './userDataStore';

/** The prices of one refresh arrive separately; they are published together after this delay. */
const PUBLISH_DELAY_MS = 500;

export interface WidgetSync {
  /** Publishes the current snapshot unless the widgets already show it. Never rejects. */
  publishSnapshot: () => Promise<void>;
  /** Publishes now, and after every change to prices or user data. */
  startSync: () => Unsubscribe;
}

export function createWidgetSync(
  { widgetPublisher, appLifecycle, logError }: Services,
  userData: UserDataStore,
  quotes: QuoteStore,
): WidgetSync {
  const runExclusively = pLimit(1);
  let publishedJson: string | null = null;

  async function publishChangedSnapshot(): Promise<void> {
    const { status, data } = userData.getState();
    if (status !== 'ready') return;
    const snapshot = buildWidgetSnapshot(
      data,
      quotes.getQuote,
      widgetPublisher.showsAmountsByDefault,
    );
    const json = JSON.stringify(snapshot);
    if (json === publishedJson) return;
    // A failed publication can have updated some widgets, so the next one must not be skipped.
    publishedJson = null;
    await widgetPublisher.publishSnapshot(snapshot);
    publishedJson = json;
  }

  function publishSnapshot(): Promise<void> {
    return runExclusively(publishChangedSnapshot).catch((error: unknown) => {
      logError('publishSnapshot failed', error);
    });
  }

  function startSync(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushSnapshot(): void {
      clearTimeout(timer);
      timer = undefined;
      void publishSnapshot();
    }

    function schedulePublish(): void {
      timer ??= setTimeout(flushSnapshot, PUBLISH_DELAY_MS);
    }

    schedulePublish();
    return combineSubscriptions([
      userData.subscribe(schedulePublish),
      quotes.subscribe(schedulePublish),
      // Timers stop in the background, so a pending snapshot is published on leaving the app.
      appLifecycle.subscribe(flushSnapshot),
      () => clearTimeout(timer),
    ]);
  }

  return { publishSnapshot, startSync };
}
