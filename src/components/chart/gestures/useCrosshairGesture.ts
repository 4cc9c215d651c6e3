import { useMemo, useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '../../../theme/haptics';
import type { ChartFrame } from '../geometry/chartFrame';
import { getCrosshairAtPoint, type Crosshair, type Point } from '../geometry/crosshair';
import { useStableCallback } from './useStableCallback';

const HOLD_DURATION_MS = 220;
const MAX_TAP_DISTANCE = 10;

export interface CrosshairListeners {
  onCrosshairMove: (crosshair: Crosshair) => void;
  onTap: () => void;
}

interface CrosshairGesture {
  gesture: ComposedGesture;
  /** The finger's position during a hold, on the UI thread; otherwise null. */
  touchPoint: SharedValue<Point | null>;
}

/** A hold moves the crosshair, with a haptic tick on each candle. A shorter touch is a tap. */
export function useCrosshairGesture(
  frame: ChartFrame,
  { onCrosshairMove, onTap }: CrosshairListeners,
): CrosshairGesture {
  const { timeframe } = frame.data;
  const touchPoint = useSharedValue<Point | null>(null);
  const previousTimeRef = useRef<number | null>(null);

  const handleTap = useStableCallback(onTap);
  const moveCrosshair = useStableCallback((point: Point, isHoldStart: boolean) => {
    const crosshair = getCrosshairAtPoint(frame, point);
    if (isHoldStart) playHaptic('threshold');
    else if (crosshair.time !== previousTimeRef.current) playHaptic('selection');
    previousTimeRef.current = crosshair.time;
    onCrosshairMove(crosshair);
  });

  const gesture = useMemo(() => {
    function followTouch({ x, y }: Point, isHoldStart: boolean): void {
      'worklet';
      touchPoint.set({ x, y });
      scheduleOnRN(moveCrosshair, { x, y }, isHoldStart);
    }
    const hold = Gesture.Pan()
      .withTestId(`crosshair-${timeframe}`)
      .maxPointers(1)
      .activateAfterLongPress(HOLD_DURATION_MS)
      .onStart((event) => followTouch(event, true))
      .onUpdate((event) => followTouch(event, false))
      .onFinalize(() => touchPoint.set(null));
    const tap = Gesture.Tap()
      .withTestId(`tap-${timeframe}`)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => scheduleOnRN(handleTap));
    return Gesture.Race(hold, tap);
  }, [timeframe, touchPoint, moveCrosshair, handleTap]);

  return { gesture, touchPoint };
}
