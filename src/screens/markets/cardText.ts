import type { Instrument } from '../../engine/instrument';
import {
  formatHistoryProgress,
  formatSummaryLine,
  SHORT_HISTORY_TITLE,
} from '../../format/headline';
import { describeMarketError } from '../../market/describeMarketError';
import type { PriceView } from '../../state/hooks/usePrice';
import type { SeriesView } from '../../state/hooks/useSeries';

/** Returns what the chart says, or why it says nothing. Returns null during the first load. */
export function formatCardLine(
  instrument: Instrument,
  { status }: Pick<PriceView, 'status'>,
  { series, analysis, errorKind }: SeriesView,
): string | null {
  if (status === 'not_trading' && instrument.kind === 'crypto') {
    return 'Tap to choose another source';
  }
  if (!series) {
    return errorKind && describeMarketError({ kind: errorKind, source: instrument.primarySource });
  }
  if (!analysis) {
    return `${SHORT_HISTORY_TITLE} · ${formatHistoryProgress(series.closedCandles.length)}`;
  }
  const hasSessionGaps = instrument.kind === 'stock';
  return formatSummaryLine(analysis, { timeframe: series.timeframe, hasSessionGaps });
}
