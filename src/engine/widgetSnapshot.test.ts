import { expect, test } from 'vitest';

import { buildPortfolioData, createQuoteLookup } from '../../test/fixtures/portfolio';
import { START_TIME } from '../../test/fixtures/time';
import { buildWidgetSnapshot } from './widgetSnapshot';

const PRICES = { 'BTC/USDT': 65_000, 'ETH/USDT': 3400, 'SOL/USDT': 180, AAPL: 240, SPY: 590 };
const getQuote = createQuoteLookup(PRICES);

test('a position gives a total and a row', () => {
  const data = buildPortfolioData([{ instrumentId: 'BTC/USDT', quantity: 0.5, avgPrice: 50_000 }]);

  expect(buildWidgetSnapshot(data, getQuote, true)).toEqual({
    filter: 'all',
    showAmounts: true,
    totals: [
      {
        currency: 'USDT',
        totalValue: 32_500,
        totalPnl: 7500,
        pnlPct: 30,
        dayChangePct: 25,
        excludedCount: 0,
      },
    ],
    topRows: [
      { symbol: 'BTC', kind: 'crypto', currency: 'USDT', price: 65_000, pnl: 7500, pnlPct: 30 },
    ],
    updatedAt: START_TIME,
  });
});

test('a position without a price has null figures, never zeros', () => {
  const data = buildPortfolioData([{ instrumentId: 'NEW/USDT' }]);

  expect(buildWidgetSnapshot(data, getQuote, true)).toMatchObject({
    totals: [
      { totalValue: null, totalPnl: null, pnlPct: null, dayChangePct: null, excludedCount: 1 },
    ],
    topRows: [{ symbol: 'NEW', price: null, pnl: null, pnlPct: null }],
    updatedAt: null,
  });
});

test('positions in one instrument share a row', () => {
  const data = buildPortfolioData([
    { quantity: 1, avgPrice: 60_000 },
    { quantity: 1, avgPrice: 40_000 },
  ]);

  const { topRows } = buildWidgetSnapshot(data, getQuote, true);

  expect(topRows).toMatchObject([{ symbol: 'BTC', pnl: 30_000, pnlPct: 30 }]);
});

test('the four rows are the largest holdings of the first currency, then of the next', () => {
  const instrumentIds = ['AAPL', 'SPY', 'SOL/USDT', 'BTC/USDT', 'ETH/USDT'];
  const data = buildPortfolioData(instrumentIds.map((instrumentId) => ({ instrumentId })));

  const { topRows } = buildWidgetSnapshot(data, getQuote, true);

  expect(topRows.map(({ symbol }) => symbol)).toEqual(['BTC', 'ETH', 'SOL', 'SPY']);
});

test('the stocks filter leaves a crypto portfolio empty', () => {
  const data = buildPortfolioData([{ instrumentId: 'BTC/USDT' }], { widgetFilter: 'stocks' });

  const snapshot = buildWidgetSnapshot(data, getQuote, true);

  expect(snapshot).toMatchObject({ filter: 'stocks', totals: [], topRows: [], updatedAt: null });
});

test('the snapshot carries the time of its oldest price', () => {
  const data = buildPortfolioData([{ instrumentId: 'BTC/USDT' }, { instrumentId: 'AAPL' }]);

  const snapshot = buildWidgetSnapshot(data, createQuoteLookup(PRICES, { AAPL: 1000 }), true);

  expect(snapshot.updatedAt).toBe(1000);
});

test.each([
  { widgetShowAmounts: null, platformDefault: true, expected: true },
  { widgetShowAmounts: null, platformDefault: false, expected: false },
  { widgetShowAmounts: false, platformDefault: true, expected: false },
  { widgetShowAmounts: true, platformDefault: false, expected: true },
])(
  'showAmounts is $expected for the setting $widgetShowAmounts and the default $platformDefault',
  ({ widgetShowAmounts, platformDefault, expected }) => {
    const data = buildPortfolioData([], { widgetShowAmounts });

    expect(buildWidgetSnapshot(data, getQuote, platformDefault).showAmounts).toBe(expected);
  },
);
