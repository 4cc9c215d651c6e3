import { z } from 'zod/v3';

import type { Candle } from '../../engine/candle';
import { calculateChangePct } from '../../engine/numbers';
import { MAX_CANDLE_COUNT } from '../../engine/series';
import { SECOND_MS } from '../../engine/timeframe';
import {
  normalizeCandles,
  normalizeChangePct,
  parseBody,
  parseNumber,
  rowsSchema,
} from '../http/parsing';
import type { StockQuote } from '../sources';

/** A column with one value for all rows may be sent as that value. */
const columnSchema = z.union([rowsSchema, z.number()]);

const historySchema = z.discriminatedUnion('s', [
  z.object({ s: z.literal('no_data') }),
  z.object({
    s: z.literal('ok'),
    t: rowsSchema,
    c: columnSchema,
    o: columnSchema.nullish(),
    h: columnSchema.nullish(),
    l: columnSchema.nullish(),
    v: columnSchema.nullish(),
  }),
]);

function readCell(column: z.infer<typeof columnSchema>, index: number): number {
  return typeof column === 'number' ? column : parseNumber(column[index]);
}

/** Returns the newest 300 candles of a `/history` body. Only `t` and `c` are mandatory. */
export function parseHistory(json: unknown): Candle[] {
  const history = parseBody(historySchema, json);
  if (history.s === 'no_data') return [];
  const candles = history.t.map((time, index) => {
    const close = readCell(history.c, index);
    const open = readCell(history.o ?? close, index);
    return {
      openTime: parseNumber(time) * SECOND_MS,
      open,
      high: readCell(history.h ?? Math.max(open, close), index),
      low: readCell(history.l ?? Math.min(open, close), index),
      close,
      volume: readCell(history.v ?? 0, index),
    };
  });
  return normalizeCandles(candles).slice(-MAX_CANDLE_COUNT);
}

const quotesSchema = z.object({
  s: z.literal('ok'),
  d: z.array(z.object({ s: z.string(), n: z.string(), v: z.unknown() })),
});

/** Services send numbers, or strings such as `+0.16`. */
const numberSchema = z.unknown().transform(parseNumber);

const quoteValuesSchema = z.object({
  lp: numberSchema.pipe(z.number().positive().finite()),
  prev_close_price: numberSchema,
  chp: numberSchema,
});

/** Returns the quote of `symbol` in a `/quotes` body, or null when the service does not know it. */
export function parseQuote(json: unknown, symbol: string): Omit<StockQuote, 'serverTime'> | null {
  const row = parseBody(quotesSchema, json).d.find(({ n }) => n === symbol);
  if (row?.s !== 'ok') return null;
  const values = parseBody(quoteValuesSchema, row.v);
  const changePct = calculateChangePct(values.prev_close_price, values.lp);
  return {
    price: values.lp,
    changePct: normalizeChangePct(changePct) ?? normalizeChangePct(values.chp),
  };
}
