import { expect, test } from 'vitest';

import { EMPTY_USER_DATA } from './userData';

test('a fresh install has no records', () => {
  expect(EMPTY_USER_DATA).toMatchObject({
    instruments: [],
    alerts: [],
    signals: [],
    signalCursors: [],
    positions: [],
  });
});

test('a fresh install uses Binance with fallback', () => {
  expect(EMPTY_USER_DATA.settings).toMatchObject({
    defaultSource: 'binance',
    fallbackEnabled: true,
  });
});

test('a fresh install checks 4H and 1D signals, in the background too', () => {
  expect(EMPTY_USER_DATA.settings).toMatchObject({
    signalTimeframes: ['4h', '1d'],
    backgroundChecks: true,
  });
});
