import { STOCK_SOURCE_ID, type Instrument } from '../../engine/instrument';
import { calculateRollingChangePct, type Quote } from '../../engine/quote';
import type { Timeframe } from '../../engine/timeframe';
import { PRIORITY } from '../../market/requestQueue';
import type { SeriesStore } from './seriesStore';

// Kraken's ticker has no rolling 24 h change, so the change is derived from cached candles.

function lacksRollingChange({ changePct, source }: Quote): boolean {
  return changePct === null && source !== STOCK_SOURCE_ID;
}

function findChangePct(
  quote: Quote,
  instrumentId: string,
  timeframe: Timeframe,
  seriesStore: SeriesStore,
): number | null {
  const series = seriesStore.getSeries(instrumentId, timeframe);
  return series?.source === quote.source ? calculateRollingChangePct(quote, series) : null;
}

/** Fills a missing `changePct` of a crypto quote. Returns `quote` itself when nothing changes. */
export function addRollingChange(
  quote: Quote,
  instrumentId: string,
  seriesStore: SeriesStore,
): Quote {
  if (!lacksRollingChange(quote)) return quote;
  const changePct =
    findChangePct(quote, instrumentId, '5m', seriesStore) ??
    findChangePct(quote, instrumentId, '1h', seriesStore);
  return changePct === null ? quote : { ...quote, changePct };
}

/** Reads the cached series that holds the price 24 h before `quote`. It sends no request. */
export async function loadReferenceSeries(
  quote: Quote,
  instrumentId: string,
  seriesStore: SeriesStore,
): Promise<void> {
  if (!lacksRollingChange(quote)) return;
  await seriesStore.loadSeries(instrumentId, '5m');
  if (findChangePct(quote, instrumentId, '5m', seriesStore) === null) {
    await seriesStore.loadSeries(instrumentId, '1h');
  }
}

/**
 * Fetches the series that hold the price 24 h before `quote`, and calls `onFetch` after each: first
 * 1H, which the list usually requests anyway, then the more exact 5M. One fetch lasts for a day.
 */
export async function fetchReferenceSeries(
  quote: Quote,
  instrument: Instrument,
  seriesStore: SeriesStore,
  onFetch: () => void,
): Promise<void> {
  const hasReference = (timeframe: Timeframe): boolean =>
    findChangePct(quote, instrument.id, timeframe, seriesStore) !== null;
  if (!lacksRollingChange(quote) || hasReference('5m')) return;
  for (const timeframe of ['1h', '5m'] as const) {
    if (hasReference(timeframe)) continue;
    await seriesStore.refreshSeriesIfDue(instrument, timeframe, PRIORITY.idle);
    onFetch();
  }
}
