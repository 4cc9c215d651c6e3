import type { SourceId } from '../engine/instrument';
import { createCooldown } from './cooldown';
import { MarketError, toMarketError } from './MarketError';
import { REQUEST_TIMEOUT_MS } from './sources';

const MAX_CONCURRENT_REQUESTS = 4;

/** A lower value is sent first. */
export const PRIORITY = { interactive: 0, ticker: 1, check: 2, visible: 3, idle: 4 } as const;
export type Priority = (typeof PRIORITY)[keyof typeof PRIORITY];

type RequestSender<Result> = (signal: AbortSignal) => Promise<Result>;

interface QueuedRequest {
  getPriority: () => Priority;
  send: () => void;
  reject: (error: MarketError) => void;
}

/** Spaces the requests to one source, times them out, and rejects them at once during a cooldown. */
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

export function createRequestQueue(source: SourceId, requestIntervalMs: number): RequestQueue {
  const cooldown = createCooldown();
  const waitingRequests: QueuedRequest[] = [];
  let activeCount = 0;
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
    const cooldownError = cooldown.getActiveError();
    if (cooldownError) {
      for (const request of waitingRequests.splice(0)) request.reject(cooldownError);
      return;
    }
    const priorities: number[] = waitingRequests.map((request) => request.getPriority());
    const [request] = waitingRequests.splice(priorities.indexOf(Math.min(...priorities)), 1);
    nextSendTime = performance.now() + requestIntervalMs;
    request?.send();
    scheduleDispatch();
  }

  async function runRequest<Result>(send: RequestSender<Result>): Promise<Result> {
    activeCount++;
    try {
      const result = await sendWithTimeout(source, send);
      cooldown.recordSuccess();
      return result;
    } catch (error) {
      const marketError = toMarketError(error, source);
      cooldown.recordFailure(marketError);
      throw marketError;
    } finally {
      activeCount--;
      scheduleDispatch();
    }
  }

  return {
    enqueueRequest: (send, getPriority) =>
      new Promise((resolve, reject) => {
        waitingRequests.push({ getPriority, send: () => resolve(runRequest(send)), reject });
        scheduleDispatch();
      }),
    endCooldown: cooldown.endCooldown,
  };
}
