import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampValue } from '../../../engine/numbers';
import { MAX_COLUMN_WIDTH } from '../../../theme/layout';
import { MAX_FONT_SCALE } from '../../../theme/typography';
import type { Detail } from '../useDetail';
import { useMeasuredSize } from '../useMeasuredSize';
import { CrosshairReadout } from './CrosshairReadout';
import { PriceSummary } from './PriceSummary';

const BASE_SIZE = { width: 358, height: 64 };
const MIN_INLINE_WIDTH = 440;

/** The price and ATR, or the candle under the crosshair. Both take the same height. */
export function KeyFigures({ detail }: { detail: Detail }): ReactNode {
  const { instrument, timeframe, selectedCandle } = detail;
  const fontScale = clampValue(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const [{ width }, measuredViewProps] = useMeasuredSize(BASE_SIZE);
  return (
    <View
      {...measuredViewProps}
      style={[styles.figures, { minHeight: BASE_SIZE.height * fontScale }]}
    >
      {selectedCandle ? (
        <CrosshairReadout instrumentId={instrument.id} candle={selectedCandle} width={width} />
      ) : (
        <PriceSummary
          instrument={instrument}
          timeframe={timeframe}
          isInline={width >= MIN_INLINE_WIDTH * fontScale}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: MAX_COLUMN_WIDTH, justifyContent: 'center' },
});
