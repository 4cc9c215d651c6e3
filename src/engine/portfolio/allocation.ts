import { sum } from 'd3-array';

import type { Instrument } from '../instrument';
import type { Holding } from './portfolio';

const MAX_SLICE_COUNT = 7;

export interface AllocationSlice {
  /** Null for the remainder, which combines the smallest holdings. */
  instrument: Instrument | null;
  /** The slice's part of the total value, from 0 to 1. */
  fraction: number;
}

/**
 * Divides the priced `holdings` of one currency, which are ordered largest first, into at most
 * seven slices. With more holdings than that, the seventh slice is the remainder.
 */
export function calculateAllocation(holdings: readonly Holding[]): AllocationSlice[] {
  const totalValue = sum(holdings, ({ valuation }) => valuation?.value);
  // Quantities from an edited backup can overflow or underflow the total.
  if (totalValue === 0 || totalValue === Infinity) return [];

  const slices = holdings.flatMap(({ instrument, valuation }) =>
    valuation ? [{ instrument, fraction: valuation.value / totalValue }] : [],
  );
  if (slices.length <= MAX_SLICE_COUNT) return slices;

  const remainderIndex = MAX_SLICE_COUNT - 1;
  const remainderFraction = sum(slices.slice(remainderIndex), ({ fraction }) => fraction);
  return [...slices.slice(0, remainderIndex), { instrument: null, fraction: remainderFraction }];
}
