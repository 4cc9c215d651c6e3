import { z } from 'zod/v3';

import {
  ASSET_FILTERS,
  EXCHANGE_IDS,
  getInstrumentId,
  STOCK_SOURCE_ID,
} from '../engine/instrument';
import { TIMEFRAMES } from '../engine/timeframe';
import {
  ALERT_DIRECTIONS,
  ALERT_STATES,
  MARKET_SORTS,
  MAX_BROKER_LENGTH,
  MAX_NOTE_LENGTH,
  SIGNAL_KINDS,
  TREND_DIRECTIONS,
  type UserData,
} from '../engine/userData';
import { MAX_ENTERED_VALUE, MIN_ENTERED_VALUE } from '../format/decimalField';

/** The largest time that `Date` can represent. */
const MAX_TIME = 8.64e15;

export const timeSchema = z.number().min(0).max(MAX_TIME);
export const positiveNumberSchema = z.number().positive().finite();
const enteredNumberSchema = z.number().min(MIN_ENTERED_VALUE).max(MAX_ENTERED_VALUE);
const identifierSchema = z.string().min(1).max(100);

const instrumentFields = {
  id: identifierSchema,
  base: identifierSchema,
  quote: identifierSchema,
  displaySymbol: identifierSchema,
  isFavourite: z.boolean(),
  sortIndex: z.number().int(),
  createdAt: timeSchema,
};

const instrumentSchema = z
  .discriminatedUnion('kind', [
    z.object({
      ...instrumentFields,
      kind: z.literal('crypto'),
      primarySource: z.enum(EXCHANGE_IDS),
    }),
    z.object({
      ...instrumentFields,
      kind: z.literal('stock'),
      primarySource: z.literal(STOCK_SOURCE_ID),
    }),
  ])
  .refine((instrument) => instrument.id === getInstrumentId(instrument), {
    message: 'id does not match base and quote',
    path: ['id'],
  });

const alertSchema = z.object({
  id: identifierSchema,
  instrumentId: identifierSchema,
  direction: z.enum(ALERT_DIRECTIONS),
  target: enteredNumberSchema,
  state: z.enum(ALERT_STATES),
  createdAt: timeSchema,
  armedAt: timeSchema,
  checkedThrough: timeSchema,
  triggeredAt: timeSchema.nullable(),
  triggerPrice: positiveNumberSchema.nullable(),
  notified: z.boolean(),
  seen: z.boolean(),
});

const signalSchema = z.object({
  id: z.string().min(1),
  instrumentId: identifierSchema,
  timeframe: z.enum(TIMEFRAMES),
  kind: z.enum(SIGNAL_KINDS),
  detail: z.enum(TREND_DIRECTIONS),
  candleTime: timeSchema,
  price: positiveNumberSchema,
  notified: z.boolean(),
  seen: z.boolean(),
});

const signalCursorSchema = z.object({
  instrumentId: identifierSchema,
  timeframe: z.enum(TIMEFRAMES),
  scannedThrough: timeSchema,
});

const positionSchema = z.object({
  id: identifierSchema,
  instrumentId: identifierSchema,
  quantity: enteredNumberSchema,
  avgPrice: enteredNumberSchema,
  broker: z.string().max(MAX_BROKER_LENGTH),
  currency: identifierSchema,
  note: z.string().max(MAX_NOTE_LENGTH),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

const settingsSchema = z.object({
  defaultSource: z.enum(EXCHANGE_IDS),
  fallbackEnabled: z.boolean(),
  scoreTimeframe: z.enum(TIMEFRAMES),
  marketSort: z.enum(MARKET_SORTS),
  // A repeated timeframe would get two cursors, and each of its signals would be found twice.
  signalTimeframes: z
    .array(z.enum(TIMEFRAMES))
    .refine((timeframes) => new Set(timeframes).size === timeframes.length, 'duplicate timeframe'),
  backgroundChecks: z.boolean(),
  lastBackgroundRun: timeSchema.nullable(),
  lastCheckedAt: timeSchema.nullable(),
  hideAmounts: z.boolean(),
  chartHintDismissed: z.boolean(),
  widgetFilter: z.enum(ASSET_FILTERS),
  widgetShowAmounts: z.boolean().nullable(),
});

/** Checks each record alone; `findIntegrityProblem` checks the relations between records. */
export const userDataSchema = z.object({
  instruments: z.array(instrumentSchema),
  alerts: z.array(alertSchema),
  signals: z.array(signalSchema),
  signalCursors: z.array(signalCursorSchema),
  positions: z.array(positionSchema),
  settings: settingsSchema,
}) satisfies z.ZodType<UserData>;
