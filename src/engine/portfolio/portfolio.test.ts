import { describe, expect, test } from 'vitest';

import { buildPortfolioData, createQuoteLookup } from '../../../test/fixtures/portfolio';
import { buildPortfolio } from './portfolio';

const getQuote = createQuoteLookup({
  'BTC/USDT': 60_000,
  'SOL/USDT': 200,
  'BTC/EUR': 50_000,
  'ETH/BTC': 0.05,
  AAPL: 250,
});

describe('totals', () => {
  test('1,000 USD, 1,000 EUR and 0.1 BTC are three totals', () => {
    const data = buildPortfolioData([
      { instrumentId: 'AAPL', quantity: 4 },
      { instrumentId: 'BTC/EUR', quantity: 0.02 },
      { instrumentId: 'ETH/BTC', quantity: 2 },
    ]);

    const { totals } = buildPortfolio(data, 'all', getQuote);

    expect(totals).toMatchObject([
      { currency: 'USD', valuation: { value: 1000 } },
      { currency: 'EUR', valuation: { value: 1000 } },
      { currency: 'BTC', valuation: { value: 0.1 } },
    ]);
  });

  test('positions in one currency are summed', () => {
    const data = buildPortfolioData([
      { instrumentId: 'BTC/USDT', quantity: 0.5, avgPrice: 50_000 },
      { instrumentId: 'SOL/USDT', quantity: 10, avgPrice: 300 },
    ]);

    const { totals } = buildPortfolio(data, 'all', getQuote);

    expect(totals).toMatchObject([{ valuation: { value: 32_000, pnl: 4000 }, excludedCount: 0 }]);
  });

  test('a position without a price is counted as excluded, not as a loss', () => {
    const data = buildPortfolioData([{ instrumentId: 'BTC/USDT' }, { instrumentId: 'NEW/USDT' }]);

    const { totals } = buildPortfolio(data, 'all', getQuote);

    expect(totals).toMatchObject([{ valuation: { cost: 25_000, pnl: 5000 }, excludedCount: 1 }]);
  });

  test('a currency without any price has no valuation', () => {
    const data = buildPortfolioData([{ instrumentId: 'NEW/USDT' }]);

    expect(buildPortfolio(data, 'all', getQuote).totals).toMatchObject([{ valuation: null }]);
  });
});

describe('rows and holdings', () => {
  const data = buildPortfolioData([
    { instrumentId: 'NEW/USDT' },
    { instrumentId: 'SOL/USDT', quantity: 10 },
    { instrumentId: 'BTC/USDT', quantity: 0.5 },
    { instrumentId: 'SOL/USDT', quantity: 5 },
  ]);

  test('rows keep the order of recording, whatever their values', () => {
    const [total] = buildPortfolio(data, 'all', getQuote).totals;

    expect(total?.rows).toMatchObject([
      { position: { id: 'position-1' }, valuation: null },
      { position: { id: 'position-2' }, valuation: { value: 2000 } },
      { position: { id: 'position-3' }, valuation: { value: 30_000 } },
      { position: { id: 'position-4' }, valuation: { value: 1000 } },
    ]);
  });

  test('holdings combine the positions of each instrument, largest first', () => {
    const [total] = buildPortfolio(data, 'all', getQuote).totals;

    expect(total?.holdings).toMatchObject([
      { instrument: { id: 'BTC/USDT' }, quote: { price: 60_000 }, valuation: { value: 30_000 } },
      { instrument: { id: 'SOL/USDT' }, quote: { price: 200 }, valuation: { value: 3000 } },
      { instrument: { id: 'NEW/USDT' }, quote: null, valuation: null },
    ]);
  });
});

describe('oldestPriceTime', () => {
  const data = buildPortfolioData([{ instrumentId: 'BTC/USDT' }, { instrumentId: 'AAPL' }]);
  const getTimedQuote = createQuoteLookup(
    { 'BTC/USDT': 60_000, AAPL: 250 },
    { 'BTC/USDT': 2000, AAPL: 1000 },
  );

  test('is the earliest fetch time across all currencies', () => {
    expect(buildPortfolio(data, 'all', getTimedQuote).oldestPriceTime).toBe(1000);
  });

  test('ignores the prices that the filter leaves out', () => {
    expect(buildPortfolio(data, 'crypto', getTimedQuote).oldestPriceTime).toBe(2000);
  });

  test('is null without any price', () => {
    expect(buildPortfolio(data, 'all', () => null).oldestPriceTime).toBeNull();
  });
});
