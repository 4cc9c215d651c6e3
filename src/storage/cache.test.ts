import { expect, test } from 'vitest';
import { z } from 'zod/v3';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createCache } from './cache';

function createNumberCache(storedText?: string) {
  const services = createFakeServices();
  if (storedText) services.storage.items.set('count', storedText);
  const cache = createCache<number>(services, 'count', {
    encode: (count) => count,
    decode: (json) => z.number().parse(json),
  });
  const getLoggedMessages = () => services.loggedErrors.map(({ message }) => message);
  return { cache, storage: services.storage, getLoggedMessages };
}

test('a written value is read back', async () => {
  const { cache } = createNumberCache();

  await cache.write(7);

  expect(await cache.read()).toBe(7);
});

test('a missing value is null and no error', async () => {
  const { cache, getLoggedMessages } = createNumberCache();

  expect(await cache.read()).toBeNull();
  expect(getLoggedMessages()).toEqual([]);
});

test.each(['{"count":', '"seven"'])('the invalid value %s is deleted', async (storedText) => {
  const { cache, storage } = createNumberCache(storedText);

  expect(await cache.read()).toBeNull();
  expect(storage.items.has('count')).toBe(false);
});

test('a failed read and the failed removal after it are logged, not thrown', async () => {
  const { cache, storage, getLoggedMessages } = createNumberCache('7');
  storage.isReadFailing = true;
  storage.isWriteFailing = true;

  await cache.read();

  expect(getLoggedMessages()).toEqual([
    'Cache read failed for key=count',
    'Cache removal failed for key=count',
  ]);
});

test('a failed write is logged, not thrown', async () => {
  const { cache, storage, getLoggedMessages } = createNumberCache();
  storage.isWriteFailing = true;

  await cache.write(7);

  expect(getLoggedMessages()).toEqual(['Cache write failed for key=count']);
});
