import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Keeps the error message or the suggestions below an input in view too. */
const SPACE_BELOW_INPUT = 48;

interface ScrollingProps extends Pick<
  ScrollViewProps,
  'onLayout' | 'onScroll' | 'scrollEventThrottle'
> {
  ref: RefObject<ScrollView | null>;
}

/**
 * Returns props for a ScrollView that the keyboard shrinks. They scroll the focused input back into
 * view, where it could otherwise stay behind the form's footer.
 */
export function useFocusedInputScrolling(): ScrollingProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback((): void => {
    if (!Keyboard.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput();
    const container = scrollViewRef.current?.getNativeScrollRef();
    if (!input || !container) return;

    // `top` ignores the scroll offset. The callback is not called for an input outside `container`.
    input.measureLayout(container, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = Math.min(top, top + height + SPACE_BELOW_INPUT - viewport.height);
      if (viewport.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    // The view shrinks before keyboardDidShow on iOS, and after it on Android.
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
      revealFocusedInput();
    },
  };
}
