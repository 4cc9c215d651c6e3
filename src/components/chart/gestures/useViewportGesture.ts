import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ChartFrame } from '../geometry/chartFrame';
import { panViewport, zoomViewport, type AnchorUpdate } from '../geometry/viewport';
import { useStableCallback } from './useStableCallback';

const PAN_ACTIVATION_DISTANCE = 8;
/** A touch that first moves this far vertically is left to the page's scroll view. */
const SCROLL_ACTIVATION_DISTANCE = 12;
/** The iOS back swipe has no priority over the pan, so the pan ignores this strip at the left. */
const BACK_SWIPE_WIDTH = 16;
/** `withDecay` compounds this on every frame: its default of 0.998 ends a fling within 0.3 s. */
const DECELERATION = 0.9998;

interface ViewportGesture {
  gesture: ComposedGesture;
  stopMomentum: () => void;
}

/** Pans with momentum, and zooms around the fingers. */
export function useViewportGesture(
  { data, layout }: ChartFrame,
  onAnchorUpdate: (update: AnchorUpdate) => void,
): ViewportGesture {
  const { timeframe } = data;
  // Changes are sent as increments, so a refresh in the middle of a gesture causes no jump.
  const applyPan = useStableCallback((distance: number) =>
    onAnchorUpdate((anchor) => panViewport(data, anchor, distance / layout.plotWidth)),
  );
  const applyZoom = useStableCallback((scale: number, focalX: number) =>
    onAnchorUpdate((anchor) => zoomViewport(data, anchor, scale, focalX / layout.plotWidth)),
  );

  const totalPanDistance = useSharedValue(0);
  useAnimatedReaction(
    () => totalPanDistance.get(),
    (distance, previousDistance) => {
      const increment = distance - (previousDistance ?? 0);
      if (increment !== 0) scheduleOnRN(applyPan, increment);
    },
  );

  const hasPinched = useSharedValue(false);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId(`pan-${timeframe}`)
      .averageTouches(true)
      .hitSlop({ left: -BACK_SWIPE_WIDTH })
      .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
      .onBegin(() => {
        cancelAnimation(totalPanDistance);
        hasPinched.set(false);
      })
      .onChange(({ changeX }) => totalPanDistance.set(totalPanDistance.get() + changeX))
      .onEnd(({ velocityX }) => {
        // After a pinch, `velocityX` is that of the last finger and not of a fling.
        if (hasPinched.get()) return;
        totalPanDistance.set(withDecay({ velocity: velocityX, deceleration: DECELERATION }));
      });
    const pinch = Gesture.Pinch()
      .withTestId(`pinch-${timeframe}`)
      .onStart(() => hasPinched.set(true))
      .onChange(({ scaleChange, focalX }) => scheduleOnRN(applyZoom, scaleChange, focalX));
    // On Android a pinch activates after 24 dp, and the page's scroll view takes the touch after
    // 8 dp of vertical movement. This gesture activates first, which excludes the scroll view.
    const twoFingerTouch = Gesture.Pan().minPointers(2).minDistance(0);
    return Gesture.Simultaneous(pan, pinch, twoFingerTouch);
  }, [timeframe, totalPanDistance, hasPinched, applyZoom]);

  return { gesture, stopMomentum: () => cancelAnimation(totalPanDistance) };
}
