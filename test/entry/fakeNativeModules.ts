// Each fake replaces only the Swift or Kotlin side of a package, so its JavaScript runs unchanged.
// The jest-expo preset supplies the modules that are not listed here.

type StorageCallback = (error: null, result?: unknown) => void;
type Listener = (event: object) => Promise<void>;

const BACKGROUND_STATUS_AVAILABLE = 2;

function createAsyncStorage(items: Map<string, string>) {
  return {
    getAllKeys: (callback: StorageCallback) => callback(null, [...items.keys()]),
    multiGet: (keys: string[], callback: StorageCallback) => {
      const entries = keys.map((key) => [key, items.get(key) ?? null]);
      callback(null, entries);
    },
    multiSet: (entries: [string, string][], callback: StorageCallback) => {
      for (const [key, value] of entries) items.set(key, value);
      callback(null);
    },
    multiRemove: (keys: string[], callback: StorageCallback) => {
      for (const key of keys) items.delete(key);
      callback(null);
    },
  };
}

function createTaskManager() {
  const listeners: Listener[] = [];
  return {
    __expo_module_name__: 'ExpoTaskManager',
    addListener: (_eventName: string, listener: Listener) => listeners.push(listener),
    isTaskRegisteredAsync: async () => false,
    notifyTaskFinishedAsync: jest.fn(),
    /** Starts a task as the system does. */
    startTask: (taskName: string) => {
      for (const listener of listeners) void listener({ executionInfo: { taskName, eventId: 1 } });
    },
  };
}

/** The preset prefers a package's own mock to a fake, and that of expo-asset returns no file. */
function addBundledImage() {
  const { Asset } = jest.requireActual('expo-asset');
  const { File } = jest.requireActual('expo-file-system');
  const localUri = 'file:///mock/bundle/image.png';
  new File(localUri).write('pixels');
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: object) {
    return Object.assign(this, { localUri, downloaded: true });
  });
}

/** Call it after `jest.resetModules()` and before the entry is imported. */
export function installFakeNativeModules(storedItems: Record<string, string>) {
  /** Receives the content of each widget update, on both platforms. */
  const drawWidget = jest.fn();

  const expoModules = {
    ExpoBackgroundTask: {
      getStatusAsync: async () => BACKGROUND_STATUS_AVAILABLE,
      registerTaskAsync: jest.fn(),
    },
    // Hides the preset's mock of the module that identifies Expo Go.
    ExpoGo: false,
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: async () => null,
      setNotificationChannelAsync: async () => null,
    },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => ({ status: 'granted' }) },
    ExpoNotificationScheduler: { scheduleNotificationAsync: jest.fn() },
    ExpoNotificationsEmitter: {
      removeListeners: jest.fn(),
      getLastNotificationResponse: () => null,
    },
    ExpoSecureStore: { getValueWithKeyAsync: async () => null },
    ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: jest.fn() },
    ExpoTaskManager: createTaskManager(),
    ExpoWidgets: {
      widgetsDirectory: 'file:///mock/document/',
      Widget: class {
        updateTimeline(entries: object[]) {
          drawWidget(entries);
        }
      },
    },
  };
  Object.assign(globalThis.expo.modules, expoModules);

  Object.assign(jest.requireActual('react-native').NativeModules, {
    RNCAsyncStorage: createAsyncStorage(new Map(Object.entries(storedItems))),
    AndroidWidget: {
      getWidgetInfo: async () => [{ widgetId: 1, width: 320, height: 180 }],
      drawWidgetById: drawWidget,
    },
  });
  addBundledImage();

  return { ...expoModules, drawWidget };
}
