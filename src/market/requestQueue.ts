import type { SourceId } from '../engine/instrument';
import { createCooldown } from './cooldown';
import { MarketError, toMarketError } from './MarketError';
import { createSourcePause, type PauseCache } from './sourcePause';
import { REQUEST_TIMEOUT_MS } from './sources';

const MAX_CONCURRENT_REQUESTS = 4;

/** After a rate limit the usual spacing is too dense, as when many phones share one IP address. */
const RECOVERY_INTERVAL_FACTOR = 3;

/** A lower value is sent first. */
export const PRIORITY = { interactive: 0, ticker: 1, check: 2, visible: 3, idle: 4 } as const;
export type Priority = (typeof PRIORITY)[keyof typeof PRIORITY];

type RequestSender<Result> = (signal: AbortSignal) => Promise<Result>;

interface QueuedRequest {
  getPriority: () => Priority;
  send: () => void;
  reject: (error: MarketError) => void;
}

/** Spaces the requests to one source, times them out, and rejects them in a cooldown or a pause. */
export interface RequestQueue {
  /** `getPriority` is read at each dispatch, so a waiting request can move forward. */
  enqueueRequest: <Result>(
    send: RequestSender<Result>,
    getPriority: () => Priority,
  ) => Promise<Result>;
  endCooldown: () => void;
}

async function sendWithTimeout<Result>(
  source: SourceId,
  send: RequestSender<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new MarketError('timeout', source, `no response within ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([timeout, send(controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}

export function createRequestQueue(
  source: SourceId,
  requestIntervalMs: number,
  pauseCache: PauseCache,
): RequestQueue {
  const cooldown = createCooldown();
  const pause = createSourcePause(source, pauseCache);
  const waitingRequests: QueuedRequest[] = [];
  let pauseLoad: Promise<void> | null = null;
  let activeCount = 0;
  let manualRetryCount = 0;
  let nextSendTime = 0;
  let isDispatchScheduled = false;

  function scheduleDispatch(): void {
    const hasCapacity = activeCount < MAX_CONCURRENT_REQUESTS;
    if (isDispatchScheduled || !hasCapacity || waitingRequests.length === 0) return;
    isDispatchScheduled = true;
    // Even a zero delay lets the requests of one tick arrive first, to be prioritised and batched.
    setTimeout(dispatchRequest, Math.max(0, Math.ceil(nextSendTime - performance.now())));
  }

  function dispatchRequest(): void {
    isDispatchScheduled = false;
    const activeError = pause.getActiveError() ?? cooldown.getActiveError();
    if (activeError) {
      for (const request of waitingRequests.splice(0)) request.reject(activeError);
      return;
    }
    const priorities: number[] = waitingRequests.map((request) => request.getPriority());
    const [request] = waitingRequests.splice(priorities.indexOf(Math.min(...priorities)), 1);
    const intervalFactor = pause.isRecovering() ? RECOVERY_INTERVAL_FACTOR : 1;
    nextSendTime = performance.now() + requestIntervalMs * intervalFactor;
    request?.send();
    scheduleDispatch();
  }

  async function runRequest<Result>(send: RequestSender<Result>): Promise<Result> {
    const retryCountAtSend = manualRetryCount;
    activeCount++;
    try {
      const result = await sendWithTimeout(source, send);
      cooldown.recordSuccess();
      return result;
    } catch (error) {
      const marketError = toMarketError(error, source);
      pause.recordFailure(marketError);
      // A request that was in flight while the app was suspended fails on return to the foreground.
      // It must not block the refresh that has just begun.
      if (retryCountAtSend === manualRetryCount) cooldown.recordFailure(marketError);
      throw marketError;
    } finally {
      activeCount--;
      scheduleDispatch();
    }
  }

  return {
    enqueueRequest: async (send, getPriority) => {
      pauseLoad ??= pause.loadPause();
      await pauseLoad;
      return new Promise((resolve, reject) => {
        waitingRequests.push({ getPriority, send: () => resolve(runRequest(send)), reject });
        scheduleDispatch();
      });
    },
    endCooldown: () => {
      manualRetryCount++;
      cooldown.endCooldown();
    },
  };
}
