/** Up to five letters, with an optional share class. Services differ in its separator. */
const TICKER_PATTERN = /^\$?([A-Z]{1,5}(?:[.-][A-Z]{1,3})?)[.-]?$/;

/** Returns the US ticker in `text`, or null. A leading "$" and a trailing separator are ignored. */
export function parseStockTicker(text: string): string | null {
  return TICKER_PATTERN.exec(text.normalize('NFKC').trim().toUpperCase())?.[1] ?? null;
}
