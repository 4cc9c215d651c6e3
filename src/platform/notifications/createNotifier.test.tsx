import { Linking, Platform } from 'react-native';

import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { createNotifier } from './createNotifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.requireMock('expo-notifications');

const TARGET = {
  instrumentId: 'BTC/USDT',
  timeframe: '4h',
  crosshairTime: 1_799_000_000_000,
} as const;
const NOTIFICATION = {
  identifier: 'alert-1',
  title: 'BTC/USDT',
  body: 'Above 105',
  target: TARGET,
};

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const IOS_BEFORE_PROMPT = { status: 'undetermined', granted: false, canAskAgain: true };
const IOS_PROVISIONAL = {
  ...IOS_BEFORE_PROMPT,
  ios: { status: expoNotifications.IosAuthorizationStatus.PROVISIONAL },
};
const ANDROID_CAN_ASK = { status: 'denied', granted: false, canAskAgain: true };
const ANDROID_DISABLED = { status: 'denied', granted: true, canAskAgain: true };

const responseListeners = new Set<(response: object) => void>();

function setUpNotifier(storage = new FakeStorage()) {
  const logError = jest.fn();
  return { notifier: createNotifier({ storage, logError }), logError, listener: jest.fn() };
}

/** Like the native module, keeps the response and also emits it. */
function tapNotification(data: object, date = 1) {
  const response = {
    notification: { date, request: { identifier: 'alert-1', content: { data } } },
  };
  expoNotifications.getLastNotificationResponse.mockReturnValue(response);
  responseListeners.forEach((listener) => listener(response));
}

beforeEach(() => {
  jest.clearAllMocks();
  responseListeners.clear();
  expoNotifications.getNotificationChannelAsync.mockResolvedValue(null);
  expoNotifications.getLastNotificationResponse.mockReturnValue(null);
  expoNotifications.clearLastNotificationResponse.mockImplementation(() => {
    expoNotifications.getLastNotificationResponse.mockReturnValue(null);
  });
  expoNotifications.addNotificationResponseReceivedListener.mockImplementation(
    (listener: (response: object) => void) => {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
  );
});

afterEach(() => jest.restoreAllMocks());

describe('the permission', () => {
  test.each([
    ['granted', 'once the user allows it', GRANTED],
    ['denied', 'once the system allows no prompt', DENIED],
    ['undetermined', 'before the iOS prompt', IOS_BEFORE_PROMPT],
    ['granted', 'when iOS allows it provisionally', IOS_PROVISIONAL],
    ['undetermined', 'before the Android prompt', ANDROID_CAN_ASK],
    ['denied', 'when Android has notifications disabled', ANDROID_DISABLED],
  ])('is %s %s', async (expected, _condition, systemPermission) => {
    expoNotifications.getPermissionsAsync.mockResolvedValue(systemPermission);

    expect(await setUpNotifier().notifier.getPermissionStatus()).toBe(expected);
  });

  test('is granted when the user accepts the prompt', async () => {
    expoNotifications.getPermissionsAsync.mockResolvedValue(IOS_BEFORE_PROMPT);
    expoNotifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      expoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    });

    expect(await setUpNotifier().notifier.requestPermission()).toBe('granted');
  });

  test('stays denied across a restart after one refusal on Android', async () => {
    const storage = new FakeStorage();
    expoNotifications.getPermissionsAsync.mockResolvedValue(ANDROID_CAN_ASK);

    await setUpNotifier(storage).notifier.requestPermission();

    expect(await setUpNotifier(storage).notifier.getPermissionStatus()).toBe('denied');
  });

  test('is denied when the Android channel is turned off', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    expoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    expoNotifications.getNotificationChannelAsync.mockResolvedValue({
      importance: expoNotifications.AndroidImportance.NONE,
    });

    expect(await setUpNotifier().notifier.getPermissionStatus()).toBe('denied');
  });

  test('can be changed in the system settings', async () => {
    await setUpNotifier().notifier.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a notification', () => {
  test('is sent immediately under its identifier, with its target', async () => {
    await setUpNotifier().notifier.scheduleNotification(NOTIFICATION);

    expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'alert-1',
      content: { title: 'BTC/USDT', body: 'Above 105', data: TARGET, sound: true },
      trigger: { channelId: 'alerts' },
    });
  });

  test('gets a high-importance channel on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await setUpNotifier().notifier.scheduleNotification(NOTIFICATION);

    expect(expoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith('alerts', {
      name: 'Price alerts and signals',
      importance: expoNotifications.AndroidImportance.HIGH,
    });
  });

  test('shows a banner with sound while the app is open', async () => {
    setUpNotifier();

    const [handler] = expoNotifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('a tap', () => {
  test('reports its target', () => {
    const { notifier, listener } = setUpNotifier();
    notifier.subscribeToTaps(listener);

    tapNotification(TARGET);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('that launched the app is reported on subscription', () => {
    const { notifier, listener } = setUpNotifier();
    tapNotification(TARGET);

    notifier.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('is reported once when it arrives both at launch and as an event', () => {
    const { notifier, listener } = setUpNotifier();
    tapNotification(TARGET);
    notifier.subscribeToTaps(listener);

    tapNotification(TARGET);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('on a later delivery of the same identifier is reported again', () => {
    const { notifier, listener } = setUpNotifier();
    notifier.subscribeToTaps(listener);
    tapNotification(TARGET, 1);

    tapNotification(TARGET, 2);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('is not repeated to a later subscriber', () => {
    const { notifier, listener } = setUpNotifier();
    notifier.subscribeToTaps(jest.fn());
    tapNotification(TARGET);

    notifier.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('is not reported after unsubscribing', () => {
    const { notifier, listener } = setUpNotifier();
    const unsubscribe = notifier.subscribeToTaps(listener);
    unsubscribe();

    tapNotification(TARGET);

    expect(listener).not.toHaveBeenCalled();
  });

  test('with an invalid target is logged instead of reported', () => {
    const { notifier, listener, logError } = setUpNotifier();
    notifier.subscribeToTaps(listener);

    tapNotification({ ...TARGET, timeframe: '1w' });

    expect(listener).not.toHaveBeenCalled();
    expect(logError).toHaveBeenCalledWith(
      'Invalid notification target for identifier=alert-1',
      expect.any(Error),
    );
  });
});
