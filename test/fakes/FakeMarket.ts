import { range } from 'd3-array';

import type { Candle } from '../../src/engine/candle';
import {
  EXCHANGE_IDS,
  SOURCE_IDS,
  STOCK_SOURCE_ID,
  type ExchangeId,
  type SourceId,
} from '../../src/engine/instrument';
import { MAX_CANDLE_COUNT } from '../../src/engine/series';
import { TIMEFRAME_INTERVAL_MS, type Timeframe } from '../../src/engine/timeframe';
import { MarketError, type MarketErrorKind } from '../../src/market/MarketError';
import type { MarketSource, StockSource } from '../../src/market/sources';
import { START_TIME } from '../fixtures/time';
import { buildInstrument } from '../fixtures/userData';

export const VALID_STOCK_API_KEY = 'valid-stock-key-1234';

interface Listing {
  /** The price of the generated candles. */
  initialPrice: number;
  prices: Map<SourceId, number>;
  changePct: number | null;
  candles: Partial<Record<Timeframe, readonly Candle[]>>;
}

interface RecordedRequest {
  source: SourceId;
  /** `symbols`, `tickers` or, for example, `candles BTC/USDT 1h`. */
  route: string;
  time: number;
}

/** A rising wave that ends at `price` at `START_TIME`, and is flat from then on. */
function generateCandle(price: number, openTime: number, intervalMs: number): Candle {
  const getPriceAt = (time: number) => {
    const barsBeforeStart = Math.max(0, Math.floor((START_TIME - time) / intervalMs));
    return price * (1 - barsBeforeStart * 0.001 - Math.sin(barsBeforeStart / 6) * 0.015);
  };
  const open = getPriceAt(openTime);
  const close = getPriceAt(openTime + intervalMs);
  return {
    openTime,
    open,
    high: Math.max(open, close),
    low: Math.min(open, close),
    close,
    volume: 100,
  };
}

/** The five exchanges and the stock service. Each can return fixtures, delay, or refuse. */
export class FakeMarket {
  readonly requests: RecordedRequest[] = [];
  /** Server time minus device time. */
  clockOffsetMs = 0;
  private readonly listings = new Map<string, Listing>();
  private readonly failures = new Map<SourceId, MarketErrorKind>();
  private readonly delaysMs = new Map<SourceId, number>();

  readonly exchanges: Record<ExchangeId, MarketSource> = {
    binance: this.createExchange('binance'),
    okx: this.createExchange('okx'),
    bybit: this.createExchange('bybit'),
    coinbase: this.createExchange('coinbase'),
    kraken: this.createExchange('kraken'),
  };

  readonly stockSource: StockSource = {
    requestIntervalMs: 0,
    fetchQuote: async (symbol, { apiKey }) => {
      const serverTime = await this.receiveStockRequest(`quote ${symbol}`, apiKey);
      return { ...this.getTicker(STOCK_SOURCE_ID, symbol), serverTime };
    },
    fetchCandles: async (symbol, timeframe, { apiKey }) => {
      const serverTime = await this.receiveStockRequest(`candles ${symbol} ${timeframe}`, apiKey);
      return {
        candles: this.getCandles(STOCK_SOURCE_ID, symbol, timeframe, MAX_CANDLE_COUNT),
        serverTime,
      };
    },
  };

  isListed(instrumentId: string, source?: SourceId) {
    const listing = this.listings.get(instrumentId);
    return listing !== undefined && (source === undefined || listing.prices.has(source));
  }

  /** Sets the ticker price, not the candles, and lists the instrument on `sources` (default: all). */
  setPrice(instrumentId: string, price: number, sources?: readonly SourceId[]) {
    const listing = this.listings.get(instrumentId) ?? {
      initialPrice: price,
      prices: new Map(),
      changePct: 2.5,
      candles: {},
    };
    const defaultSources = instrumentId.includes('/') ? EXCHANGE_IDS : [STOCK_SOURCE_ID];
    for (const source of sources ?? defaultSources) listing.prices.set(source as SourceId, price);
    this.listings.set(instrumentId, listing);
  }

  setChangePct(instrumentId: string, changePct: number | null) {
    this.listings.get(instrumentId)!.changePct = changePct;
  }

  /** Replaces the generated candles. Each is served from its open time on. */
  setCandles(instrumentId: string, timeframe: Timeframe, candles: readonly Candle[]) {
    this.listings.get(instrumentId)!.candles[timeframe] = candles;
  }

  delistInstrument(instrumentId: string, source: SourceId) {
    this.listings.get(instrumentId)!.prices.delete(source);
  }

  failSource(source: SourceId, kind: MarketErrorKind) {
    this.failures.set(source, kind);
  }

  delaySource(source: SourceId, delayMs: number) {
    this.delaysMs.set(source, delayMs);
  }

  disconnectNetwork() {
    for (const source of SOURCE_IDS) this.failSource(source, 'network');
  }

  restoreSources() {
    this.failures.clear();
    this.delaysMs.clear();
  }

  private getServerTime() {
    return Date.now() + this.clockOffsetMs;
  }

  /** Resolves to the server time of the response. */
  private async receiveRequest(source: SourceId, route: string) {
    this.requests.push({ source, route, time: this.getServerTime() });
    const delayMs = this.delaysMs.get(source);
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    const failureKind = this.failures.get(source);
    if (failureKind) throw new MarketError(failureKind, source, `simulated failure of ${route}`);
    return this.getServerTime();
  }

  private async receiveStockRequest(route: string, apiKey: string) {
    const serverTime = await this.receiveRequest(STOCK_SOURCE_ID, route);
    if (apiKey === VALID_STOCK_API_KEY) return serverTime;
    throw new MarketError('invalid_key', STOCK_SOURCE_ID, 'HTTP 401');
  }

  private getListing(source: SourceId, instrumentId: string) {
    if (this.isListed(instrumentId, source)) return this.listings.get(instrumentId)!;
    throw new MarketError('unknown_symbol', source, `${instrumentId} is not listed`);
  }

  private getTicker(source: SourceId, symbolId: string) {
    const { prices, changePct } = this.getListing(source, symbolId);
    return { symbolId, price: prices.get(source)!, changePct };
  }

  private getCandles(source: SourceId, instrumentId: string, timeframe: Timeframe, count: number) {
    const { candles, initialPrice } = this.getListing(source, instrumentId);
    const serverTime = this.getServerTime();
    const fixture = candles[timeframe]?.filter(({ openTime }) => openTime <= serverTime);
    if (fixture) return fixture.slice(-count);
    const intervalMs = TIMEFRAME_INTERVAL_MS[timeframe];
    const endIndex = Math.floor(serverTime / intervalMs) + 1;
    return range(endIndex - count, endIndex).map((index) =>
      generateCandle(initialPrice, index * intervalMs, intervalMs),
    );
  }

  private createExchange(source: ExchangeId): MarketSource {
    return {
      requestIntervalMs: 0,
      tickerBatchSize: 20,
      fetchSymbols: async () => {
        await this.receiveRequest(source, 'symbols');
        const ids = [...this.listings.keys()].filter((id) => this.isListed(id, source));
        return ids
          .map((id) => buildInstrument(id))
          .map(({ id, base, quote }) => ({ id, base, quote, tickSize: null }));
      },
      fetchTickers: async (symbols) => {
        const serverTime = await this.receiveRequest(source, 'tickers');
        const listedSymbols = symbols.filter(({ id }) => this.isListed(id, source));
        return { tickers: listedSymbols.map(({ id }) => this.getTicker(source, id)), serverTime };
      },
      fetchCandles: async ({ id }, timeframe, { candleCount }) => {
        const serverTime = await this.receiveRequest(source, `candles ${id} ${timeframe}`);
        return { candles: this.getCandles(source, id, timeframe, candleCount), serverTime };
      },
    };
  }
}
