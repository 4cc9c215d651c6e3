import type { AnalysisResult } from '../engine/analysis/analyzeCandles';
import { calculateChangePct } from '../engine/numbers';
import type { Locale } from './locale';
import { formatPercent, formatPrice, roundPrice } from './numbers';

export interface Level {
  name: string;
  /** Exactly the value that `priceText` shows, so an alert at `price` has no hidden digits. */
  price: number;
  priceText: string;
  /** The move from the last price to the level. */
  distanceText: string;
}

interface LastPrice {
  /** Without a price, distances are measured from the last close. */
  price: number | null;
  tickSize: number | null;
}

/** Returns the rows of "Levels to watch": Kijun, cloud top and cloud bottom. */
export function formatLevels(
  { close, kijun, spanA, spanB }: AnalysisResult,
  { price: lastPrice, tickSize }: LastPrice,
  locale: Locale,
): Level[] {
  function formatLevel(name: string, calculatedPrice: number): Level {
    const price = roundPrice(calculatedPrice, tickSize);
    return {
      name,
      price,
      priceText: formatPrice(price, locale, tickSize),
      distanceText: formatPercent(calculateChangePct(lastPrice ?? close, price), locale),
    };
  }

  return [
    formatLevel('Kijun', kijun),
    formatLevel('Cloud top', Math.max(spanA, spanB)),
    formatLevel('Cloud bottom', Math.min(spanA, spanB)),
  ];
}
