import { syncSignalCursors } from '../../engine/signalCursors';
import { TIMEFRAMES, type Timeframe } from '../../engine/timeframe';
import type { Settings, UserData } from '../../engine/userData';
import type { Stores } from '../createStores';

type SettingsStores = Pick<Stores, 'userData' | 'clock'>;

function applySettings(data: UserData, changes: Partial<Settings>, serverTime: number): UserData {
  const nextData = { ...data, settings: { ...data.settings, ...changes } };
  return changes.signalTimeframes ? syncSignalCursors(nextData, serverTime) : nextData;
}

export function updateSettings(
  { userData, clock }: SettingsStores,
  changes: Partial<Settings>,
): Promise<void> {
  return userData.updateData((data) => applySettings(data, changes, clock.getServerTime()));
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
    return applySettings(data, { signalTimeframes }, clock.getServerTime());
  });
}
