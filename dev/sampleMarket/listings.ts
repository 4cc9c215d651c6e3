import {
  getPairId,
  type ExchangeId,
  type MarketSymbol,
  type Pair,
} from '../../src/engine/instrument';
import type { SampleAsset } from './dailyCandle';
import { createSeed } from './random';

/** Reference prices in US dollars. */
const COIN_PRICES: Record<string, number> = {
  BTC: 97000,
  ETH: 3400,
  SOL: 186,
  XRP: 2.3,
  BNB: 694,
  DOGE: 0.33,
  ADA: 0.94,
  AVAX: 37,
  LINK: 20,
  DOT: 6.7,
  LTC: 103,
  UNI: 13,
  ATOM: 6.6,
  NEAR: 5.1,
  APT: 8.9,
  ARB: 0.74,
  OP: 1.8,
  SUI: 4.9,
  AAVE: 291,
  XLM: 0.41,
  TRX: 0.24,
  FIL: 5.1,
  INJ: 21,
  PEPE: 0.000018,
  SHIB: 0.000021,
  TON: 5.3,
  HBAR: 0.28,
  BCH: 435,
  ETC: 25,
  ICP: 10.4,
  ALGO: 0.36,
  XTZ: 1.27,
  MON: 0.032,
  '1000SATS': 0.00017,
};

const QUOTE_PRICES: Record<string, number> = {
  USDT: 1,
  USDC: 1,
  FDUSD: 1,
  USD: 1,
  EUR: 1.09,
  BTC: 97000,
};

const STOCK_PRICES = new Map(
  Object.entries({
    AAPL: 243,
    MSFT: 424,
    NVDA: 140,
    AMZN: 222,
    GOOGL: 194,
    META: 611,
    TSLA: 395,
    SPY: 589,
    QQQ: 515,
    VOO: 541,
    'BRK.B': 452,
  }),
);

const EXCHANGE_QUOTES: Record<ExchangeId, readonly string[]> = {
  binance: ['USDT', 'USDC', 'FDUSD', 'EUR', 'BTC'],
  okx: ['USDT', 'USDC'],
  bybit: ['USDT', 'USDC'],
  coinbase: ['USDT', 'USD', 'EUR'],
  kraken: ['USDT', 'USD', 'EUR', 'BTC'],
};

/** A coin that always has only two days of history. */
export const NEW_LISTING_BASE = 'MON';

/** Gives a price five significant digits, and at least two decimals. */
function getTickSize(price: number): number {
  return Math.min(0.01, Number(`1e${Math.floor(Math.log10(price)) - 4}`));
}

export function getCryptoAsset({ base, quote }: Pair): SampleAsset {
  const dollarPrice = COIN_PRICES[base]!;
  const referencePrice = dollarPrice / QUOTE_PRICES[quote]!;
  return {
    seed: createSeed(base),
    referencePrice,
    volatility: base === 'BTC' ? 0.022 : 0.036,
    dailyVolume: 8e8 / dollarPrice,
    tickSize: getTickSize(referencePrice),
  };
}

export function findStockAsset(symbol: string): SampleAsset | null {
  const referencePrice = STOCK_PRICES.get(symbol);
  if (referencePrice === undefined) return null;
  return {
    seed: createSeed(symbol),
    referencePrice,
    volatility: 0.014,
    dailyVolume: 4e7,
    tickSize: 0.01,
  };
}

export function listSymbols(exchangeId: ExchangeId): MarketSymbol[] {
  return Object.keys(COIN_PRICES)
    .flatMap((base) => EXCHANGE_QUOTES[exchangeId].map((quote) => ({ base, quote })))
    .filter(({ base, quote }) => base !== quote)
    .map((pair) => ({ ...pair, id: getPairId(pair), tickSize: getCryptoAsset(pair).tickSize }));
}
