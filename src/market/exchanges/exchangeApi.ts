import type { Candle } from '../../engine/candle';
import type { ExchangeId } from '../../engine/instrument';
import type { Timeframe } from '../../engine/timeframe';
import type { ProtocolError } from '../http/assertSuccess';
import type { HttpResponse, QueryParams } from '../http/httpClient';
import type { JsonSchema } from '../http/parsing';
import type { MarketSource } from '../sources';

export interface Route {
  /** Relative to `baseUrl`. */
  path: string;
  params?: QueryParams;
}

interface SymbolRow {
  id: string;
  base: string;
  quote: string;
  /** A decimal string. Any other value means that the tick size is unknown. */
  tickSize: unknown;
  isTrading: boolean;
}

export interface SymbolEndpoint {
  route: Route;
  getNextPageRoute?: (json: unknown) => Route | null;
  /** Extracts the rows. */
  bodySchema: JsonSchema<readonly unknown[]>;
  rowSchema: JsonSchema<SymbolRow>;
  /** Maps the exchange's own asset codes to those that the other exchanges use. */
  assetAliases?: ReadonlyMap<string, string>;
}

/** A number is NaN when the row lacks it. */
interface TickerRow {
  price: number;
  changePct: number;
  serverTime?: number;
  isDelisted?: boolean;
}

export interface TickerEndpoint {
  buildRoute: (symbolIds: readonly string[]) => Route;
  /** True when the route returns only requested symbols, and omits those that are not trading. */
  allowsEmptyBody: boolean;
  /** Extracts the rows. */
  bodySchema: JsonSchema<readonly unknown[]>;
  /** The field of a row that holds its symbol id. */
  idField: string;
  rowSchema: JsonSchema<TickerRow>;
}

/** The newest `candleCount` intervals, as a count and as a range in Unix seconds. */
export interface CandleRange {
  candleCount: number;
  startSeconds: number;
  endSeconds: number;
}

export interface CandleEndpoint {
  buildRoute: (symbolId: string, timeframe: Timeframe, range: CandleRange) => Route;
  /** Extracts the rows, in any order. */
  bodySchema: JsonSchema<readonly unknown[]>;
  /** The array index or object key of each candle field. `volume` is in the base asset. */
  columns: Record<keyof Candle, number | string>;
  /** Milliseconds per unit of the open time. */
  timeUnitMs: number;
  /** Present where the exchange marks its newest candle as incomplete. */
  hasFormingRow?: (rows: readonly unknown[]) => boolean;
}

/** Everything in which one exchange's REST API differs from the others. */
export interface ExchangeApi extends Pick<MarketSource, 'requestIntervalMs' | 'tickerBatchSize'> {
  id: ExchangeId;
  baseUrl: string;
  findProtocolError: (response: HttpResponse) => ProtocolError | null;
  /** The top-level field in which every body has the server time, in milliseconds. */
  serverTimeField?: string;
  symbols: SymbolEndpoint;
  tickers: TickerEndpoint;
  candles: CandleEndpoint;
}

export const OHLCV_COLUMNS = { openTime: 0, open: 1, high: 2, low: 3, close: 4, volume: 5 };
