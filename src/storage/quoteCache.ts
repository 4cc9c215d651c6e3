import { z } from 'zod/v3';

import { SOURCE_IDS } from '../engine/instrument';
import type { Quote } from '../engine/quote';
import { createCache, type Cache, type CacheServices } from './cache';
import { QUOTE_CACHE_KEY } from './keys';
import { positiveNumberSchema, timeSchema } from './userDataSchema';

const quoteSchema = z.object({
  price: positiveNumberSchema,
  changePct: z.number().gt(-100).finite().nullable(),
  tickSize: positiveNumberSchema.nullable(),
  source: z.enum(SOURCE_IDS),
  serverTime: timeSchema,
  fetchedAt: timeSchema,
}) satisfies z.ZodType<Quote>;

const storedQuotesSchema = z.object({
  /** Server time minus device time, so that an alert set offline is armed in server time. */
  clockOffsetMs: z.number().finite(),
  quotes: z.array(z.object({ instrumentId: z.string(), quote: quoteSchema })),
});

export function createQuoteCache(
  services: CacheServices,
): Cache<z.infer<typeof storedQuotesSchema>> {
  return createCache(services, QUOTE_CACHE_KEY, {
    decode: (json) => storedQuotesSchema.parse(json),
    encode: (storedQuotes) => storedQuotes,
  });
}
