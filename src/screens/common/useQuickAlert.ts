import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useLocale } from '../../components/LocaleProvider';
import { useToast } from '../../components/Toast';
import {
  findDuplicateAlert,
  getAlertDirection,
  type AlertDraft,
} from '../../engine/alerts/alertEdits';
import { formatAlertTitle } from '../../format/alertText';
import { roundPrice } from '../../format/numbers';
import type { StackNavigation } from '../../navigation/routes';
import { addAlert, deleteAlert } from '../../state/actions/alertActions';
import { getLiveQuote } from '../../state/checks/liveQuote';
import { useStores } from '../../state/StoresProvider';
import { playHaptic } from '../../theme/haptics';
import { useActionRunner } from './useActionRunner';

/** Returns a function that adds an alert unless it exists, and reports the result in a toast. */
function useAlertCreation(): (draft: AlertDraft) => Promise<void> {
  const stores = useStores();
  const navigation = useNavigation<StackNavigation>();
  const locale = useLocale();
  const showToast = useToast();
  const runAction = useActionRunner();

  return useCallback(
    async (draft) => {
      const duplicate = findDuplicateAlert(stores.userData.getData(), draft);
      const alertId = duplicate?.id ?? (await addAlert(stores, draft));
      const edit = {
        label: 'Edit',
        onPress: () => navigation.push('AlertEditor', { alertId }),
      };
      const undo = { label: 'Undo', onPress: () => runAction(() => deleteAlert(stores, alertId)) };
      playHaptic('success');
      showToast(
        duplicate
          ? { message: `Already set: ${formatAlertTitle(duplicate, locale)}`, actions: [edit] }
          : { message: `Alert set: ${formatAlertTitle(draft, locale)}`, actions: [edit, undo] },
      );
    },
    [stores, navigation, locale, showToast, runAction],
  );
}

/**
 * Returns a stable function that sets an alert at `target`, or at the current price for null.
 * Without a live price the direction is unknown, so the function opens the form instead.
 */
export function useQuickAlert(instrumentId: string): (target: number | null) => void {
  const { quotes } = useStores();
  const navigation = useNavigation<StackNavigation>();
  const runAction = useActionRunner();
  const createAlert = useAlertCreation();

  return useCallback(
    (requestedTarget) => {
      const tickSize = quotes.getQuote(instrumentId)?.tickSize ?? null;
      const roundedTarget =
        requestedTarget === null ? undefined : roundPrice(requestedTarget, tickSize);
      const liveQuote = getLiveQuote(quotes, instrumentId);
      if (!liveQuote) {
        navigation.navigate('AlertEditor', { instrumentId, target: roundedTarget });
        return;
      }
      const target = roundedTarget ?? liveQuote.price;
      const direction = getAlertDirection(target, liveQuote.price);
      runAction(() => createAlert({ instrumentId, direction, target }));
    },
    [instrumentId, quotes, navigation, runAction, createAlert],
  );
}
