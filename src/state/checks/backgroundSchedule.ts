import pLimit from 'p-limit';

import type { Services } from '../../services';
import type { Unsubscribe } from '../store';
import type { UserDataStore } from '../userDataStore';

/** Registers or unregisters the background task now, and whenever `backgroundChecks` changes. */
export function syncBackgroundSchedule(
  { backgroundScheduler, logError }: Services,
  userData: UserDataStore,
): Unsubscribe {
  const runExclusively = pLimit(1);

  function applySetting(isEnabled: boolean): void {
    runExclusively(() => backgroundScheduler.setEnabled(isEnabled)).catch((error: unknown) => {
      logError(`backgroundScheduler.setEnabled failed for isEnabled=${isEnabled}`, error);
    });
  }

  applySetting(userData.getData().settings.backgroundChecks);
  return userData.subscribe(({ data }, previous) => {
    const { backgroundChecks } = data.settings;
    if (backgroundChecks !== previous.data.settings.backgroundChecks) {
      applySetting(backgroundChecks);
    }
  });
}
