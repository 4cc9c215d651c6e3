import { syncSignalCursors } from '../../engine/signalCursors';
import type { Settings } from '../../engine/userData';
import type { Stores } from '../createStores';

export function updateSettings(
  { userData, clock }: Pick<Stores, 'userData' | 'clock'>,
  changes: Partial<Settings>,
): Promise<void> {
  return userData.updateData((data) => {
    const nextData = { ...data, settings: { ...data.settings, ...changes } };
    return changes.signalTimeframes ? syncSignalCursors(nextData, clock.getServerTime()) : nextData;
  });
}
