import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

/** Swipes the `SwipeRow` of `itemId` to the left, which triggers its trailing action. */
export async function swipeRowLeft(itemId: string) {
  const row = screen.getByTestId(`swipe-${itemId}`);
  fireEvent(
    row.find((node) => 'onLayout' in node.props),
    'layout',
    { nativeEvent: { layout: { width: 100 } } },
  );
  const { gesture } = row.find(
    (node) => node.props.gesture?.handlerName === 'PanGestureHandler',
  ).props;
  fireGestureHandler(gesture, [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: -20 },
    { translationX: -150 },
    { state: State.END, translationX: -150, velocityX: -500 },
  ]);
  await advanceTime(500);
}
