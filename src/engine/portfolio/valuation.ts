import { sum } from 'd3-array';

import type { Quote } from '../quote';
import type { Position } from '../userData';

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

export function calculateValuation(
  { quantity, avgPrice }: Pick<Position, 'quantity' | 'avgPrice'>,
  { price, changePct }: Pick<Quote, 'price' | 'changePct'>,
): Valuation {
  const value = price * quantity;
  const dayChange = changePct === null ? null : value - value / (1 + changePct / 100);
  return createValuation(avgPrice * quantity, value, dayChange);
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
