import { getPairId, type MarketSymbol, type Pair, type SymbolList } from '../engine/instrument';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../engine/timeframe';
import type { ErrorLogger } from '../services';
import { isRecent } from './isRecent';

/** A symbol list can exceed 2 MB, so an existing one is requested again at most this often. */
const MIN_RELOAD_INTERVAL_MS = 10 * MINUTE_MS;

/** A list also omits a pair during a short trading halt, so absence is trusted only this long. */
const MAX_ABSENCE_AGE_MS = HOUR_MS;

/** Neither method rejects. */
export interface SymbolListCache {
  read: () => Promise<SymbolList | null>;
  write: (list: SymbolList) => Promise<void>;
}

/** Symbols by pair id, such as `BTC/USDT`. */
export type SymbolIndex = ReadonlyMap<string, MarketSymbol>;

/** The symbol list of one exchange, cached and refreshed daily. */
export interface SymbolCatalog {
  /** Waits for the exchange only when no list is cached; an outdated list reloads meanwhile. */
  getSymbols: () => Promise<SymbolIndex>;
  /** Resolves to null when the exchange does not trade `pair`. */
  findSymbol: (pair: Pair) => Promise<MarketSymbol | null>;
  /** Returns a newly fetched list, or the current one after a recent or failed attempt. */
  reloadSymbols: () => Promise<SymbolIndex>;
}

interface SymbolCatalogOptions {
  fetchSymbols: () => Promise<readonly MarketSymbol[]>;
  cache: SymbolListCache;
  logError: ErrorLogger;
}

export function createSymbolCatalog({
  fetchSymbols,
  cache,
  logError,
}: SymbolCatalogOptions): SymbolCatalog {
  let currentIndex: SymbolIndex | null = null;
  let fetchedAt = 0;
  let requestedAt = 0;
  let cacheRead: Promise<unknown> | null = null;
  let pendingFetch: Promise<SymbolIndex> | null = null;

  function setList(list: SymbolList): SymbolIndex {
    currentIndex = new Map(list.symbols.map((symbol) => [getPairId(symbol), symbol]));
    fetchedAt = list.fetchedAt;
    return currentIndex;
  }

  async function fetchAndCacheList(): Promise<SymbolIndex> {
    requestedAt = Date.now();
    const list = { symbols: await fetchSymbols(), fetchedAt: Date.now() };
    await cache.write(list);
    return setList(list);
  }

  function fetchList(): Promise<SymbolIndex> {
    pendingFetch ??= fetchAndCacheList().finally(() => {
      pendingFetch = null;
    });
    return pendingFetch;
  }

  async function reloadSymbols(): Promise<SymbolIndex> {
    if (!currentIndex) return fetchList();
    if (isRecent(requestedAt, MIN_RELOAD_INTERVAL_MS) && !pendingFetch) return currentIndex;
    try {
      return await fetchList();
    } catch (error) {
      logError('Symbol list reload failed; the cached list stays in use', error);
      return currentIndex;
    }
  }

  async function getSymbols(): Promise<SymbolIndex> {
    cacheRead ??= cache.read().then((list) => list && setList(list));
    await cacheRead;
    if (!currentIndex) return fetchList();
    if (!isRecent(fetchedAt, DAY_MS) && !pendingFetch) void reloadSymbols();
    return currentIndex;
  }

  async function findSymbol(pair: Pair): Promise<MarketSymbol | null> {
    const pairId = getPairId(pair);
    const symbols = await getSymbols();
    const isConclusive = symbols.has(pairId) || isRecent(fetchedAt, MAX_ABSENCE_AGE_MS);
    const verifiedSymbols = isConclusive ? symbols : await reloadSymbols();
    return verifiedSymbols.get(pairId) ?? null;
  }

  return { getSymbols, findSymbol, reloadSymbols };
}
