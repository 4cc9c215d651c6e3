import type { Settings } from '../../engine/userData';
import { updateSettings } from '../../state/actions/settingsActions';
import { useStores } from '../../state/StoresProvider';
import { useActionRunner } from './useActionRunner';

/** Returns a function that saves settings and shows a failed write in a toast. */
export function useSettingsUpdater(): (changes: Partial<Settings>) => void {
  const stores = useStores();
  const runAction = useActionRunner();
  return (changes) => runAction(() => updateSettings(stores, changes));
}
