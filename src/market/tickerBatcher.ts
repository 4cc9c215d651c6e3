import { getPairId, type MarketSymbol } from '../engine/instrument';
import { isUnknownSymbolError } from './MarketError';
import type { TickerResponse } from './sources';
import type { SymbolIndex } from './symbolCatalog';

/** Called when the request leaves its queue. */
export type SymbolSupplier = () => readonly MarketSymbol[];

interface TickerBatcherOptions {
  batchSize: number;
  requestTickers: (getSymbols: SymbolSupplier) => Promise<TickerResponse>;
  reloadSymbols: () => Promise<SymbolIndex>;
}

interface Batch {
  symbols: MarketSymbol[];
  /** False once the request has been sent or rejected. */
  isOpen: boolean;
  response: Promise<TickerResponse>;
  /** The batches that replace this one after the exchange has rejected it. */
  replacements?: Promise<Batch[]>;
}

/** Drops the delisted symbols or, when `symbolIndex` still has them all, bisects `symbols`. */
function splitSymbols(symbols: MarketSymbol[], symbolIndex: SymbolIndex): MarketSymbol[][] {
  const listedSymbols = symbols.filter((symbol) => symbolIndex.has(getPairId(symbol)));
  if (listedSymbols.length === 0) return [];
  if (listedSymbols.length < symbols.length) return [listedSymbols];
  const middleIndex = Math.ceil(symbols.length / 2);
  return [symbols.slice(0, middleIndex), symbols.slice(middleIndex)];
}

/**
 * Returns a function that resolves to the response of a request that included `symbol`. A request
 * takes up to `batchSize` symbols for as long as it waits in the queue.
 */
export function createTickerBatcher({
  batchSize,
  requestTickers,
  reloadSymbols,
}: TickerBatcherOptions): (symbol: MarketSymbol) => Promise<TickerResponse> {
  /** Symbols that the exchange has rejected. Each is requested alone until it is accepted again. */
  const rejectedSymbolIds = new Set<string>();
  let sharedBatch: Batch | null = null;

  function createBatch(symbols: MarketSymbol[]): Batch {
    const closeBatch = (): MarketSymbol[] => {
      batch.isOpen = false;
      return symbols;
    };
    const batch: Batch = {
      symbols,
      isOpen: true,
      response: requestTickers(closeBatch).finally(closeBatch),
    };
    return batch;
  }

  function assignBatch(symbol: MarketSymbol): Batch {
    if (rejectedSymbolIds.has(symbol.id)) return createBatch([symbol]);
    if (!sharedBatch?.isOpen || sharedBatch.symbols.length >= batchSize) {
      sharedBatch = createBatch([]);
    }
    sharedBatch.symbols.push(symbol);
    return sharedBatch;
  }

  async function replaceBatch({ symbols }: Batch): Promise<Batch[]> {
    if (symbols.length === 1) return [];
    return splitSymbols(symbols, await reloadSymbols()).map(createBatch);
  }

  /** Binance and Kraken reject a whole batch for one unknown symbol. */
  async function getResponse(batch: Batch, symbol: MarketSymbol): Promise<TickerResponse> {
    try {
      const response = await batch.response;
      rejectedSymbolIds.delete(symbol.id);
      return response;
    } catch (error) {
      if (!isUnknownSymbolError(error)) throw error;
      batch.replacements ??= replaceBatch(batch);
      const nextBatch = (await batch.replacements).find(({ symbols }) => symbols.includes(symbol));
      if (nextBatch) return getResponse(nextBatch, symbol);
      rejectedSymbolIds.add(symbol.id);
      throw error;
    }
  }

  return (symbol) => getResponse(assignBatch(symbol), symbol);
}
