import type { TrendDirection } from '../../../engine/userData';
import type { ColorName } from '../../../theme/colors';

export const CANDLE_COLORS: Record<TrendDirection, ColorName> = {
  bull: 'candleUp',
  bear: 'candleDown',
};

/** For markers and text, which need more contrast than candles. */
export const SIGNAL_COLORS: Record<TrendDirection, ColorName> = { bull: 'gain', bear: 'loss' };
