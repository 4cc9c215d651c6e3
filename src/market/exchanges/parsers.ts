import type { MarketSymbol } from '../../engine/instrument';
import type { CandleResponse } from '../../engine/series';
import {
  assertMostRowsValid,
  getField,
  normalizeCandles,
  normalizeChangePct,
  parseBody,
  parseNumber,
  parsePositiveNumber,
} from '../http/parsing';
import type { Ticker, TickerResponse } from '../sources';
import type { CandleEndpoint, SymbolEndpoint, TickerEndpoint } from './exchangeApi';

// Each parser takes the JSON of a successful response, and throws when it is unusable as a whole.

/** Returns the symbols that are trading. */
export function parseSymbols(endpoint: SymbolEndpoint, json: unknown): MarketSymbol[] {
  const { bodySchema, rowSchema, assetAliases } = endpoint;
  const rows = parseBody(bodySchema, json);
  const validRows = rows
    .flatMap((row) => rowSchema.safeParse(row).data ?? [])
    .filter(({ id, base, quote }) => id !== '' && base !== '' && quote !== '');
  assertMostRowsValid(validRows.length, rows.length);
  return validRows
    .filter(({ isTrading }) => isTrading)
    .map(({ id, base, quote, tickSize }) => ({
      id,
      base: assetAliases?.get(base) ?? base,
      quote: assetAliases?.get(quote) ?? quote,
      tickSize: parsePositiveNumber(tickSize),
    }));
}

/** Parses only the rows of `symbolIds`: a body with all tickers has over a thousand. */
export function parseTickers(
  { bodySchema, rowSchema, idField, allowsEmptyBody }: TickerEndpoint,
  json: unknown,
  symbolIds: readonly string[],
): Omit<TickerResponse, 'serverTime'> {
  const rows = parseBody(bodySchema, json);
  if (!allowsEmptyBody && rows.length === 0) throw new Error('ticker list is empty');
  const identifiedRows = rows.filter((row) => typeof getField(row, idField) === 'string');
  assertMostRowsValid(identifiedRows.length, rows.length);
  const rowsById = new Map(identifiedRows.map((row) => [getField(row, idField), row]));

  const tickers: Ticker[] = [];
  const invalidSymbolIds: string[] = [];
  for (const symbolId of symbolIds.filter((id) => rowsById.has(id))) {
    const row = rowSchema.safeParse(rowsById.get(symbolId)).data;
    // A halted market reports a price of 0.
    if (row?.isDelisted || row?.price === 0) continue;
    const price = parsePositiveNumber(row?.price);
    if (row && price !== null) {
      const serverTime = parsePositiveNumber(row.serverTime) ?? undefined;
      tickers.push({ symbolId, price, changePct: normalizeChangePct(row.changePct), serverTime });
    } else {
      invalidSymbolIds.push(symbolId);
    }
  }
  return { tickers, invalidSymbolIds };
}

/** Rows are checked by `isValidCandle`: a schema per number is too slow without a JIT. */
export function parseCandles(
  { bodySchema, columns, timeUnitMs, hasFormingRow }: CandleEndpoint,
  json: unknown,
): Omit<CandleResponse, 'serverTime'> {
  const rows = parseBody(bodySchema, json);
  const candles = rows.map((row) => ({
    openTime: parseNumber(getField(row, columns.openTime)) * timeUnitMs,
    open: parseNumber(getField(row, columns.open)),
    high: parseNumber(getField(row, columns.high)),
    low: parseNumber(getField(row, columns.low)),
    close: parseNumber(getField(row, columns.close)),
    volume: parseNumber(getField(row, columns.volume)),
  }));
  return {
    candles: normalizeCandles(candles),
    isLastCandleForming: hasFormingRow?.(rows) ?? false,
  };
}
