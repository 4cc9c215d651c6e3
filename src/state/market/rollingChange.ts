import { STOCK_SOURCE_ID, type Instrument } from '../../engine/instrument';
import { calculateRollingChangePct, type Quote } from '../../engine/quote';
import type { Timeframe } from '../../engine/timeframe';
import { PRIORITY } from '../../market/requestQueue';
import type { SeriesStore } from './seriesStore';

// Kraken's ticker has no rolling 24 h change, so the change is derived from cached candles.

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
  if (quote.changePct !== null || quote.source === STOCK_SOURCE_ID) return quote;
  const changePct =
    findChangePct(quote, instrumentId, '5m', seriesStore) ??
    findChangePct(quote, instrumentId, '1h', seriesStore);
  return changePct === null ? quote : { ...quote, changePct };
}

/**
 * Loads the series that hold the price 24 h before `quote`, and calls `onLoad` after each: first
 * 1H, which the list usually requests anyway, then the more exact 5M. One fetch lasts for a day.
 */
export async function loadRollingChangeSeries(
  quote: Quote,
  instrument: Instrument,
  seriesStore: SeriesStore,
  onLoad: () => void,
): Promise<void> {
  if (instrument.kind === 'stock') return;
  for (const timeframe of ['1h', '5m'] as const) {
    await seriesStore.loadSeries(instrument.id, timeframe);
    if (findChangePct(quote, instrument.id, timeframe, seriesStore) === null) {
      await seriesStore.refreshSeriesIfDue(instrument, timeframe, PRIORITY.idle);
    }
    onLoad();
  }
}
