import type { Candle } from '../../src/engine/candle';
import type { ExchangeId, MarketSymbol } from '../../src/engine/instrument';
import { calculateChangePct } from '../../src/engine/numbers';
import { DAY_MS, type Timeframe } from '../../src/engine/timeframe';
import type { MarketSource, Ticker } from '../../src/market/sources';
import { getCryptoCandles } from './cryptoCandles';
import { getCryptoAsset, listSymbols, NEW_LISTING_BASE } from './listings';
import { applyPriceMoves } from './priceMoves';
import { simulateRequest } from './simulatedNetwork';

function getCandles(
  symbol: MarketSymbol,
  timeframe: Timeframe,
  time: number,
  count: number,
): Candle[] {
  const asset = getCryptoAsset(symbol);
  const listingTime =
    symbol.base === NEW_LISTING_BASE ? (Math.floor(time / DAY_MS) - 2) * DAY_MS : 0;
  const candles = getCryptoCandles(asset, timeframe, time, count).filter(
    ({ openTime }) => openTime >= listingTime,
  );
  return applyPriceMoves(candles, symbol.id, asset.tickSize);
}

function getTicker(symbol: MarketSymbol): Ticker {
  const getPriceAt = (time: number): number => getCandles(symbol, '5m', time, 1)[0]!.close;
  const price = getPriceAt(Date.now());
  return {
    symbolId: symbol.id,
    price,
    changePct: calculateChangePct(getPriceAt(Date.now() - DAY_MS), price),
  };
}

export function createSampleExchange(exchangeId: ExchangeId): MarketSource {
  return {
    requestIntervalMs: 10,
    tickerBatchSize: 100,
    fetchSymbols: async () => {
      await simulateRequest(exchangeId);
      return listSymbols(exchangeId);
    },
    fetchTickers: async (symbols) => {
      await simulateRequest(exchangeId);
      return { tickers: symbols.map(getTicker), serverTime: Date.now() };
    },
    fetchCandles: async (symbol, timeframe, { candleCount }) => {
      await simulateRequest(exchangeId);
      const serverTime = Date.now();
      return { candles: getCandles(symbol, timeframe, serverTime, candleCount), serverTime };
    },
  };
}
