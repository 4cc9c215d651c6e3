import { getPairId, type MarketSymbol } from '../engine/instrument';
import { MarketError } from './MarketError';
import type { Ticker } from './sources';
import type { SymbolIndex } from './symbolCatalog';

export type TimedTicker = Required<Ticker>;

interface TickerBatcherOptions {
  batchSize: number;
  requestTickers: (symbols: readonly MarketSymbol[]) => Promise<TimedTicker[]>;
  reloadSymbols: () => Promise<SymbolIndex>;
}

interface Batch {
  /** Keyed by symbol id, because a duplicate fails a whole batch on Binance. */
  symbols: Map<string, MarketSymbol>;
  tickers: Promise<Map<string, TimedTicker>>;
}

/**
 * Returns a function that fetches one ticker, or null when the symbol is not trading.
 * The calls of one tick share requests of up to `batchSize` symbols.
 */
export function createTickerBatcher({
  batchSize,
  requestTickers,
  reloadSymbols,
}: TickerBatcherOptions): (symbol: MarketSymbol) => Promise<TimedTicker | null> {
  let openBatch: Batch | null = null;

  /** Drops the delisted symbols or, when the symbol list still has them all, bisects the batch. */
  async function splitRejectedBatch(symbols: MarketSymbol[]): Promise<MarketSymbol[][]> {
    const symbolIndex = await reloadSymbols();
    const listedSymbols = symbols.filter((symbol) => symbolIndex.has(getPairId(symbol)));
    if (listedSymbols.length === 0) return [];
    if (listedSymbols.length < symbols.length) return [listedSymbols];
    const middleIndex = Math.ceil(symbols.length / 2);
    return [symbols.slice(0, middleIndex), symbols.slice(middleIndex)];
  }

  /** Binance and Kraken reject a whole batch for one unknown symbol. */
  async function requestKnownTickers(symbols: MarketSymbol[]): Promise<TimedTicker[]> {
    try {
      return await requestTickers(symbols);
    } catch (error) {
      if (!(error instanceof MarketError) || error.kind !== 'unknown_symbol') throw error;
      if (symbols.length === 1) return [];
      const batches = await splitRejectedBatch(symbols);
      return (await Promise.all(batches.map(requestKnownTickers))).flat();
    }
  }

  async function sendOnNextTick(symbols: Batch['symbols']): Promise<Map<string, TimedTicker>> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (openBatch?.symbols === symbols) openBatch = null;
    const tickers = await requestKnownTickers([...symbols.values()]);
    return new Map(tickers.map((ticker) => [ticker.symbolId, ticker]));
  }

  return async (symbol) => {
    if (!openBatch || openBatch.symbols.size >= batchSize) {
      const symbols = new Map<string, MarketSymbol>();
      openBatch = { symbols, tickers: sendOnNextTick(symbols) };
    }
    openBatch.symbols.set(symbol.id, symbol);
    return (await openBatch.tickers).get(symbol.id) ?? null;
  };
}
