import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '../../theme/haptics';
import { spring } from '../../theme/motion';
import { ROW_HEIGHT } from './dragGeometry';
import { updateDragOrder, type DragList } from './useDragList';

const DRAGGED_SCALE = 1.03;

interface RowDrag {
  handleGesture: PanGesture;
  positionStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

export function useRowDrag(
  id: string,
  { orderedIds, activeDrag, scrollOffset, setAutoScrollActive }: DragList,
  onDrop: (targetIndex: number) => void,
): RowDrag {
  // Derived values notify only on a change, so a drag restyles only the rows that move.
  const index = useDerivedValue(() => orderedIds.get().indexOf(id));
  const draggedTop = useDerivedValue(() => {
    const drag = activeDrag.get();
    if (drag?.id !== id) return null;
    const maxTop = (orderedIds.get().length - 1) * ROW_HEIGHT;
    return clamp(drag.viewportTop + scrollOffset.get(), 0, maxTop);
  });

  const positionStyle = useAnimatedStyle<ViewStyle>(() => {
    const isDragged = draggedTop.get() !== null;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateY: draggedTop.get() ?? withSpring(index.get() * ROW_HEIGHT, spring.card) },
        { scale: withSpring(isDragged ? DRAGGED_SCALE : 1, spring.press) },
      ],
    };
  });

  useAnimatedReaction(
    () => (draggedTop.get() === null ? null : index.get()),
    (dropIndex, previousDropIndex) => {
      if (dropIndex !== null && dropIndex !== previousDropIndex) {
        scheduleOnRN(playHaptic, 'selection');
      }
    },
  );

  const handleGesture = Gesture.Pan()
    .withTestId(`drag-${id}`)
    // Activates before the scroll view can claim the touch.
    .minDistance(0)
    .onStart(() => {
      // A second finger on another handle is ignored.
      if (activeDrag.get()) return;
      activeDrag.set({ id, viewportTop: index.get() * ROW_HEIGHT - scrollOffset.get() });
      scheduleOnRN(setAutoScrollActive, true);
    })
    .onChange(({ changeY }) => {
      const drag = activeDrag.get();
      if (drag?.id !== id) return;
      const nextDrag = { id, viewportTop: drag.viewportTop + changeY };
      activeDrag.set(nextDrag);
      updateDragOrder(orderedIds, nextDrag, scrollOffset.get());
    })
    .onEnd(() => {
      if (activeDrag.get()?.id !== id) return;
      activeDrag.set(null);
      scheduleOnRN(setAutoScrollActive, false);
      scheduleOnRN(onDrop, orderedIds.get().indexOf(id));
    });

  return { handleGesture, positionStyle };
}
