import { expect, test } from 'vitest';

import {
  buildAlert,
  buildInstrument,
  buildInstruments,
  buildPosition,
  buildSignal,
  buildUserData,
} from '../../test/fixtures/userData';
import { EMPTY_USER_DATA } from '../engine/userData';
import { findIntegrityProblem } from './integrity';

const validData = buildUserData({
  instruments: [buildInstrument('BTC/USDT', { isFavourite: true })],
  alerts: [buildAlert()],
  signals: [buildSignal()],
  positions: [buildPosition()],
});

test('consistent data has no problem', () => {
  expect(findIntegrityProblem(validData)).toBeNull();
});

test('100 instruments are within the limit', () => {
  expect(findIntegrityProblem(buildUserData({ instruments: buildInstruments(100) }))).toBeNull();
});

test.each([
  ['instruments', 'BTC/USDT'],
  ['alerts', 'alert-1'],
  ['signals', 'signal-1'],
  ['positions', 'position-1'],
] as const)('a repeated id in %s is reported', (collection, id) => {
  const records = validData[collection];
  const data = { ...validData, [collection]: [...records, ...records] };

  expect(findIntegrityProblem(data)).toEqual({ kind: 'duplicate_id', collection, id });
});

test.each(['positions', 'alerts', 'signals', 'signalCursors'] as const)(
  'a missing instrument in %s is reported',
  (collection) => {
    const data = { ...EMPTY_USER_DATA, [collection]: validData[collection] };

    expect(findIntegrityProblem(data)).toEqual({
      kind: 'missing_instrument',
      collection,
      instrumentId: 'BTC/USDT',
    });
  },
);

test('a position in another currency than its instrument’s quote is reported', () => {
  const data = { ...validData, positions: [buildPosition({ currency: 'EUR' })] };

  expect(findIntegrityProblem(data)).toEqual({
    kind: 'currency_mismatch',
    instrumentId: 'BTC/USDT',
    currency: 'EUR',
  });
});
