import { max, min } from 'd3-array';
import type { AccessibilityProps } from 'react-native';

import { clampValue } from '../../engine/numbers';
import { TIMEFRAME_SPOKEN_LABELS } from '../../format/labels';
import type { Locale } from '../../format/locale';
import { formatCandleTime } from '../../format/time';
import type { ChartFrame } from './geometry/chartFrame';
import { formatAxisPrice } from './geometry/chartLayout';
import { getVisibleRange } from './geometry/viewport';

const CANDLE_ACTIONS = [
  { name: 'previousCandle', label: 'Previous candle' },
  { name: 'nextCandle', label: 'Next candle' },
];

interface ChartAccessibilityOptions {
  frame: ChartFrame;
  locale: Locale;
  summary: string;
  selectedIndex: number | undefined;
  onSelectCandle: (openTime: number) => void;
}

function describeVisibleCandles({ data, indexScale }: ChartFrame, locale: Locale): string {
  const { start, end } = getVisibleRange(indexScale, data.candles.length);
  const candles = data.candles.slice(start, end);
  const startTime = formatCandleTime(candles[0]!.openTime, data.timeframe, locale);
  const endTime = formatCandleTime(candles.at(-1)!.openTime, data.timeframe, locale);
  const highest = max(candles, ({ high }) => high)!;
  const lowest = min(candles, ({ low }) => low)!;
  return `From ${startTime} to ${endTime}, high ${formatAxisPrice(highest, data, locale)}, low ${formatAxisPrice(lowest, data, locale)}`;
}

/** A screen reader reads the chart as one image, and moves the crosshair with its actions. */
export function getChartAccessibilityProps(options: ChartAccessibilityOptions): AccessibilityProps {
  const { frame, locale, summary, selectedIndex, onSelectCandle } = options;
  const { candles, timeframe } = frame.data;
  return {
    accessible: true,
    role: 'img',
    'aria-label': `${TIMEFRAME_SPOKEN_LABELS[timeframe]} chart. ${summary}. ${describeVisibleCandles(frame, locale)}.`,
    accessibilityActions: CANDLE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      const lastIndex = candles.length - 1;
      const step = nativeEvent.actionName === 'nextCandle' ? 1 : -1;
      const index = clampValue((selectedIndex ?? lastIndex) + step, 0, lastIndex);
      onSelectCandle(candles[index]!.openTime);
    },
  };
}
