import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

interface TouchSurfaceProps {
  viewportGesture: ComposedGesture;
  crosshairGesture: ComposedGesture;
}

/** Memoised, because every render of a `GestureDetector` reconfigures its native handlers. */
export const TouchSurface = memo(function TouchSurface({
  viewportGesture,
  crosshairGesture,
}: TouchSurfaceProps): ReactNode {
  return (
    <GestureDetector gesture={Gesture.Race(viewportGesture, crosshairGesture)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
