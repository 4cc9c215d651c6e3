import { sum } from 'd3-array';

import type { Quote } from '../quote';
import { calculateCost, type Lot } from './lot';

/** Amounts in one currency. */
export interface Valuation {
  cost: number;
  value: number;
  pnl: number;
  pnlPct: number;
  /** Null when the change of a price is unknown. */
  dayChange: number | null;
  dayChangePct: number | null;
}

function createValuation(cost: number, value: number, dayChange: number | null): Valuation {
  const pnl = value - cost;
  const dayChangePct = dayChange === null ? null : (dayChange / (value - dayChange)) * 100;
  return { cost, value, pnl, pnlPct: (pnl / cost) * 100, dayChange, dayChangePct };
}

/** A `changePct` that an exchange rounded to −100 determines no previous value. */
function calculateDayChange(value: number, changePct: number | null): number | null {
  if (changePct === null || changePct <= -100) return null;
  return value - value / (1 + changePct / 100);
}

export function calculateValuation(
  lot: Lot,
  { price, changePct }: Pick<Quote, 'price' | 'changePct'>,
): Valuation {
  const value = price * lot.quantity;
  return createValuation(calculateCost(lot), value, calculateDayChange(value, changePct));
}

/** Sums valuations in one currency, skipping nulls. Returns null when nothing remains. */
export function sumValuations(valuations: readonly (Valuation | null)[]): Valuation | null {
  const known = valuations.filter((valuation) => valuation !== null);
  if (known.length === 0) return null;
  const hasDayChange = known.every(({ dayChange }) => dayChange !== null);
  return createValuation(
    sum(known, ({ cost }) => cost),
    sum(known, ({ value }) => value),
    hasDayChange ? sum(known, ({ dayChange }) => dayChange) : null,
  );
}
