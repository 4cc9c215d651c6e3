import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useFocusedInputScrolling } from './useFocusedInputScrolling';

const INPUT_HEIGHT = 44;

/** Jest has no layout engine, so the native scroll view and the focused input are fakes. */
function renderForm({ inputTop, viewportHeight }: { inputTop: number; viewportHeight: number }) {
  const scrollTo = jest.fn();
  const { ref, onLayout, onScroll } = renderHook(useFocusedInputScrolling).result.current;
  ref.current = { scrollTo, getNativeScrollRef: () => ({}) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_container, onSuccess) => onSuccess(0, inputTop, 300, INPUT_HEIGHT),
  });
  const resizeViewport = (height: number) => onLayout({ nativeEvent: { layout: { height } } });
  const setScrollOffset = (y: number) => onScroll({ nativeEvent: { contentOffset: { y } } });
  resizeViewport(viewportHeight);
  return { scrollTo, resizeViewport, setScrollOffset };
}

function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('an input below the viewport is scrolled into view when the keyboard appears', () => {
  const { scrollTo } = renderForm({ inputTop: 500, viewportHeight: 300 });

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo.mock.calls).toEqual([[{ y: 292 }]]);
});

test('an input is scrolled into view when the viewport shrinks after the keyboard appeared', () => {
  const { scrollTo, resizeViewport } = renderForm({ inputTop: 500, viewportHeight: 600 });
  emitKeyboardEvent('keyboardDidShow');

  resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([[{ y: 292 }]]);
});

test('an input that is already in view causes no scrolling', () => {
  const { scrollTo, setScrollOffset } = renderForm({ inputTop: 500, viewportHeight: 300 });
  setScrollOffset(400);

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo).not.toHaveBeenCalled();
});

test('in a very short viewport the top of the input stays in view', () => {
  const { scrollTo } = renderForm({ inputTop: 500, viewportHeight: 60 });

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo.mock.calls).toEqual([[{ y: 500 }]]);
});
