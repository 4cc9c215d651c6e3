import { z } from 'zod/v3';

import { ASSET_FILTERS } from '../engine/instrument';
import type { WidgetSnapshot } from '../engine/widgetSnapshot';
import { createCache, type Cache, type CacheServices } from './cache';
import { WIDGET_SNAPSHOT_KEY } from './keys';
import { timeSchema } from './userDataSchema';

const figureSchema = z.number().nullable();

const totalSchema = z.object({
  currency: z.string(),
  totalValue: figureSchema,
  totalPnl: figureSchema,
  pnlPct: figureSchema,
  dayChangePct: figureSchema,
  excludedCount: z.number(),
});

const rowSchema = z.object({
  kind: z.enum(['crypto', 'stock']),
  symbol: z.string(),
  currency: z.string(),
  price: figureSchema,
  pnl: figureSchema,
  pnlPct: figureSchema,
});

const snapshotSchema = z.object({
  filter: z.enum(ASSET_FILTERS),
  showAmounts: z.boolean(),
  totals: z.array(totalSchema),
  topRows: z.array(rowSchema),
  updatedAt: timeSchema.nullable(),
});

export function createWidgetSnapshotCache(services: CacheServices): Cache<WidgetSnapshot> {
  return createCache<WidgetSnapshot>(services, WIDGET_SNAPSHOT_KEY, {
    decode: (json) => snapshotSchema.parse(json),
    encode: (snapshot) => snapshot,
  });
}
