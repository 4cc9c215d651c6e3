import { z } from 'zod/v3';

import type { SourceId } from '../engine/instrument';
import { createCache, type Cache, type CacheServices } from './cache';
import { getPauseCacheKey } from './keys';
import { timeSchema } from './userDataSchema';

const storedPauseSchema = z.object({
  savedAt: timeSchema,
  remainingMs: z.number().finite(),
});

/** Holds the last pause that `source` demanded, so that a restart does not end it. */
export function createPauseCache(
  services: CacheServices,
  source: SourceId,
): Cache<z.infer<typeof storedPauseSchema>> {
  return createCache(services, getPauseCacheKey(source), {
    decode: (json) => storedPauseSchema.parse(json),
    encode: (pause) => pause,
  });
}
