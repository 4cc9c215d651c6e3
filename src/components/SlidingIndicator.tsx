import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { spring } from '../theme/motion';

interface SlidingIndicatorProps extends PropsWithChildren {
  index: number;
  slotCount: number;
}

/** Slides its children to slot `index` of a parent row whose slots have equal widths. */
export function SlidingIndicator({ index, slotCount, children }: SlidingIndicatorProps): ReactNode {
  const animatedIndex = useSharedValue(index);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedIndex.get() * 100}%` }],
  }));

  useEffect(() => {
    animatedIndex.set(withSpring(index, spring.indicator));
  }, [animatedIndex, index]);

  return (
    <Animated.View style={[styles.slot, { width: `${100 / slotCount}%` }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
