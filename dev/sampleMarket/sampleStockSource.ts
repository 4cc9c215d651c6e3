import type { Candle } from '../../src/engine/candle';
import { STOCK_SOURCE_ID } from '../../src/engine/instrument';
import { calculateChangePct } from '../../src/engine/numbers';
import { MAX_CANDLE_COUNT } from '../../src/engine/series';
import type { Timeframe } from '../../src/engine/timeframe';
import { MarketError } from '../../src/market/MarketError';
import type { StockSource } from '../../src/market/sources';
import { findStockAsset } from './listings';
import { applyPriceMoves } from './priceMoves';
import { simulateRequest } from './simulatedNetwork';
import { getStockCandles } from './stockCandles';

export const TEST_STOCK_API_KEY = 'tenki-sample-key-7f3a';

/** These have no 5M candles, like symbols on a limited data plan. */
const HOURLY_ONLY_SYMBOLS = ['SPY', 'QQQ', 'VOO'];

async function requestCandles(
  symbol: string,
  timeframe: Timeframe,
  candleCount: number,
  apiKey: string,
): Promise<Candle[]> {
  await simulateRequest(STOCK_SOURCE_ID);
  if (apiKey !== TEST_STOCK_API_KEY)
    throw new MarketError('invalid_key', STOCK_SOURCE_ID, 'apiKey is not the test key');
  const asset = findStockAsset(symbol);
  if (!asset) throw new MarketError('unknown_symbol', STOCK_SOURCE_ID, `no sample for ${symbol}`);
  if (timeframe === '5m' && HOURLY_ONLY_SYMBOLS.includes(symbol)) return [];
  return applyPriceMoves(
    getStockCandles(asset, timeframe, Date.now(), candleCount),
    symbol,
    asset.tickSize,
  );
}

export const sampleStockSource: StockSource = {
  requestIntervalMs: 10,
  fetchQuote: async (symbol, { apiKey }) => {
    const [previousDay, latestDay] = await requestCandles(symbol, '1d', 2, apiKey);
    const price = latestDay!.close;
    return {
      price,
      changePct: calculateChangePct(previousDay!.close, price),
      serverTime: Date.now(),
    };
  },
  fetchCandles: async (symbol, timeframe, { apiKey }) => ({
    candles: await requestCandles(symbol, timeframe, MAX_CANDLE_COUNT, apiKey),
    serverTime: Date.now(),
  }),
};
