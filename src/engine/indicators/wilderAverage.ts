/** The period of RSI and ATR, and the bar index of their first value. */
export const WILDER_PERIOD = 14;

/**
 * Adds the value of bar `index` (from 1) to a Wilder average that starts at 0. Bars 1 to 14
 * accumulate the seed, their simple mean; each later bar is smoothed in with weight 1/14.
 */
export function updateWilderAverage(average: number, value: number, index: number): number {
  return average + (index <= WILDER_PERIOD ? value : value - average) / WILDER_PERIOD;
}
