import { range } from 'd3-array';
import { describe, expect, test, vi } from 'vitest';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { START_TIME } from '../../test/fixtures/time';
import { installFakeClock } from '../../test/support/marketStores';
import { DAY_MS } from '../engine/timeframe';
import { createPauseCache } from '../storage/pauseCache';
import { MarketError, type MarketErrorKind } from './MarketError';
import { createRequestQueue, PRIORITY, type Priority } from './requestQueue';

installFakeClock();

type Sender = (signal: AbortSignal) => Promise<unknown>;

const sendWithoutResponse: Sender = () => new Promise(() => undefined);
const sendWithDelay = (delayMs: number) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs));
const sendWithError = (kind: MarketErrorKind, retryAfterMs?: number) => () =>
  Promise.reject(new MarketError(kind, 'kraken', 'simulated', { retryAfterMs }));

/** A second queue on the same `services` is the queue after a restart. */
function createQueue({ intervalMs = 0, services = createFakeServices() } = {}) {
  const queue = createRequestQueue('kraken', intervalMs, createPauseCache(services, 'kraken'));
  const sendTimes: number[] = [];

  /** Resolves to `success` or to the error kind. */
  function enqueueRequest(
    send: Sender = async () => undefined,
    getPriority: () => Priority = () => PRIORITY.visible,
  ) {
    const recordAndSend: Sender = (signal) => {
      sendTimes.push(Date.now() - START_TIME);
      return send(signal);
    };
    return queue.enqueueRequest(recordAndSend, getPriority).then(
      () => 'success',
      (error: MarketError) => error.kind,
    );
  }

  async function runRequest(send?: Sender) {
    const outcome = enqueueRequest(send);
    await vi.runAllTimersAsync();
    return outcome;
  }

  const runRequests = (count: number, send?: Sender) =>
    Promise.all([...range(count - 1).map(() => enqueueRequest(send)), runRequest(send)]);

  return {
    enqueueRequest,
    runRequest,
    runRequests,
    sendTimes,
    services,
    endCooldown: queue.endCooldown,
  };
}

describe('dispatch', () => {
  test('requests are spaced by the interval', async () => {
    const queue = createQueue({ intervalMs: 1200 });

    await queue.runRequests(3);

    expect(queue.sendTimes).toEqual([0, 1200, 2400]);
  });

  test('a fifth request waits for one of four in flight', async () => {
    const queue = createQueue({ intervalMs: 100 });

    await queue.runRequests(5, sendWithDelay(5000));

    expect(queue.sendTimes).toEqual([0, 100, 200, 300, 5000]);
  });

  test('requests go by priority, then by arrival', async () => {
    const queue = createQueue();
    const sentNames: string[] = [];
    const enqueueNamed = (name: string, priority: Priority) =>
      queue.enqueueRequest(
        async () => sentNames.push(name),
        () => priority,
      );

    enqueueNamed('row 1', PRIORITY.visible);
    enqueueNamed('row 2', PRIORITY.visible);
    enqueueNamed('chart', PRIORITY.interactive);
    await vi.runAllTimersAsync();

    expect(sentNames).toEqual(['chart', 'row 1', 'row 2']);
  });

  test('an unexpected exception becomes an invalid response', async () => {
    const outcome = await createQueue().runRequest(() => Promise.reject(new TypeError('bad row')));

    expect(outcome).toBe('invalid_response');
  });
});

describe('timeout', () => {
  test('starts when the request is sent, not when it is queued', async () => {
    const queue = createQueue({ intervalMs: 10_000 });

    expect(await queue.runRequests(2, sendWithDelay(7999))).toEqual(['success', 'success']);
  });

  test('aborts the request after 8 seconds', async () => {
    const send = vi.fn<Sender>(sendWithDelay(8001));

    await createQueue().runRequest(send);

    expect(send.mock.lastCall?.[0].aborted).toBe(true);
  });

  test('is waited for once by 100 requests', async () => {
    const queue = createQueue({ intervalMs: 100 });

    const outcomes = await queue.runRequests(100, sendWithoutResponse);

    expect(outcomes).toEqual(Array(100).fill('timeout'));
    expect(Date.now() - START_TIME).toBe(8300);
  });
});

describe('cooldown', () => {
  test.each([
    ['network', 19_999, 'network'],
    ['network', 20_000, 'success'],
    ['timeout', 89_999, 'timeout'],
    ['timeout', 90_000, 'success'],
    ['region_block', 1_799_999, 'region_block'],
    ['region_block', 1_800_000, 'success'],
    ['rate_limit', 59_999, 'rate_limit'],
    ['rate_limit', 60_000, 'success'],
  ] as const)('after %s and %i ms, a request ends in %s', async (kind, elapsedMs, expected) => {
    const queue = createQueue();
    await queue.runRequest(sendWithError(kind));

    vi.advanceTimersByTime(elapsedMs);

    expect(await queue.runRequest()).toBe(expected);
  });

  test.each([
    [4, 'server', 'success'],
    [5, 'server', 'server'],
    [5, 'invalid_response', 'invalid_response'],
    [20, 'unknown_symbol', 'success'],
  ] as const)('after %i %s errors, a request ends in %s', async (count, kind, expected) => {
    const queue = createQueue();

    await queue.runRequests(count, sendWithError(kind));

    expect(await queue.runRequest()).toBe(expected);
  });

  test('a success resets the count of server errors', async () => {
    const queue = createQueue();

    await queue.runRequests(4, sendWithError('server'));
    await queue.runRequest();
    await queue.runRequests(4, sendWithError('server'));

    expect(await queue.runRequest()).toBe('success');
  });

  test('ends with a manual retry', async () => {
    const queue = createQueue();
    await queue.runRequest(sendWithError('region_block'));

    queue.endCooldown();

    expect(await queue.runRequest()).toBe('success');
  });

  test('is not started by a request from before a manual retry', async () => {
    const queue = createQueue();
    queue.enqueueRequest(sendWithoutResponse);
    await vi.advanceTimersByTimeAsync(7000);

    queue.endCooldown();
    await vi.advanceTimersByTimeAsync(2000);

    expect(await queue.runRequest()).toBe('success');
  });

  test.each([
    ['the device has slept for a day', DAY_MS],
    ['the clock is set back by a day', -DAY_MS],
  ])('has ended when %s', async (_name, clockChangeMs) => {
    const queue = createQueue();
    await queue.runRequest(sendWithError('timeout'));

    vi.setSystemTime(START_TIME + clockChangeMs);

    expect(await queue.runRequest()).toBe('success');
  });
});

describe('the pause after a rate limit', () => {
  async function createPausedQueue(intervalMs = 0) {
    const queue = createQueue({ intervalMs });
    await queue.runRequest(sendWithError('rate_limit', 120_000));
    return queue;
  }

  test('outlasts a manual retry', async () => {
    const queue = await createPausedQueue();

    queue.endCooldown();

    expect(await queue.runRequest()).toBe('rate_limit');
  });

  test.each([DAY_MS, -DAY_MS])('outlasts a clock change of %i ms', async (clockChangeMs) => {
    const queue = await createPausedQueue();

    vi.setSystemTime(START_TIME + clockChangeMs);

    expect(await queue.runRequest()).toBe('rate_limit');
  });

  test('is not extended by setting the clock back', async () => {
    const queue = await createPausedQueue();

    vi.setSystemTime(START_TIME - DAY_MS);
    vi.advanceTimersByTime(120_000);

    expect(await queue.runRequest()).toBe('success');
  });

  test.each([
    [119_999, 'rate_limit'],
    [120_000, 'success'],
  ])('continues after a restart: at %i ms a request ends in %s', async (elapsedMs, expected) => {
    const { services } = await createPausedQueue();

    vi.advanceTimersByTime(elapsedMs);

    expect(await createQueue({ services }).runRequest()).toBe(expected);
  });

  test('outlasts a restart that follows an observed clock change', async () => {
    const { services, runRequest } = await createPausedQueue();

    vi.setSystemTime(START_TIME + DAY_MS);
    await runRequest();

    expect(await createQueue({ services }).runRequest()).toBe('rate_limit');
  });

  test.each([
    [120_000, [0, 120_000, 123_000]],
    [720_000, [0, 720_000, 721_000]],
  ])(
    'triples the spacing for 10 minutes: after %i ms, sends are at %j',
    async (elapsedMs, expectedTimes) => {
      const queue = await createPausedQueue(1000);
      vi.advanceTimersByTime(elapsedMs);

      await queue.runRequests(2);

      expect(queue.sendTimes).toEqual(expectedTimes);
    },
  );
});
