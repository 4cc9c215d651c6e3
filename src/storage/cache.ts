import type { Services } from '../services';

export type CacheServices = Pick<Services, 'storage' | 'logError'>;

interface CacheCodec<Value> {
  encode: (value: Value) => unknown;
  /** Throws for invalid input. */
  decode: (json: unknown) => Value;
}

/** One disposable value. No method rejects: a failure is logged and the app fetches again. */
export interface Cache<Value> {
  /** Resolves to null for a missing value, and deletes one that is invalid or unreadable. */
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
}

export function createCache<Value>(
  { storage, logError }: CacheServices,
  key: string,
  { encode, decode }: CacheCodec<Value>,
): Cache<Value> {
  return {
    read: async () => {
      try {
        const text = await storage.getItem(key);
        return text === null ? null : decode(JSON.parse(text));
      } catch (error) {
        logError(`Cache read failed for key=${key}`, error);
        await storage.removeItem(key).catch((removeError: unknown) => {
          logError(`Cache removal failed for key=${key}`, removeError);
        });
        return null;
      }
    },
    write: (value) =>
      storage.setItem(key, JSON.stringify(encode(value))).catch((error: unknown) => {
        logError(`Cache write failed for key=${key}`, error);
      }),
  };
}
