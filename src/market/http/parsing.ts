import { z } from 'zod/v3';

import { isValidCandle, type Candle } from '../../engine/candle';

/** A schema that accepts any JSON value. */
export type JsonSchema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Reads an array index or an object key. Returns undefined when `row` is a primitive. */
export function getField(row: unknown, key: number | string): unknown {
  if (typeof row !== 'object' || row === null) return undefined;
  return (row as Record<number | string, unknown>)[key];
}

/** Returns NaN for anything but a number or a numeric string. `Number('')` alone would give 0. */
export function parseNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : NaN;
}

export function parsePositiveNumber(value: unknown): number | null {
  const number = parseNumber(value);
  return Number.isFinite(number) && number > 0 ? number : null;
}

/** A change of −100% or less implies a price that is not positive. */
export function normalizeChangePct(changePct: number): number | null {
  return Number.isFinite(changePct) && changePct > -100 ? changePct : null;
}

/** An array whose rows stay unparsed. `z.array` would visit each of a thousand rows. */
export const rowsSchema = z.custom<readonly unknown[]>(Array.isArray);

/** The error names the path but no value, because a stock service can echo the API key. */
export function parseBody<Output>(schema: JsonSchema<Output>, json: unknown): Output {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const paths = result.error.issues.map(({ path }) => ['body', ...path].join('.'));
  throw new Error(`unexpected value at ${paths.join(', ')}`);
}

/** A few invalid rows are skipped. A majority means that the format is not the expected one. */
export function assertMostRowsValid(validCount: number, rowCount: number): void {
  if (validCount * 2 < rowCount) {
    throw new Error(`only ${validCount} of ${rowCount} rows are valid`);
  }
}

/** Returns the valid candles, oldest first, with unique open times. */
export function normalizeCandles(candles: readonly Candle[]): Candle[] {
  const validCandles = candles.filter(isValidCandle);
  assertMostRowsValid(validCandles.length, candles.length);
  return validCandles
    .sort((left, right) => left.openTime - right.openTime)
    .filter((candle, index, sorted) => candle.openTime !== sorted[index + 1]?.openTime);
}
