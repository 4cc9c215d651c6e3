import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { durationMs } from '../theme/motion';
import { useTheme } from '../theme/ThemeProvider';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ScoreRingProps extends PropsWithChildren {
  /** 0 to 100; null draws only the track. */
  score: number | null;
  size?: number;
  strokeWidth?: number;
}

/** Fills clockwise from the top, around its children. */
export function ScoreRing({
  score,
  size = 48,
  strokeWidth = 3,
  children,
}: ScoreRingProps): ReactNode {
  const { colors } = useTheme();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const filledFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));

  useEffect(() => {
    filledFraction.set(withTiming((score ?? 0) / 100, { duration: durationMs.long }));
  }, [filledFraction, score]);

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {score !== null && (
            <AnimatedCircle
              {...circle}
              stroke={colors.scoreRing}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
