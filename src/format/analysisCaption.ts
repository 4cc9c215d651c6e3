import { isSameDay } from 'date-fns/isSameDay';

import { getCloseTime, type Candle } from '../engine/candle';
import type { ItemContext } from './analysisItems';
import { TIMEFRAME_LABELS } from './labels';
import { formatCandleTime, formatClockTime } from './time';

/** Names the analysed candle: "1H · candle closed at 09:00" or "1H · candle of Jan 7, 12:00". */
export function formatAnalysisCaption(
  candle: Candle,
  { timeframe, isReplay, locale }: ItemContext,
  now: number,
): string {
  const closeTime = getCloseTime(candle, timeframe);
  const showsCloseTime = !isReplay && timeframe !== '1d' && isSameDay(closeTime, now);
  const candleTime = showsCloseTime
    ? `closed at ${formatClockTime(closeTime, locale)}`
    : `of ${formatCandleTime(candle.openTime, timeframe, locale)}`;
  return `${TIMEFRAME_LABELS[timeframe]} · candle ${candleTime}`;
}
