import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Candle } from '../../src/engine/candle';
import type { Timeframe } from '../../src/engine/timeframe';
import type { FakeServices } from '../fakes/createFakeServices';
import { alignClosedCandles, ANALYSIS_CASES } from '../fixtures/candles';
import type { UserDataOverrides } from '../fixtures/userData';
import { createWatchlistServices } from './marketsSteps';
import { advanceTime, PHONE_WINDOW, pressButton, renderApp } from './renderApp';

interface Point {
  x: number;
  y: number;
}

/** Watches BTC/USDT. Its 1H candles default to 120 of an uptrend; the last opens on Jan 9 at 08:00. */
export function createChartServices({
  candles = ANALYSIS_CASES[0].candles,
  ...userData
}: UserDataOverrides & { candles?: readonly Candle[] } = {}) {
  const services = createWatchlistServices(['BTC/USDT'], userData);
  services.market.setPrice('BTC/USDT', candles.at(-1)?.close ?? 1);
  services.market.setCandles('BTC/USDT', '1h', alignClosedCandles(candles, '1h'));
  return services;
}

/** Starts the app and opens the Detail screen from Markets. */
export async function renderDetail(
  services: FakeServices = createChartServices(),
  { instrumentId = 'BTC/USDT', windowSize = PHONE_WINDOW } = {},
) {
  const app = await renderApp(services, windowSize);
  await pressButton(new RegExp(`^${instrumentId},`));
  return app;
}

/** Taps a notification, which opens the BTC/USDT chart with the crosshair on `crosshairTime`. */
export async function tapNotification(
  services: FakeServices,
  crosshairTime: number,
  timeframe: Timeframe = '1h',
) {
  act(() =>
    services.notifier.tapNotification({ instrumentId: 'BTC/USDT', timeframe, crosshairTime }),
  );
  await advanceTime();
}

export function withinChart(timeframe: Timeframe = '1h') {
  return within(screen.getByTestId(`chart-${timeframe}`));
}

/** Returns the period that the 1H chart reads out, such as "Jan 7, 11:00 to Jan 9, 08:00". */
export function getVisiblePeriod(): string {
  return withinChart()
    .getByRole('img')
    .props['aria-label'].match(/From (.+), high/)[1];
}

async function fireGesture(testId: string, startEvent: object, updateEvents: object[] = []) {
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN, ...startEvent },
    { state: State.ACTIVE, ...startEvent },
    ...updateEvents,
    { state: State.END, ...(updateEvents.at(-1) ?? startEvent) },
  ]);
  await advanceTime();
}

/** Holds the first of `points`, drags through the others, and releases. */
export function holdChart([start, ...path]: Point[], timeframe: Timeframe = '1h') {
  return fireGesture(`crosshair-${timeframe}`, start, path);
}

export function tapChart(timeframe: Timeframe = '1h') {
  return fireGesture(`tap-${timeframe}`, {});
}

export function panChart(translationX: number, velocityX = 0) {
  return fireGesture('pan-1h', { translationX: 0 }, [{ translationX, velocityX }]);
}

export function pinchChart(scale: number, focalX: number) {
  return fireGesture('pinch-1h', { scale: 1, focalX }, [{ scale, focalX }]);
}
