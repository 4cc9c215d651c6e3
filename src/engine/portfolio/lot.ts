import type { Position } from '../userData';

/** Removes floating-point error from a sum: 0.1 + 0.2 is 0.3. */
const QUANTITY_SIGNIFICANT_DIGITS = 15;
/** Keeps a cost of up to 10 million exact to the cent, and the price short enough to edit. */
const AVERAGE_PRICE_SIGNIFICANT_DIGITS = 10;

/** A quantity that was bought at one average price. */
export type Lot = Pick<Position, 'quantity' | 'avgPrice'>;

export function calculateCost({ quantity, avgPrice }: Lot): number {
  return quantity * avgPrice;
}

/** Returns the total quantity at the quantity-weighted average price. */
export function mergeLots(first: Lot, second: Lot): Lot {
  const quantity = first.quantity + second.quantity;
  const avgPrice = (calculateCost(first) + calculateCost(second)) / quantity;
  return {
    quantity: Number(quantity.toPrecision(QUANTITY_SIGNIFICANT_DIGITS)),
    avgPrice: Number(avgPrice.toPrecision(AVERAGE_PRICE_SIGNIFICANT_DIGITS)),
  };
}
