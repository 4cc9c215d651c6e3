import { z } from 'zod/v3';

import { createCache, type Cache, type CacheServices } from './cache';
import { NOTIFICATION_PROMPT_KEY } from './keys';

/** Holds true once the system's notification permission prompt has been shown. */
export function createNotificationPromptCache(services: CacheServices): Cache<boolean> {
  return createCache(services, NOTIFICATION_PROMPT_KEY, {
    decode: (json) => z.boolean().parse(json),
    encode: (hasShownPrompt) => hasShownPrompt,
  });
}
