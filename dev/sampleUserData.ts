import {
  createInstrument,
  createStockDraft,
  type ExchangeId,
  type InstrumentDraft,
} from '../src/engine/instrument';
import { syncSignalCursors } from '../src/engine/signals/signalCursors';
import { DAY_MS, HOUR_MS } from '../src/engine/timeframe';
import {
  EMPTY_USER_DATA,
  type Position,
  type PriceAlert,
  type UserData,
} from '../src/engine/userData';
import { getCryptoCandles } from './sampleMarket/cryptoCandles';
import { getCryptoAsset } from './sampleMarket/listings';

function createPairDraft(pairId: string, primarySource: ExchangeId = 'binance'): InstrumentDraft {
  const [base = '', quote = 'USDT'] = pairId.split('/');
  return { kind: 'crypto', base, quote, primarySource };
}

const BINANCE_COINS =
  'XRP BNB DOGE ADA AVAX LINK DOT LTC UNI ATOM NEAR APT ARB OP SUI AAVE XLM TRX FIL INJ SHIB';

const DRAFTS = [
  createPairDraft('BTC'),
  createPairDraft('ETH/USD', 'coinbase'),
  createPairDraft('SOL', 'okx'),
  createStockDraft('AAPL'),
  createPairDraft('PEPE', 'bybit'),
  ...BINANCE_COINS.split(' ').map((base) => createPairDraft(base)),
  createPairDraft('BTC/EUR', 'kraken'),
  createStockDraft('SPY'),
  createPairDraft('1000SATS/FDUSD'),
  createPairDraft('MON'),
];

const FAVOURITE_IDS = ['BTC/USDT', 'ETH/USD', 'XRP/USDT'];

const HOLDINGS = [
  { instrumentId: 'BTC/USDT', quantity: 0.5, avgPrice: 50_000, broker: 'Main', currency: 'USDT' },
  { instrumentId: 'SOL/USDT', quantity: 80, avgPrice: 234.1, broker: 'Ledger', currency: 'USDT' },
  { instrumentId: 'XRP/USDT', quantity: 4000, avgPrice: 1.92, broker: 'Main', currency: 'USDT' },
  { instrumentId: 'AAPL', quantity: 25, avgPrice: 198.4, broker: 'Pension', currency: 'USD' },
];

function getPriceAt(pairId: string, time: number): number {
  return getCryptoCandles(getCryptoAsset(createPairDraft(pairId)), '5m', time, 1)[0]!.close;
}

function createAlert(instrumentId: string, targetPrice: number, armedAt: number): PriceAlert {
  const target = Number(targetPrice.toPrecision(4));
  return {
    id: `sample-alert-${instrumentId}`,
    instrumentId,
    direction: target >= getPriceAt(instrumentId, armedAt) ? 'above' : 'below',
    target,
    state: 'active',
    createdAt: armedAt,
    armedAt,
    checkedThrough: armedAt,
    triggeredAt: null,
    triggerPrice: null,
    notified: true,
    seen: true,
  };
}

/**
 * The data of a user who last opened the app some days ago. The first check finds the signals and
 * the crossing since then, so every event agrees with the sample candles.
 */
export function createSampleUserData(now: number): UserData {
  const instruments = DRAFTS.map((draft, sortIndex) => createInstrument(draft, sortIndex, now)).map(
    (instrument) => ({ ...instrument, isFavourite: FAVOURITE_IDS.includes(instrument.id) }),
  );
  const positions = HOLDINGS.map((holding, index): Position => ({
    ...holding,
    id: `sample-position-${index}`,
    note: '',
    createdAt: now,
    updatedAt: now,
  }));
  const earlierTime = now - 20 * HOUR_MS;
  const crossedPrice = (getPriceAt('ETH/USD', earlierTime) + getPriceAt('ETH/USD', now)) / 2;
  const alerts = [
    createAlert('BTC/USDT', getPriceAt('BTC/USDT', now) * 1.008, now),
    createAlert('SOL/USDT', getPriceAt('SOL/USDT', now) * 0.94, now),
    createAlert('ETH/USD', crossedPrice, earlierTime),
  ];
  return syncSignalCursors(
    { ...EMPTY_USER_DATA, instruments, positions, alerts },
    now - 4 * DAY_MS,
  );
}
