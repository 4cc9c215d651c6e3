import type { ExchangeId } from './engine/instrument';
import type { WidgetSnapshot } from './engine/widgetSnapshot';
import type { Locale } from './format/locale';
import type { MarketSource, StockSource } from './market/sources';
import type { Notifier } from './notifications/notifier';

/** Every method rejects on failure. `getItem` resolves to null only for a missing key. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys: () => Promise<readonly string[]>;
}

export interface BackgroundScheduler {
  /** Registers or unregisters the periodic task. Repeating a call changes nothing. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export interface WidgetPublisher {
  /** False on Android, where other apps can read a widget's image. */
  showsAmountsByDefault: boolean;
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText: () => Promise<string>;
}

export interface FileAccess {
  /** Opens the share sheet with a JSON file. */
  shareTextFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves to null when the user cancels the picker. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface AppLifecycle {
  isForeground: () => boolean;
  /** Calls `listener` when `isForeground()` changes. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

/** Records a failure that the app recovers from, on the device only. */
export type ErrorLogger = (message: string, error: unknown) => void;

/** Everything that an entry point hands to the app. */
export interface Services {
  marketSources: Record<ExchangeId, MarketSource>;
  /** Null in a build without a stock API base URL. */
  stockSource: StockSource | null;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  notifier: Notifier;
  backgroundScheduler: BackgroundScheduler;
  widgetPublisher: WidgetPublisher;
  fileAccess: FileAccess;
  appLifecycle: AppLifecycle;
  locale: Locale;
  logError: ErrorLogger;
}
