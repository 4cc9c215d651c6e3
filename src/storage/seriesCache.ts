import { z } from 'zod/v3';

import { isValidCandle, type Candle } from '../engine/candle';
import { SOURCE_IDS } from '../engine/instrument';
import { getAllCandles, MAX_CANDLE_COUNT, type CandleSeries } from '../engine/series';
import { TIMEFRAMES, type Timeframe } from '../engine/timeframe';
import { createCache, type Cache, type CacheServices } from './cache';
import { getSeriesCacheKey, SERIES_CACHE_KEY_PREFIX } from './keys';
import { timeSchema } from './userDataSchema';

/** Tuples take about a third of the space of objects. */
type CandleTuple = [
  time: number,
  open: number,
  high: number,
  low: number,
  close: number,
  volume: number,
];

function isCandleTuple(row: unknown): row is CandleTuple {
  return Array.isArray(row) && row.length === 6 && row.every(Number.isFinite);
}

// The rows are checked by hand: a schema per number would dominate the time to open a list.
const storedSeriesSchema = z.object({
  source: z.enum(SOURCE_IDS),
  fetchedAt: timeSchema,
  closedCount: z.number().int().min(0).max(MAX_CANDLE_COUNT),
  rows: z.custom<CandleTuple[]>((rows) => Array.isArray(rows) && rows.every(isCandleTuple)),
});

function encodeSeries(series: CandleSeries): z.infer<typeof storedSeriesSchema> {
  return {
    source: series.source,
    fetchedAt: series.fetchedAt,
    closedCount: series.closedCandles.length,
    rows: getAllCandles(series).map(({ openTime, open, high, low, close, volume }) => [
      openTime,
      open,
      high,
      low,
      close,
      volume,
    ]),
  };
}

function decodeCandle(row: CandleTuple, index: number, rows: CandleTuple[]): Candle {
  const candle = {
    openTime: row[0],
    open: row[1],
    high: row[2],
    low: row[3],
    close: row[4],
    volume: row[5],
  };
  const previousOpenTime = rows[index - 1]?.[0] ?? -Infinity;
  if (isValidCandle(candle) && candle.openTime > previousOpenTime) return candle;
  throw new Error(`Invalid cached candle at index=${index}: ${JSON.stringify(row)}`);
}

function decodeSeries(json: unknown, timeframe: Timeframe): CandleSeries {
  const { source, fetchedAt, closedCount, rows } = storedSeriesSchema.parse(json);
  const candles = rows.map(decodeCandle);
  return {
    timeframe,
    source,
    closedCandles: candles.slice(0, closedCount),
    formingCandle: candles[closedCount] ?? null,
    fetchedAt,
  };
}

export function createSeriesCache(
  services: CacheServices,
  instrumentId: string,
  timeframe: Timeframe,
): Cache<CandleSeries> {
  return createCache(services, getSeriesCacheKey(instrumentId, timeframe), {
    encode: encodeSeries,
    decode: (json) => decodeSeries(json, timeframe),
  });
}

/** Deletes the cached series of every instrument outside `instrumentIds`. Never rejects. */
export async function pruneSeriesCaches(
  { storage, logError }: CacheServices,
  instrumentIds: readonly string[],
): Promise<void> {
  const retainedKeys = new Set(
    instrumentIds.flatMap((id) => TIMEFRAMES.map((timeframe) => getSeriesCacheKey(id, timeframe))),
  );
  try {
    const unusedKeys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(SERIES_CACHE_KEY_PREFIX) && !retainedKeys.has(key),
    );
    await Promise.all(unusedKeys.map((key) => storage.removeItem(key)));
  } catch (error) {
    logError('pruneSeriesCaches failed', error);
  }
}
