import { beforeAll, describe, expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/engine/timeframe';
import { runSimulation } from './runSimulation';

// `npm test` simulates 1 hour, and `npm run test:stress` 24.
const hourCount = Number(process.env.STRESS_HOURS ?? 1);
const seed = Number(process.env.STRESS_SEED ?? 1);

const SIMULATION_TIMEOUT_MS = 20 * MINUTE_MS;
const MAX_HEAP_GROWTH_BYTES = 3_000_000;

describe(`${hourCount} h of faults with 100 instruments, seed ${seed}`, () => {
  let report: Awaited<ReturnType<typeof runSimulation>>;

  beforeAll(async () => {
    report = await runSimulation(seed, hourCount * HOUR_MS);
  }, SIMULATION_TIMEOUT_MS);

  test('rate limits, notifications and restarts each occur repeatedly', async ({ annotate }) => {
    await annotate(JSON.stringify(report.counts));

    expect(Math.min(...Object.values(report.counts))).toBeGreaterThan(1);
  });

  test('only simulated failures are logged', () => {
    expect(report.unexpectedErrors).toEqual([]);
  });

  test('no saved record is lost or changed', () => {
    expect(report.lostRecordIds).toEqual([]);
  });

  test('no notification is sent twice', () => {
    expect(report.notificationIds).toEqual([...new Set(report.notificationIds)]);
  });

  test('no request exceeds a rate limit', () => {
    expect(report.rateLimitViolations).toEqual([]);
  });

  test('the heap does not grow in the second half', async ({ annotate }) => {
    const growthBytes = report.end.heapBytes - report.midpoint.heapBytes;
    await annotate(JSON.stringify({ growthBytes }));

    expect(growthBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
  });

  describe.each(['midpoint', 'end'] as const)('after the recovery at the %s', (checkpoint) => {
    test('every price and series has loaded', () => {
      expect(report[checkpoint]).toMatchObject({ livePriceCount: 100, loadedSeriesCount: 400 });
    });

    test('every crossed alert has triggered', () => {
      expect(report[checkpoint].missedAlerts).toEqual([]);
    });

    test('no alert stays armed in the future by a wrong device clock', () => {
      expect(report[checkpoint].futureAlerts).toEqual([]);
    });

    test('no timer remains in the background', () => {
      expect(report[checkpoint].timerCount).toBe(0);
    });
  });
});
