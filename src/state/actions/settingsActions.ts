import { syncSignalCursors } from '../../engine/signals/signalCursors';
import { TIMEFRAMES, type Timeframe } from '../../engine/timeframe';
import type { Settings, UserData } from '../../engine/userData';
import { MarketError } from '../../market/MarketError';
import type { ArmingClock } from '../armingClock';
import type { Stores } from '../createStores';

type SettingsStores = Pick<Stores, 'userData' | 'clock'>;

function applySettings(data: UserData, changes: Partial<Settings>, clock: ArmingClock): UserData {
  const nextData = { ...data, settings: { ...data.settings, ...changes } };
  return changes.signalTimeframes ? syncSignalCursors(nextData, clock.getArmingTime()) : nextData;
}

export function updateSettings(
  { userData, clock }: SettingsStores,
  changes: Partial<Settings>,
): Promise<void> {
  return userData.updateData((data) => applySettings(data, changes, clock));
}

/** Reads the other timeframes inside the write queue, so two quick taps both take effect. */
export function setSignalTimeframe(
  { userData, clock }: SettingsStores,
  timeframe: Timeframe,
  isEnabled: boolean,
): Promise<void> {
  return userData.updateData((data) => {
    const signalTimeframes = TIMEFRAMES.filter((candidate) =>
      candidate === timeframe ? isEnabled : data.settings.signalTimeframes.includes(candidate),
    );
    return applySettings(data, { signalTimeframes }, clock);
  });
}

/** `unverified` means that the service gave no answer about the key, for the reason in `error`. */
export type StockKeyTestResult =
  { status: 'accepted' | 'rejected' } | { status: 'unverified'; error: MarketError };

export async function testStockKey(
  { gateway }: Pick<Stores, 'gateway'>,
  apiKey: string,
): Promise<StockKeyTestResult> {
  try {
    await gateway.testStockApiKey(apiKey);
    return { status: 'accepted' };
  } catch (error) {
    if (!(error instanceof MarketError)) throw error;
    return error.kind === 'invalid_key' ? { status: 'rejected' } : { status: 'unverified', error };
  }
}

/** Saves `apiKey` unless the service rejects it, so that a typing error replaces no working key. */
export async function saveStockKey(
  stores: Pick<Stores, 'gateway' | 'stockKey'>,
  apiKey: string,
): Promise<StockKeyTestResult> {
  const testResult = await testStockKey(stores, apiKey);
  if (testResult.status !== 'rejected') await stores.stockKey.saveKey(apiKey);
  return testResult;
}
