import BottomSheet from '@gorhom/bottom-sheet';
import { act, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { SheetProvider, useSheet } from './sheet/SheetProvider';
import { useConfirmation } from './sheet/useConfirmation';
import { ToastProvider, useToast } from './Toast';

const QUESTION = { title: 'Delete?', message: 'It is permanent.', confirmLabel: 'Delete' };

function Providers({ children }: PropsWithChildren) {
  return (
    <ToastProvider>
      <SheetProvider>{children}</SheetProvider>
    </ToastProvider>
  );
}

function useOverlays() {
  return { ...useSheet(), requestConfirmation: useConfirmation(), showToast: useToast() };
}

function renderOverlays() {
  return renderHook(useOverlays, { wrapper: Providers }).result.current;
}

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function queryMountedText(text: string) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

// The library's mock has no animation, so these tests call the callbacks that the real one calls.
describe('a sheet', () => {
  const getLibraryProps = () => screen.UNSAFE_getByType(BottomSheet).props;

  function openConfirmation() {
    const overlays = renderOverlays();
    const onAnswer = jest.fn();
    act(() => void overlays.requestConfirmation(QUESTION).then(onAnswer));
    act(() => getLibraryProps().onAnimate(-1, 0));
    return { ...overlays, onAnswer };
  }

  afterEach(() => jest.restoreAllMocks());

  test('that is closed before it appeared is removed at once', async () => {
    const { openSheet, closeSheet } = renderOverlays();
    act(() => openSheet({ title: 'Sort by', content: null }));

    act(closeSheet);
    await advanceTimers(0);

    expect(queryMountedText('Sort by')).toBeNull();
  });

  test('stays mounted while it slides out', async () => {
    const { closeSheet } = openConfirmation();

    act(closeSheet);
    await advanceTimers(399);

    expect(queryMountedText('Delete?')).not.toBeNull();
  });

  test('is removed even when the library never reports the end of its animation', async () => {
    const { closeSheet } = openConfirmation();

    act(closeSheet);
    await advanceTimers(400);

    expect(queryMountedText('Delete?')).toBeNull();
  });

  test('stays open when the sheet that it replaced reports closing', async () => {
    const { openSheet } = openConfirmation();
    const replacedProps = getLibraryProps();
    act(() => openSheet({ title: 'Sort by', content: null }));

    act(replacedProps.onClose);
    await advanceTimers(1000);

    expect(screen.getByRole('heading', { name: 'Sort by' })).toBeOnTheScreen();
  });

  test('stays open when it replaces a sheet that is sliding out', async () => {
    const { openSheet, closeSheet } = openConfirmation();
    act(closeSheet);

    act(() => openSheet({ title: 'Sort by', content: null }));
    await advanceTimers(1000);

    expect(screen.getByRole('heading', { name: 'Sort by' })).toBeOnTheScreen();
  });

  test('answers false as soon as a drag starts to close it', async () => {
    const { onAnswer } = openConfirmation();

    await act(async () => getLibraryProps().onAnimate(0, -1));

    expect(onAnswer.mock.calls).toEqual([[false]]);
  });

  test('takes Android’s Back from the navigator and answers false', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { onAnswer } = openConfirmation();
    const [, handleBack] = addListener.mock.lastCall!;

    const isHandled = await act(async () => handleBack());

    expect(isHandled).toBe(true);
    expect(onAnswer.mock.calls).toEqual([[false]]);
  });

  test('announces its question to a screen reader', () => {
    openConfirmation();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Delete? It is permanent.',
    );
  });
});

describe('a toast', () => {
  const FRAME_MS = 20;

  async function renderToast(request: Parameters<ReturnType<typeof useToast>>[0]) {
    const overlays = renderOverlays();
    act(() => overlays.showToast(request));
    await advanceTimers(FRAME_MS);
    return overlays;
  }

  test('disappears after 3 s', async () => {
    await renderToast({ message: 'Saved' });

    await advanceTimers(3500);

    expect(queryMountedText('Saved')).toBeNull();
  });

  test('with an action is still shown after 5 s', async () => {
    await renderToast({ message: 'Deleted', actions: [{ label: 'Undo', onPress: jest.fn() }] });

    await advanceTimers(5000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('replaces one that was requested in the same frame', async () => {
    const { showToast } = renderOverlays();

    act(() => showToast({ message: 'First' }));
    act(() => showToast({ message: 'Second' }));
    await advanceTimers(FRAME_MS);

    expect(screen.getByText(/First|Second/)).toHaveTextContent('Second');
  });

  test('stays when it is requested just as the previous one expires', async () => {
    const { showToast } = await renderToast({ message: 'First' });
    await advanceTimers(2990);

    act(() => showToast({ message: 'Second' }));
    await advanceTimers(1000);

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
