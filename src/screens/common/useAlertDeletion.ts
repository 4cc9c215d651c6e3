import { useLocale } from '../../components/LocaleProvider';
import { useToast } from '../../components/Toast';
import { findAlert } from '../../engine/alerts/alertEdits';
import { formatAlertTitle } from '../../format/alertText';
import { deleteAlert, undoAlertDeletion } from '../../state/actions/alertActions';
import { useStores } from '../../state/StoresProvider';
import { useActionRunner } from './useActionRunner';

/** Returns a function that deletes an alert and offers Undo in a toast. */
export function useAlertDeletion(): (alertId: string) => Promise<void> {
  const stores = useStores();
  const locale = useLocale();
  const showToast = useToast();
  const runAction = useActionRunner();

  return async (alertId) => {
    const alert = findAlert(stores.userData.getData(), alertId);
    if (!alert) return;
    await deleteAlert(stores, alertId);
    showToast({
      message: `Deleted: ${formatAlertTitle(alert, locale)}`,
      actions: [
        { label: 'Undo', onPress: () => runAction(() => undoAlertDeletion(stores, alert)) },
      ],
    });
  };
}
