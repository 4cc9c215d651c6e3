import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ErrorBoundary } from './ErrorBoundary';
import { TextField } from './form/TextField';
import { ScrollScreen } from './ScrollScreen';
import { Text } from './Text';

test('a Text that shrinks to fit has no fixed line height', () => {
  render(<Text adjustsFontSizeToFit>97,413.20</Text>);

  expect(screen.getByText('97,413.20')).not.toHaveStyle({ lineHeight: 22 });
});

test('a TextField announces its error to a screen reader', () => {
  render(<TextField label="Quantity" error="Enter a quantity." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a quantity.');
});

test('a ScrollScreen pads for the keyboard minus the bottom inset', async () => {
  const layoutEvent = { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 844 } } };
  const keyboardEvent = { endCoordinates: { screenY: 544, height: 300 } };
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <ScrollScreen header={null} />
    </SafeAreaInsetsContext>,
  );
  fireEvent(screen.root, 'layout', layoutEvent);

  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', keyboardEvent);
    DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent);
  });

  expect(screen.root).toHaveStyle({ paddingBottom: 266 });
});

describe('an ErrorBoundary around a failed screen', () => {
  const RENDER_ERROR = new Error('Simulated render failure');

  function renderFailedScreen() {
    // React reports each caught error on the console.
    jest.mocked(console.error).mockImplementation();
    const props = { logError: jest.fn(), onBack: jest.fn() };
    const FailingScreen = jest.fn().mockImplementation(() => {
      throw RENDER_ERROR;
    });
    render(
      <ErrorBoundary {...props}>
        <FailingScreen />
      </ErrorBoundary>,
    );
    return { ...props, FailingScreen };
  }

  test('logs the error', () => {
    const { logError } = renderFailedScreen();

    expect(logError.mock.calls).toEqual([['Screen render failed', RENDER_ERROR]]);
  });

  test('renders the screen again on Retry', () => {
    const { FailingScreen } = renderFailedScreen();
    FailingScreen.mockImplementation(() => <Text>Recovered</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });

  test('lets the user go back', () => {
    const { onBack } = renderFailedScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Go back' }));

    expect(onBack).toHaveBeenCalledTimes(1);
  });
});
