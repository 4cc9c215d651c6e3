import type { Candle } from '../../src/engine/candle';
import type { ExchangeId, MarketSymbol } from '../../src/engine/instrument';
import type { Timeframe } from '../../src/engine/timeframe';
import { createExchangeSources } from '../../src/market/exchanges/createExchangeSources';
import { START_TIME } from '../fixtures/time';
import { EXCHANGE_FORMATS } from './exchangeFormats';
import { startLoopbackServer, type Reply } from './loopbackServer';

/** The last closed hourly candle at `START_TIME`. */
export const CLOSED_CANDLE: Candle = {
  openTime: Date.UTC(2027, 0, 9, 8),
  open: 110,
  high: 122,
  low: 105,
  close: 120,
  volume: 7.5,
};

export const FORMING_CANDLE: Candle = {
  openTime: Date.UTC(2027, 0, 9, 9),
  open: 120,
  high: 130,
  low: 118,
  close: 125,
  volume: 3,
};

/** Returns the row and body builders of `exchangeId`, for USDT pairs named by their base asset. */
export function getBodyBuilders(exchangeId: ExchangeId) {
  const format = EXCHANGE_FORMATS[exchangeId];
  return {
    ...format,
    buildSymbolRow: (base: string, isTrading = true) =>
      format.buildSymbolRow(format.getSymbolId(base), base, isTrading),
    buildTickerRow: (base: string, price = '125') =>
      format.buildTickerRow(format.getSymbolId(base), price),
  };
}

/** Connects the real adapter of `exchangeId` to a loopback server that answers with `reply`. */
export async function startExchange(exchangeId: ExchangeId, reply: Reply | ((url: URL) => Reply)) {
  const getReply = typeof reply === 'function' ? reply : () => reply;
  const { httpClient, requests } = await startLoopbackServer(getReply);
  const source = createExchangeSources(httpClient)[exchangeId];
  const { signal } = new AbortController();
  const buildSymbol = (base: string): MarketSymbol => ({
    id: EXCHANGE_FORMATS[exchangeId].getSymbolId(base),
    base,
    quote: 'USDT',
    tickSize: null,
  });

  return {
    fetchSymbols: () => source.fetchSymbols({ signal }),
    fetchTickers: (...bases: string[]) => source.fetchTickers(bases.map(buildSymbol), { signal }),
    fetchCandles: (timeframe: Timeframe = '1h', candleCount = 300, base = 'ETH') =>
      source.fetchCandles(buildSymbol(base), timeframe, {
        signal,
        candleCount,
        serverTime: START_TIME,
      }),
    getLastUrl: () => requests.at(-1)!.url,
  };
}
