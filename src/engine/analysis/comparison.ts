import { compareValues } from '../numbers';

export type Comparison = 'above' | 'equal' | 'below';

export function getComparison(value: number, reference: number): Comparison {
  const sign = compareValues(value, reference);
  if (sign === 0) return 'equal';
  return sign === 1 ? 'above' : 'below';
}
