import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import { buildSignal } from '../../../test/fixtures/userData';
import { appendSignals, trimSignalLog } from './signalLog';

describe('trimSignalLog', () => {
  test('keeps the newest 200 events', () => {
    const signals = range(1, 202).map((candleTime) => buildSignal({ candleTime }));

    expect(trimSignalLog(signals).map(({ candleTime }) => candleTime)).toEqual(range(201, 1, -1));
  });

  test('keeps every event that awaits its notification', () => {
    const signals = range(250).map((candleTime) => buildSignal({ candleTime, notified: false }));

    expect(trimSignalLog(signals)).toHaveLength(250);
  });
});

describe('appendSignals', () => {
  const dailySignal = buildSignal({ id: 'daily', timeframe: '1d', notified: false });

  test('ignores an event that is already logged', () => {
    const log = [buildSignal()];

    expect(appendSignals(log, [buildSignal({ notified: false })])).toBe(log);
  });

  test('an event whose key was notified on another timeframe counts as notified', () => {
    expect(appendSignals([buildSignal()], [dailySignal])[1]).toMatchObject({
      id: 'daily',
      notified: true,
    });
  });

  test('an event whose key is still pending stays pending', () => {
    expect(appendSignals([buildSignal({ notified: false })], [dailySignal])[1]).toBe(dailySignal);
  });
});
