import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { radius, spacing } from '../../../theme/layout';

const CANDLE_COUNT = 16;

/** A rising wave, in percent of the pane's height. */
const CANDLE_SHAPES = range(CANDLE_COUNT).map((index) => ({
  top: 55 - index * 2.6 + Math.sin(index * 0.9) * 12,
  height: 20 + Math.cos(index * 2.1) * 7,
}));

export function ChartSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading the chart" style={styles.chart}>
      <View style={styles.candles}>
        {CANDLE_SHAPES.map(({ top, height }, index) => (
          <View key={index} style={{ top: `${top}%`, height: `${height}%` }}>
            <Skeleton width={10} height="100%" borderRadius={3} />
          </View>
        ))}
      </View>
      <Skeleton width="100%" height="16%" borderRadius={radius.tile} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, gap: spacing.lg, padding: spacing.lg },
  candles: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
});
