/** In fallback order. */
export const EXCHANGE_IDS = ['binance', 'okx', 'bybit', 'coinbase', 'kraken'] as const;
export type ExchangeId = (typeof EXCHANGE_IDS)[number];

export const STOCK_SOURCE_ID = 'stock_provider';
export const SOURCE_IDS = [...EXCHANGE_IDS, STOCK_SOURCE_ID] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const MAX_INSTRUMENT_COUNT = 100;

const COMMON_QUOTE_CURRENCIES = ['USDT', 'USD', 'USDC', 'EUR', 'GBP', 'BTC', 'ETH'];

export interface Pair {
  base: string;
  quote: string;
}

/** A spot pair that an exchange currently trades. */
export interface MarketSymbol extends Pair {
  /** The exchange's own identifier, such as `BTC-USDT`. */
  id: string;
  tickSize: number | null;
}

export interface SymbolList {
  symbols: readonly MarketSymbol[];
  /** Device time. */
  fetchedAt: number;
}

/** The fields that the user chooses when adding an instrument. */
export type InstrumentDraft = Pair &
  (
    | { kind: 'crypto'; primarySource: ExchangeId }
    | { kind: 'stock'; primarySource: typeof STOCK_SOURCE_ID }
  );

export type Instrument = InstrumentDraft & {
  /** `BTC/USDT` for a pair, `AAPL` for a stock. */
  id: string;
  displaySymbol: string;
  isFavourite: boolean;
  sortIndex: number;
  createdAt: number;
};

export const ASSET_FILTERS = ['all', 'stocks', 'crypto'] as const;
export type AssetFilter = (typeof ASSET_FILTERS)[number];

export function getPairId({ base, quote }: Pair): string {
  return `${base}/${quote}`;
}

/** Orders the pairs of one coin. A lower rank is listed first; uncommon currencies share the last. */
export function getCurrencyRank(quoteCurrency: string): number {
  const index = COMMON_QUOTE_CURRENCIES.indexOf(quoteCurrency);
  return index === -1 ? COMMON_QUOTE_CURRENCIES.length : index;
}

export function getInstrumentId(draft: InstrumentDraft): string {
  return draft.kind === 'stock' ? draft.base : getPairId(draft);
}

export function createStockDraft(symbol: string): InstrumentDraft {
  return { kind: 'stock', base: symbol, quote: 'USD', primarySource: STOCK_SOURCE_ID };
}

export function createInstrument(
  draft: InstrumentDraft,
  sortIndex: number,
  createdAt: number,
): Instrument {
  const id = getInstrumentId(draft);
  return { ...draft, id, displaySymbol: id, isFavourite: false, sortIndex, createdAt };
}
