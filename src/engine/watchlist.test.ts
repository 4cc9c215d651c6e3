import { describe, expect, test } from 'vitest';

import {
  buildAlert,
  buildInstrument,
  buildInstruments,
  buildPosition,
  buildSignal,
  buildUserData,
} from '../../test/fixtures/userData';
import { createStockDraft } from './instrument';
import {
  addInstrument,
  deleteInstrument,
  moveInstrument,
  setFavourite,
  setPrimarySource,
} from './watchlist';

const solDraft = { kind: 'crypto', base: 'SOL', quote: 'USDT', primarySource: 'okx' } as const;
const data = buildUserData({
  instruments: ['BTC/USDT', 'ETH/USDT', 'AAPL'].map((id) => buildInstrument(id)),
});
const getField = ({ instruments }, field) => instruments.map((instrument) => instrument[field]);

describe('addInstrument', () => {
  test('a pair is appended after the last sortIndex', () => {
    expect(addInstrument(data, solDraft, 500).instruments.at(-1)).toEqual({
      ...solDraft,
      id: 'SOL/USDT',
      displaySymbol: 'SOL/USDT',
      isFavourite: false,
      sortIndex: 3,
      createdAt: 500,
    });
  });

  test('a stock is named by its ticker and quoted in USD', () => {
    expect(addInstrument(buildUserData(), createStockDraft('MSFT'), 0).instruments).toMatchObject([
      { id: 'MSFT', kind: 'stock', quote: 'USD', primarySource: 'stock_provider', sortIndex: 0 },
    ]);
  });

  test('a pair that is already watched is refused, whatever its source', () => {
    expect(() => addInstrument(data, { ...solDraft, base: 'ETH' }, 0)).toThrow(
      'ETH/USDT is already in your list.',
    );
  });

  test('the 100th instrument is accepted', () => {
    const almostFullData = buildUserData({ instruments: buildInstruments(99) });

    expect(addInstrument(almostFullData, solDraft, 0).instruments).toHaveLength(100);
  });

  test('the 101st instrument is refused', () => {
    const fullData = buildUserData({ instruments: buildInstruments(100) });

    expect(() => addInstrument(fullData, solDraft, 0)).toThrow('up to 100 instruments');
  });
});

test('deleting an instrument removes its records and keeps those of the others', () => {
  const buildDataFor = (ids) =>
    buildUserData({
      instruments: ids.map((id) => buildInstrument(id, { isFavourite: true })),
      alerts: ids.map((id) => buildAlert({ id, instrumentId: id })),
      signals: ids.map((id) => buildSignal({ id, instrumentId: id })),
      positions: ids.map((id) => buildPosition({ id, instrumentId: id })),
    });

  const result = deleteInstrument(buildDataFor(['BTC/USDT', 'ETH/USDT']), 'ETH/USDT');

  expect(result).toEqual(buildDataFor(['BTC/USDT']));
});

describe('setFavourite', () => {
  test('it stars only the named instrument', () => {
    expect(getField(setFavourite(data, 'ETH/USDT', true, 0), 'isFavourite')).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('signals are scanned from the time of starring', () => {
    expect(setFavourite(data, 'ETH/USDT', true, 700).signalCursors).toEqual([
      { instrumentId: 'ETH/USDT', timeframe: '4h', scannedThrough: 700 },
      { instrumentId: 'ETH/USDT', timeframe: '1d', scannedThrough: 700 },
    ]);
  });
});

describe('setPrimarySource', () => {
  test('it changes only the named pair', () => {
    expect(getField(setPrimarySource(data, 'ETH/USDT', 'kraken'), 'primarySource')).toEqual([
      'binance',
      'kraken',
      'stock_provider',
    ]);
  });

  test('a stock cannot be given an exchange', () => {
    expect(setPrimarySource(data, 'AAPL', 'kraken')).toEqual(data);
  });
});

describe('moveInstrument', () => {
  test.each([
    ['BTC/USDT', 1, ['ETH/USDT', 'BTC/USDT', 'AAPL']],
    ['BTC/USDT', 9, ['ETH/USDT', 'AAPL', 'BTC/USDT']],
    ['AAPL', -1, ['AAPL', 'BTC/USDT', 'ETH/USDT']],
  ])('moving %s to index %d gives %j', (instrumentId, targetIndex, expected) => {
    expect(getField(moveInstrument(data, instrumentId, targetIndex), 'id')).toEqual(expected);
  });

  test('sortIndex follows the new order', () => {
    expect(getField(moveInstrument(data, 'AAPL', 0), 'sortIndex')).toEqual([0, 1, 2]);
  });

  test('moving a deleted instrument changes nothing', () => {
    expect(moveInstrument(data, 'SOL/USDT', 0)).toBe(data);
  });
});
