import type { AnalysisResult } from '../engine/analysis/analyzeCandles';
import { calculateChangePct } from '../engine/numbers';
import type { Locale } from './locale';
import { formatPercent, formatPrice } from './numbers';
import { parseDecimal } from './parseDecimal';

export interface Level {
  name: string;
  /** Exactly the value that `priceText` shows, so an alert at `price` has no hidden digits. */
  price: number;
  priceText: string;
  /** The move from the current price to the level. */
  distanceText: string;
}

/** Returns the rows of "Levels to watch": Kijun, cloud top and cloud bottom. */
export function formatLevels(
  { kijun, spanA, spanB }: AnalysisResult,
  currentPrice: number,
  locale: Locale,
): Level[] {
  function formatLevel(name: string, exactPrice: number): Level {
    const priceText = formatPrice(exactPrice, locale);
    // `parseDecimal` reads every positive price that `formatPrice` writes.
    const price = parseDecimal(priceText, locale.decimalSeparator)!;
    const distanceText = formatPercent(calculateChangePct(currentPrice, price), locale);
    return { name, price, priceText, distanceText };
  }

  return [
    formatLevel('Kijun', kijun),
    formatLevel('Cloud top', Math.max(spanA, spanB)),
    formatLevel('Cloud bottom', Math.min(spanA, spanB)),
  ];
}
