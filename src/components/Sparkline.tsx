import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChangeTone } from '../format/numbers';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { buildSparklinePaths } from './sparklineGeometry';

const HEIGHT = 32;
const MIN_WIDTH = 32;
const MAX_WIDTH = 88;
const STROKE_WIDTH = 1.5;

const LINE_COLORS: Record<ChangeTone, ColorName> = {
  gain: 'candleUp',
  loss: 'candleDown',
  neutral: 'controlOutline',
};

interface SparklineProps {
  values: readonly number[];
  tone: ChangeTone;
}

function SparklineSvg({ values, tone, width }: SparklineProps & { width: number }): ReactNode {
  const color = useTheme().colors[LINE_COLORS[tone]];
  const gradientId = useId();
  const paths = buildSparklinePaths(values, { width, height: HEIGHT, inset: STROKE_WIDTH });
  return (
    <Svg width={width} height={HEIGHT} style={styles.svg}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={paths.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={paths.linePath}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Takes the width that the other items of its row leave, and is blank when that is too narrow. */
export function Sparkline({ values, tone }: SparklineProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      {width >= MIN_WIDTH && values.length > 1 && (
        <SparklineSvg values={values} tone={tone} width={width} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, maxWidth: MAX_WIDTH, height: HEIGHT, marginLeft: 'auto' },
  svg: { position: 'absolute' },
});
