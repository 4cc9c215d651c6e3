import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSheet } from '../components/sheet/SheetProvider';
import { useToast } from '../components/Toast';
import { findInstrument } from '../engine/watchlist';
import type { NotificationTarget } from '../notifications/notifier';
import { useStores } from '../state/StoresProvider';
import type { StackNavigation } from './routes';

/** Opens the chart of each tapped notification. Call it in a screen that is always mounted. */
export function useNotificationTaps(): void {
  const { services, userData } = useStores();
  const navigation = useNavigation<StackNavigation>();
  const showToast = useToast();
  const { closeSheet } = useSheet();

  useEffect(() => {
    function openTarget(target: NotificationTarget): void {
      if (!findInstrument(userData.getData(), target.instrumentId)) {
        showToast({ message: `${target.instrumentId} is no longer in your list.`, isError: true });
        return;
      }
      closeSheet();
      // `navigate` would reuse an open chart, with its own timeframe and viewport.
      navigation.push('InstrumentDetail', target);
    }
    return services.notifier.subscribeToTaps(openTarget);
  }, [services, userData, navigation, showToast, closeSheet]);
}
