/** One value per bar index; null while the indicator has too few candles. */
export type IndicatorSeries = readonly (number | null)[];

export function createEmptySeries(length: number): (number | null)[] {
  return new Array<number | null>(length).fill(null);
}
