import { useEffect, type ComponentProps } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { SECOND_MS } from '../../engine/timeframe';
import { getDropIndex, getScrollVelocity, moveId, ROW_HEIGHT } from './dragGeometry';

interface ActiveDrag {
  id: string;
  /** The distance from the top of the viewport to the top of the dragged row. */
  viewportTop: number;
}

/** The UI-thread state that the rows of a list share. */
export interface DragList {
  /** The displayed order. It leads the stored one from the start of a drag until the save. */
  orderedIds: SharedValue<readonly string[]>;
  activeDrag: SharedValue<ActiveDrag | null>;
  scrollOffset: SharedValue<number>;
  setAutoScrollActive: (isActive: boolean) => void;
}

/** Moves the other rows aside for the dragged row's current position. */
export function updateDragOrder(
  orderedIds: DragList['orderedIds'],
  { id, viewportTop }: ActiveDrag,
  scrollOffset: number,
): void {
  'worklet';
  const ids = orderedIds.get();
  const dropIndex = getDropIndex(viewportTop + scrollOffset, ids.length);
  if (ids[dropIndex] !== id) orderedIds.set(moveId(ids, id, dropIndex));
}

/** Returns the drag state for rows in the order of `storedIds`, and the props of their scroll view. */
export function useDragList(storedIds: readonly string[]): {
  dragList: DragList;
  scrollViewProps: ComponentProps<typeof Animated.ScrollView>;
} {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const orderedIds = useSharedValue(storedIds);
  const activeDrag = useSharedValue<ActiveDrag | null>(null);
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(0);

  useEffect(() => orderedIds.set(storedIds), [orderedIds, storedIds]);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    // During a drag the frame callback owns the offset, and scroll events lag behind it.
    if (!activeDrag.get()) scrollOffset.set(contentOffset.y);
  });

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const drag = activeDrag.get();
    if (!drag || timeSincePreviousFrame === null) return;
    const velocity = getScrollVelocity(drag.viewportTop, viewportHeight.get());
    const distance = (velocity * timeSincePreviousFrame) / SECOND_MS;
    const maxOffset = Math.max(0, orderedIds.get().length * ROW_HEIGHT - viewportHeight.get());
    const nextOffset = clamp(scrollOffset.get() + distance, 0, maxOffset);
    if (nextOffset === scrollOffset.get()) return;
    scrollOffset.set(nextOffset);
    scrollTo(scrollViewRef, 0, nextOffset, false);
    updateDragOrder(orderedIds, drag, nextOffset);
  }, false);

  return {
    dragList: { orderedIds, activeDrag, scrollOffset, setAutoScrollActive: autoScroll.setActive },
    scrollViewProps: {
      ref: scrollViewRef,
      onScroll: handleScroll,
      onLayout: (event: LayoutChangeEvent) => viewportHeight.set(event.nativeEvent.layout.height),
    },
  };
}
