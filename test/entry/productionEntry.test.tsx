import { USER_DATA_KEY } from '../../src/storage/keys';
import { serializeDocument } from '../../src/storage/userDataDocument';
import { buildAlert, buildInstrument, buildPosition, buildUserData } from '../fixtures/userData';
import { installFakeNativeModules } from './fakeNativeModules';
import { installFakeNetwork } from './fakeNetwork';

// The first test also compiles the app, which takes minutes with a cold cache.
jest.setTimeout(600_000);

const TASK_NAME = 'tenki.backgroundChecks';
const TASK_RESULT_SUCCESS = 1;
const TASK_DURATION_MS = 30_000;

const USER_DATA = buildUserData({
  instruments: [buildInstrument('BTC/USDT')],
  alerts: [buildAlert({ direction: 'above', target: 70_000 })],
  positions: [buildPosition({ avgPrice: 50_000 })],
});

/** Evaluates index.ts in a new module registry, as a new process does. */
function startProcess(appState: 'active' | 'background') {
  jest.resetModules();
  const requests = installFakeNetwork('71000');
  const native = installFakeNativeModules({ [USER_DATA_KEY]: serializeDocument(USER_DATA) });
  const { AppRegistry, AppState } = jest.requireActual('react-native');
  AppState.currentState = appState;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return { native, requests, RootComponent: getRootComponent() };
}

async function launchApp(appState: 'active' | 'background' = 'active') {
  const app = startProcess(appState);
  const { createElement } = jest.requireActual('react');
  const { act, render } = jest.requireActual('@testing-library/react-native/pure');
  const view = render(createElement(app.RootComponent));
  // The first step renders the screens, and the second answers their requests.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return { ...app, view };
}

async function runTaskWithoutUi() {
  const app = startProcess('background');
  app.native.ExpoTaskManager.startTask(TASK_NAME);
  await jest.advanceTimersByTimeAsync(TASK_DURATION_MS);
  return app;
}

describe('a launch', () => {
  test('replaces the splash screen with a fetched price', async () => {
    const { native, view } = await launchApp();

    expect(native.ExpoSplashScreen.hide).toHaveBeenCalledTimes(1);
    expect(view.getAllByRole('button', { name: /^BTC\/USDT, .*71,000\.00/ })).toHaveLength(1);
  });

  test('registers the background task', async () => {
    const { native } = await launchApp();

    expect(native.ExpoBackgroundTask.registerTaskAsync.mock.calls).toEqual([
      [TASK_NAME, { minimumInterval: 15 }],
    ]);
  });

  test('in the background mounts the screens without sending a request', async () => {
    const { requests, view } = await launchApp('background');

    expect(view.getAllByRole('button', { name: 'Markets tab' })).toHaveLength(1);
    expect(requests).toEqual([]);
  });
});

describe('the background task, in a process without screens,', () => {
  test('notifies a crossed alert and reports success', async () => {
    const { native } = await runTaskWithoutUi();

    expect(
      native.ExpoNotificationScheduler.scheduleNotificationAsync.mock.lastCall[1],
    ).toMatchObject({ data: { instrumentId: 'BTC/USDT' } });
    expect(native.ExpoTaskManager.notifyTaskFinishedAsync.mock.calls).toEqual([
      [TASK_NAME, { eventId: 1, result: TASK_RESULT_SUCCESS }],
    ]);
  });

  test('draws the P&L of the portfolio in the widget', async () => {
    const { native } = await runTaskWithoutUi();

    expect(JSON.stringify(native.drawWidget.mock.calls)).toContain('"+42.0%"');
  });

  test('bypasses the HTTP cache', async () => {
    const { requests } = await runTaskWithoutUi();

    expect(new Set(requests.map(({ headers }) => headers['Cache-Control']))).toEqual(
      new Set(['no-cache, no-store']),
    );
  });
});
