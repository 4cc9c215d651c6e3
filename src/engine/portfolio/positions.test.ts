import { describe, expect, test } from 'vitest';

import { buildPortfolioData } from '../../../test/fixtures/portfolio';
import { buildInstrument, buildInstruments, buildUserData } from '../../../test/fixtures/userData';
import { deletePosition, findPosition, savePosition, type PositionDraft } from './positions';

const SAVED_AT = 2000;
const DRAFT: PositionDraft = {
  instrument: { kind: 'crypto', base: 'BTC', quote: 'USDT', primarySource: 'binance' },
  quantity: 2,
  avgPrice: 40_000,
  broker: 'Ledger',
  note: 'Long term',
};
const EUR_DRAFT: PositionDraft = {
  ...DRAFT,
  instrument: { kind: 'crypto', base: 'BTC', quote: 'EUR', primarySource: 'kraken' },
};

describe('savePosition', () => {
  test('stores a new position in the quote currency of its instrument', () => {
    const data = buildUserData({ instruments: [buildInstrument('BTC/USDT')] });

    expect(savePosition(data, 'new', DRAFT, SAVED_AT).positions).toEqual([
      {
        id: 'new',
        instrumentId: 'BTC/USDT',
        quantity: 2,
        avgPrice: 40_000,
        broker: 'Ledger',
        currency: 'USDT',
        note: 'Long term',
        createdAt: 2000,
        updatedAt: 2000,
      },
    ]);
  });

  test('appends a second position in the same instrument', () => {
    const data = buildPortfolioData([{ instrumentId: 'BTC/USDT' }]);

    const { positions } = savePosition(data, 'new', DRAFT, SAVED_AT);

    expect(positions.map(({ id }) => id)).toEqual(['position-1', 'new']);
  });

  test('replaces an edited position at its index', () => {
    const data = buildPortfolioData([{ quantity: 1 }, { quantity: 7 }]);

    const { positions } = savePosition(data, 'position-1', DRAFT, SAVED_AT);

    expect(positions.map(({ quantity }) => quantity)).toEqual([2, 7]);
  });

  test('keeps the creation time of an edited position', () => {
    const data = buildPortfolioData([{ createdAt: 1000, updatedAt: 1000 }]);

    const { positions } = savePosition(data, 'position-1', DRAFT, SAVED_AT);

    expect(positions).toMatchObject([{ createdAt: 1000, updatedAt: 2000 }]);
  });

  test('adds the pair of another currency to the watched instruments', () => {
    const data = buildPortfolioData([{ instrumentId: 'BTC/USDT' }]);

    expect(savePosition(data, 'position-1', EUR_DRAFT, SAVED_AT)).toMatchObject({
      instruments: [{ id: 'BTC/USDT' }, { id: 'BTC/EUR', primarySource: 'kraken' }],
      positions: [{ instrumentId: 'BTC/EUR', currency: 'EUR' }],
    });
  });

  test('refuses a pair that a full list cannot take', () => {
    const data = buildUserData({ instruments: buildInstruments(100) });

    expect(() => savePosition(data, 'new', EUR_DRAFT, SAVED_AT)).toThrow(
      'You can watch up to 100 instruments.',
    );
  });
});

describe('deletePosition', () => {
  test('removes only the named position', () => {
    const data = buildPortfolioData([{ broker: 'Main' }, { broker: 'Ledger' }]);

    expect(deletePosition(data, 'position-1').positions).toMatchObject([{ broker: 'Ledger' }]);
  });

  test('keeps the instrument of the last position', () => {
    const data = buildPortfolioData([{ instrumentId: 'BTC/USDT' }]);

    expect(deletePosition(data, 'position-1').instruments).toMatchObject([{ id: 'BTC/USDT' }]);
  });
});

test('findPosition returns null for an unknown id', () => {
  expect(findPosition(buildPortfolioData([{ id: 'known' }]), 'unknown')).toBeNull();
});
