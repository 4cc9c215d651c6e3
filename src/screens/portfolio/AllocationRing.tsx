import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import type { ColoredSlice } from './useAllocation';

const STROKE_WIDTH_RATIO = 0.16;
const SLICE_GAP = 2;

interface AllocationRingProps {
  /** Without slices, an empty track is drawn. */
  slices: readonly ColoredSlice[];
  size: number;
}

/** Runs clockwise from the top. Screen readers get the same figures from the legend. */
export function AllocationRing({ slices, size }: AllocationRingProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = size * STROKE_WIDTH_RATIO;
  const radius = (size - strokeWidth) / 2;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * radius;
  const gap = slices.length > 1 ? SLICE_GAP : 0;

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        {slices.length === 0 && <Circle {...circle} stroke={colors.border} />}
        {slices.map(({ color, fraction }, index) => {
          const startFraction = sum(slices.slice(0, index), (slice) => slice.fraction);
          const arcStart = startFraction * circumference + gap / 2;
          const arcLength = Math.max(0, fraction * circumference - gap);
          return (
            <Circle
              key={color}
              {...circle}
              stroke={color}
              strokeDasharray={[arcLength, circumference - arcLength]}
              strokeDashoffset={circumference - arcStart}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '-90deg' }] },
});
