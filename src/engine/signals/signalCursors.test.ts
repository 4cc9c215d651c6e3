import { expect, test } from 'vitest';

import { buildInstrument } from '../../../test/fixtures/userData';
import type { Timeframe } from '../timeframe';
import { EMPTY_USER_DATA, type SignalCursor } from '../userData';
import { syncSignalCursors } from './signalCursors';

const EXISTING_CURSOR: SignalCursor = {
  instrumentId: 'BTC/USDT',
  timeframe: '4h',
  scannedThrough: 100,
};

/** Synchronises data that holds `EXISTING_CURSOR` at server time 900. */
function syncCursors(favouriteIds: string[], signalTimeframes: Timeframe[]) {
  const data = {
    ...EMPTY_USER_DATA,
    instruments: favouriteIds.map((id) => buildInstrument(id, { isFavourite: true })),
    signalCursors: [EXISTING_CURSOR],
    settings: { ...EMPTY_USER_DATA.settings, signalTimeframes },
  };
  return syncSignalCursors(data, 900).signalCursors;
}

test('a new favourite is scanned from now, and an existing one from its cursor', () => {
  expect(syncCursors(['BTC/USDT', 'ETH/USDT'], ['4h'])).toEqual([
    EXISTING_CURSOR,
    { instrumentId: 'ETH/USDT', timeframe: '4h', scannedThrough: 900 },
  ]);
});

test('an enabled timeframe is scanned from now', () => {
  expect(syncCursors(['BTC/USDT'], ['4h', '1d'])).toEqual([
    EXISTING_CURSOR,
    { instrumentId: 'BTC/USDT', timeframe: '1d', scannedThrough: 900 },
  ]);
});

test('a disabled timeframe loses its cursor', () => {
  expect(syncCursors(['BTC/USDT'], [])).toEqual([]);
});
