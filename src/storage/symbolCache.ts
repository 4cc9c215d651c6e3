import { z } from 'zod/v3';

import type { ExchangeId, SymbolList } from '../engine/instrument';
import { createCache, type Cache, type CacheServices } from './cache';
import { getSymbolCacheKey } from './keys';
import { timeSchema } from './userDataSchema';

type SymbolTuple = [id: string, base: string, quote: string, tickSize: number | null];

function isSymbolTuple(row: unknown): row is SymbolTuple {
  return (
    Array.isArray(row) &&
    typeof row[0] === 'string' &&
    typeof row[1] === 'string' &&
    typeof row[2] === 'string' &&
    (row[3] === null || (typeof row[3] === 'number' && row[3] > 0))
  );
}

const storedSymbolsSchema = z.object({
  fetchedAt: timeSchema,
  rows: z.custom<SymbolTuple[]>((rows) => Array.isArray(rows) && rows.every(isSymbolTuple)),
});

export function createSymbolCache(
  services: CacheServices,
  exchangeId: ExchangeId,
): Cache<SymbolList> {
  return createCache<SymbolList>(services, getSymbolCacheKey(exchangeId), {
    encode: ({ fetchedAt, symbols }): z.infer<typeof storedSymbolsSchema> => ({
      fetchedAt,
      rows: symbols.map(({ id, base, quote, tickSize }) => [id, base, quote, tickSize]),
    }),
    decode: (json) => {
      const { fetchedAt, rows } = storedSymbolsSchema.parse(json);
      return {
        fetchedAt,
        symbols: rows.map(([id, base, quote, tickSize]) => ({ id, base, quote, tickSize })),
      };
    },
  });
}
