import {
  applyPriceObservations,
  findMissingTimeframe,
  getAlertCheckTimes,
} from '../../engine/alerts/alertCheck';
import type { PriceObservation } from '../../engine/alerts/crossing';
import type { Instrument } from '../../engine/instrument';
import type { Quote } from '../../engine/quote';
import type { CandleSeries } from '../../engine/series';
import { applySeriesObservations, getSignalScanTimes } from '../../engine/signals/signalScan';
import type { Timeframe } from '../../engine/timeframe';
import { PRIORITY } from '../../market/requestQueue';
import type { CheckContext } from './checkContext';
import { runUntilDeadline } from './deadline';
import { runCheckStep } from './runCheckStep';

// In both steps, a request that has not answered by `deadline` counts as failed.

/** By instrument id. A failed request resolves to null. */
export type QuoteRequests = ReadonlyMap<string, Promise<Quote | null>>;

type SeriesFetcher = (instrument: Instrument, timeframe: Timeframe) => Promise<CandleSeries | null>;

function createSeriesFetcher({ series }: CheckContext, deadline: number): SeriesFetcher {
  return (instrument, timeframe) =>
    runUntilDeadline(deadline, () =>
      series.refreshSeriesIfDue(instrument, timeframe, PRIORITY.check),
    );
}

/** Fetches 5M candles, then longer timeframes until they reach back to `checkedThrough`. */
async function fetchUncheckedSeries(
  fetchSeries: SeriesFetcher,
  instrument: Instrument,
  checkedThrough: number,
): Promise<CandleSeries[]> {
  const seriesList: CandleSeries[] = [];
  let timeframe = findMissingTimeframe(seriesList, checkedThrough);
  while (timeframe) {
    const series = await fetchSeries(instrument, timeframe);
    if (!series) break;
    seriesList.push(series);
    timeframe = findMissingTimeframe(seriesList, checkedThrough);
  }
  return seriesList;
}

/** Checks the active alerts of the instruments in `quoteRequests`. */
export function checkAlerts(
  context: CheckContext,
  quoteRequests: QuoteRequests,
  deadline: number,
): Promise<void> {
  const fetchSeries = createSeriesFetcher(context, deadline);
  const allCheckTimes = [...getAlertCheckTimes(context.userData.getData())];
  return runCheckStep(context, {
    checkTimes: new Map(allCheckTimes.filter(([instrumentId]) => quoteRequests.has(instrumentId))),
    fetchObservation: async (instrument, checkedThrough): Promise<PriceObservation> => ({
      quote: await quoteRequests.get(instrument.id)!,
      seriesList: await fetchUncheckedSeries(fetchSeries, instrument, checkedThrough),
    }),
    applyObservations: applyPriceObservations,
  });
}

/** Scans the closed candles of each favourite on the signal timeframes. */
export function checkSignals(context: CheckContext, deadline: number): Promise<void> {
  const fetchSeries = createSeriesFetcher(context, deadline);
  const data = context.userData.getData();
  return runCheckStep(context, {
    checkTimes: getSignalScanTimes(data),
    fetchObservation: async (instrument): Promise<readonly CandleSeries[]> => {
      const seriesList = await Promise.all(
        data.settings.signalTimeframes.map((timeframe) => fetchSeries(instrument, timeframe)),
      );
      return seriesList.filter((series) => series !== null);
    },
    applyObservations: applySeriesObservations,
  });
}
