import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../../src/App';
import { createStores } from '../../src/state/createStores';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1194, height: 834 };

/** Long enough for storage, the fake market and a render to finish. */
const SETTLE_DURATION_MS = 50;

/** Advances the fake clock, then lets the requests that the resulting render started finish. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

export function resizeWindow(size: typeof PHONE_WINDOW) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Starts the real app. To restart it, call `screen.unmount()` and pass the same services again. */
export async function renderApp(
  services: FakeServices = createFakeServices(),
  windowSize = PHONE_WINDOW,
) {
  resizeWindow(windowSize);
  const stores = createStores(services);
  render(<App stores={stores} />);
  await advanceTime();
  return { services, stores };
}

export async function pressElement(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

export function openTab(name: 'Markets' | 'Overview' | 'Alerts' | 'Settings') {
  return pressButton(new RegExp(`^${name} tab`));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
