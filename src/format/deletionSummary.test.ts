import { expect, test } from 'vitest';

import { DECIMAL_POINT_LOCALE } from '../../test/fixtures/locales';
import {
  buildAlert,
  buildInstrument,
  buildPosition,
  buildSignal,
  buildUserData,
  type UserDataOverrides,
} from '../../test/fixtures/userData';
import { formatDeletionSummary } from './deletionSummary';

function formatBitcoinSummary(records: UserDataOverrides) {
  const instrument = buildInstrument('BTC/USDT');
  return formatDeletionSummary(instrument, buildUserData(records), DECIMAL_POINT_LOCALE);
}

test('the summary counts positions, price alerts and signals', () => {
  const summary = formatBitcoinSummary({
    positions: [buildPosition()],
    alerts: [buildAlert()],
    signals: [buildSignal(), buildSignal()],
  });

  expect(summary).toBe(
    'This also deletes 1 position (0.5 BTC at Main), 1 price alert and 2 signals.',
  );
});

test('a kind of record that the instrument lacks is not mentioned', () => {
  expect(formatBitcoinSummary({ alerts: [buildAlert()] })).toBe('This also deletes 1 price alert.');
});

test('the records of other instruments are not counted', () => {
  const summary = formatBitcoinSummary({
    positions: [buildPosition({ instrumentId: 'BTC/EUR' })],
    alerts: [buildAlert({ instrumentId: 'BTC/EUR' })],
    signals: [buildSignal({ instrumentId: 'BTC/EUR' })],
  });

  expect(summary).toBe('It has no positions, price alerts or signals.');
});

test('a position without a broker shows only its quantity', () => {
  const positions = [buildPosition(), buildPosition({ quantity: 1200, broker: '' })];

  expect(formatBitcoinSummary({ positions })).toBe(
    'This also deletes 2 positions (0.5 BTC at Main and 1,200 BTC).',
  );
});

test('three positions are itemised', () => {
  const positions = [1, 2, 3].map((quantity) => buildPosition({ quantity, broker: '' }));

  expect(formatBitcoinSummary({ positions })).toBe(
    'This also deletes 3 positions (1 BTC, 2 BTC and 3 BTC).',
  );
});

test('more than three positions are counted but not itemised', () => {
  const positions = Array.from({ length: 4 }, () => buildPosition());

  expect(formatBitcoinSummary({ positions })).toBe('This also deletes 4 positions.');
});

test('hidden amounts stay hidden', () => {
  const records = { positions: [buildPosition()], settings: { hideAmounts: true } };

  expect(formatBitcoinSummary(records)).toBe('This also deletes 1 position.');
});
