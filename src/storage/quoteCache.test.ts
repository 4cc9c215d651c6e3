import { expect, test } from 'vitest';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import type { Quote } from '../engine/quote';
import { createQuoteCache } from './quoteCache';

const QUOTE: Quote = {
  price: 0.00000547,
  changePct: null,
  tickSize: 1e-8,
  source: 'kraken',
  serverTime: 1000,
  fetchedAt: 3000,
};

async function writeAndReadQuote(quote: Quote) {
  const cache = createQuoteCache(createFakeServices());
  await cache.write({ clockOffsetMs: -2000, quotes: [{ instrumentId: 'SHIB/USD', quote }] });
  return cache.read();
}

test('quotes and the clock offset are read back unchanged', async () => {
  expect(await writeAndReadQuote(QUOTE)).toEqual({
    clockOffsetMs: -2000,
    quotes: [{ instrumentId: 'SHIB/USD', quote: QUOTE }],
  });
});

test.each([{ price: 0 }, { changePct: -100 }, { fetchedAt: -1 }])(
  'a stored quote with %j is discarded',
  async (overrides) => {
    expect(await writeAndReadQuote({ ...QUOTE, ...overrides })).toBeNull();
  },
);
