import type { AssetFilter, ExchangeId, Instrument } from './instrument';
import type { Timeframe } from './timeframe';

export const ALERT_DIRECTIONS = ['above', 'below'] as const;
export type AlertDirection = (typeof ALERT_DIRECTIONS)[number];
export const ALERT_STATES = ['active', 'triggered', 'disabled'] as const;

/** All times are server times. */
export interface PriceAlert {
  id: string;
  instrumentId: string;
  direction: AlertDirection;
  target: number;
  state: (typeof ALERT_STATES)[number];
  createdAt: number;
  armedAt: number;
  /** A check reads the candles that open at or after this time. */
  checkedThrough: number;
  triggeredAt: number | null;
  /** The last price, or the candle's high or low, that went past `target`. */
  triggerPrice: number | null;
  /** False from a trigger until its notification has been sent. */
  notified: boolean;
  /** False from a trigger until the user has opened the Alerts tab. */
  seen: boolean;
}

export const SIGNAL_KINDS = ['cross', 'divergence', 'cloud_break'] as const;
export type SignalKind = (typeof SIGNAL_KINDS)[number];
export const TREND_DIRECTIONS = ['bull', 'bear'] as const;
export type TrendDirection = (typeof TREND_DIRECTIONS)[number];

export interface SignalEvent {
  id: string;
  instrumentId: string;
  timeframe: Timeframe;
  kind: SignalKind;
  /** The direction of the event. Its sentence is formatted from `kind` and `detail`. */
  detail: TrendDirection;
  /** Close time of the event's candle. */
  candleTime: number;
  /** Close price of the event's candle. */
  price: number;
  notified: boolean;
  seen: boolean;
}

export interface SignalCursor {
  instrumentId: string;
  timeframe: Timeframe;
  /** Candles that close after this server time have not been scanned. */
  scannedThrough: number;
}

export const MAX_BROKER_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

export interface Position {
  id: string;
  instrumentId: string;
  quantity: number;
  avgPrice: number;
  broker: string;
  /** Always the instrument's quote currency. */
  currency: string;
  note: string;
  createdAt: number;
  updatedAt: number;
}

export const MARKET_SORTS = ['manual', 'score', 'change'] as const;
export type MarketSort = (typeof MARKET_SORTS)[number];

export interface Settings {
  defaultSource: ExchangeId;
  fallbackEnabled: boolean;
  scoreTimeframe: Timeframe;
  marketSort: MarketSort;
  signalTimeframes: readonly Timeframe[];
  backgroundChecks: boolean;
  /** Device time. */
  lastBackgroundRun: number | null;
  /** Device time of the last check of alerts and signals that reached a source. */
  lastCheckedAt: number | null;
  hideAmounts: boolean;
  chartHintDismissed: boolean;
  widgetFilter: AssetFilter;
  /** Null selects the platform's default, so a backup does not carry iOS's default to Android. */
  widgetShowAmounts: boolean | null;
}

/** Everything that the user has entered. It is stored and validated as one document. */
export interface UserData {
  /** Ordered by `sortIndex`. */
  instruments: readonly Instrument[];
  alerts: readonly PriceAlert[];
  signals: readonly SignalEvent[];
  /** One per favourite instrument and signal timeframe. */
  signalCursors: readonly SignalCursor[];
  positions: readonly Position[];
  settings: Settings;
}

export const EMPTY_USER_DATA: UserData = {
  instruments: [],
  alerts: [],
  signals: [],
  signalCursors: [],
  positions: [],
  settings: {
    defaultSource: 'binance',
    fallbackEnabled: true,
    scoreTimeframe: '1h',
    marketSort: 'manual',
    signalTimeframes: ['4h', '1d'],
    backgroundChecks: true,
    lastBackgroundRun: null,
    lastCheckedAt: null,
    hideAmounts: false,
    chartHintDismissed: false,
    widgetFilter: 'all',
    widgetShowAmounts: null,
  },
};
