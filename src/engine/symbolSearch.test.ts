import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import { buildInstrument } from '../../test/fixtures/userData';
import { buildSearchIndex, isExactPairQuery, searchPairs, suggestPairs } from './symbolSearch';

const COIN_NAMES = new Map([
  ['BTC', 'Bitcoin'],
  ['ETH', 'Ethereum'],
  ['SHIB', 'Shiba Inu'],
  ['BCH', 'Bitcoin Cash'],
  ['ATOM', 'Cosmos'],
  // Fictional: its code is a prefix of "Bitcoin", and its name a prefix of "Ethereum".
  ['BIT', 'Ether'],
]);

function buildList(pairIds: string[]) {
  return new Map(pairIds.map((pairId) => [pairId, buildInstrument(pairId)]));
}

function buildIndex(pairIds: string[]) {
  return buildSearchIndex({ binance: buildList(pairIds) }, COIN_NAMES);
}

function searchPairIds(pairIds: string[], query: string) {
  return searchPairs(buildIndex(pairIds), query).map(({ pairId }) => pairId);
}

describe('searchPairs', () => {
  test.each([
    'btc',
    'BTC/USDT',
    'btc-usdt',
    'btcusdt',
    ' btc usdt ',
    'BTC_USDT',
    'btc / usdt',
    'btc–usdt',
    'btc\u00A0usdt\u200B',
    'ＢＴＣ／ＵＳＤＴ',
    '$btc',
    'btc/',
    'btcus',
    'Bitcoin',
    'bitc',
    'bitcoin usdt',
  ])('%j finds BTC/USDT first', (query) => {
    const pairIds = ['WBTC/USDT', 'ETH/BTC', 'BCH/USDT', 'BTC/EUR', 'BTC/USDT'];

    expect(searchPairIds(pairIds, query)[0]).toBe('BTC/USDT');
  });

  test('a later word of a coin name finds the coin', () => {
    expect(searchPairIds(['BTC/USDT', 'SHIB/USDT'], 'inu')).toEqual(['SHIB/USDT']);
  });

  test('a code with a multiplier prefix is found without the prefix', () => {
    expect(searchPairIds(['BTC/USDT', '1000SATS/FDUSD'], 'sats')).toEqual(['1000SATS/FDUSD']);
  });

  test('a quote currency finds the pairs that are quoted in it', () => {
    expect(searchPairIds(['BTC/USDT', 'ETH/EUR'], 'eur')).toEqual(['ETH/EUR']);
  });

  test('a code outside the Latin alphabet is found', () => {
    expect(searchPairIds(['BTC/USDT', '币安人生/USDT'], '币安')).toEqual(['币安人生/USDT']);
  });

  test('the pairs of a coin are ordered by how common their quote currency is', () => {
    const pairIds = ['BTC/TRY', 'BTC/EUR', 'BTC/ARS', 'BTC/USDT'];

    expect(searchPairIds(pairIds, 'btc')).toEqual(['BTC/USDT', 'BTC/EUR', 'BTC/ARS', 'BTC/TRY']);
  });

  test('an exact code precedes a better-known coin that starts with it', () => {
    expect(searchPairIds(['ETH/USDT', 'ET/USDT'], 'et')).toEqual(['ET/USDT', 'ETH/USDT']);
  });

  test.each([
    ['code', 'bit'],
    ['name', 'ether'],
  ])('the exact %s of a coin precedes a better-known name that starts with it', (_field, query) => {
    expect(searchPairIds(['BTC/USDT', 'ETH/USDT', 'BIT/USDT'], query)[0]).toBe('BIT/USDT');
  });

  test.each(['btcusd', 'bitcoin usd'])(
    '%j lists BTC/USD before the more common BTC/USDT',
    (query) => {
      expect(searchPairIds(['BTC/USDT', 'BTC/USD'], query)).toEqual(['BTC/USD', 'BTC/USDT']);
    },
  );

  test('a match at the start of a name precedes a match inside a better-known one', () => {
    expect(searchPairIds(['BTC/USDT', 'ATOM/USDT'], 'co')).toEqual(['ATOM/USDT', 'BTC/USDT']);
  });

  test('a name of several words finds its coin', () => {
    expect(searchPairIds(['BTC/USDT', 'BCH/USDT'], 'bitcoin cash')).toEqual(['BCH/USDT']);
  });

  test('a named coin precedes an unnamed one with the same prefix', () => {
    expect(searchPairIds(['BAL/USDT', 'BTC/USDT'], 'b')).toEqual(['BTC/USDT', 'BAL/USDT']);
  });

  test('a separator decides between two pairs with the same letters', () => {
    expect(searchPairIds(['AR/BUSD', 'ARB/USD'], 'arb usd')).toEqual(['ARB/USD', 'AR/BUSD']);
  });

  test('a code precedes a pair with the same letters', () => {
    expect(searchPairIds(['W/BTC', 'WBTC/USDT'], 'wbtc')).toEqual(['WBTC/USDT', 'W/BTC']);
  });

  test.each(['doge', 'btc/jpy', '/', '', '.*', '(['])('%j finds nothing', (query) => {
    expect(searchPairIds(['BTC/USDT'], query)).toEqual([]);
  });

  test('a query that matches 5,000 pairs returns 20', () => {
    const pairIds = range(5000).map((index) => `COIN${index}/USDT`);

    expect(searchPairIds(pairIds, 'coin')).toHaveLength(20);
  });

  test('a pair on several exchanges is one result, with the exchanges in fallback order', () => {
    const lists = { kraken: buildList(['BTC/USDT']), okx: buildList(['BTC/USDT']) };

    const results = searchPairs(buildSearchIndex(lists, COIN_NAMES), 'btc');

    expect(results).toMatchObject([{ pairId: 'BTC/USDT', exchangeIds: ['okx', 'kraken'] }]);
  });
});

describe('isExactPairQuery', () => {
  const pair = { base: 'BTC', quote: 'USDT' };

  test.each(['BTC/USDT', 'btcusdt', ' btc usdt '])('%j names BTC/USDT', (query) => {
    expect(isExactPairQuery(query, pair)).toBe(true);
  });

  test.each(['btc', 'btc/usd'])('%j does not name BTC/USDT', (query) => {
    expect(isExactPairQuery(query, pair)).toBe(false);
  });
});

describe('suggestPairs', () => {
  function suggestNamedCoins(bases: string[]) {
    const binance = buildList(bases.map((base) => `${base}/EUR`));
    const coinNames = new Map(bases.map((base) => [base, `${base} coin`]));
    return suggestPairs(buildSearchIndex({ binance }, coinNames), []);
  }

  test('each named coin is suggested once, best known first', () => {
    const index = buildIndex(['ETH/EUR', 'BAL/USDT', 'BTC/EUR', 'BTC/USDT']);

    expect(suggestPairs(index, [])).toMatchObject([{ pairId: 'BTC/USDT' }, { pairId: 'ETH/EUR' }]);
  });

  test('a coin that is watched in any currency is not suggested', () => {
    expect(suggestPairs(buildIndex(['BTC/USDT']), [buildInstrument('BTC/EUR')])).toEqual([]);
  });

  test.each(['USDT', 'USDC', 'DAI', 'FDUSD', 'PYUSD'])(
    'the stablecoin %s is not suggested',
    (base) => {
      expect(suggestNamedCoins([base])).toEqual([]);
    },
  );

  test('there are at most eight suggestions', () => {
    expect(suggestNamedCoins([...'ABCDEFGHI'])).toHaveLength(8);
  });
});
