import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 640;

/** In a wide window the figures fit in the header, and the timeframe tabs beside the legend. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}
