// Screen readers announce the library's own versions of these parts as sliders, and cannot
// reliably activate its backdrop.
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { radius } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

/** The library's snap index of a closed sheet. An open sheet has index 0. */
export const CLOSED_INDEX = -1;

const SCRIM_OPACITY = 0.5;

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

export function SheetBackdrop({ animatedIndex, style, onPress }: SheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [CLOSED_INDEX, 0], [0, SCRIM_OPACITY]),
  }));
  return (
    <Pressable
      role="button"
      aria-label="Dismiss"
      onPress={onPress}
      // Otherwise VoiceOver taps the centre of the backdrop, which a tall sheet covers.
      onAccessibilityTap={onPress}
      style={style}
    >
      <Animated.View style={[styles.scrim, { backgroundColor: colors.scrim }, animatedStyle]} />
    </Pressable>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

export function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.controlOutline }]} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  background: { borderRadius: radius.card },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.pill,
    opacity: 0.5,
  },
});
