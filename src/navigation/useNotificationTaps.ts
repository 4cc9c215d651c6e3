import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSheet } from '../components/sheet/SheetProvider';
import { useStores } from '../state/StoresProvider';

/**
 * Opens the chart of each tapped notification. Call it in the parent of the root navigator: the
 * navigator's mount effect would overwrite the launch tap of a screen, whose effects run earlier.
 */
export function useNotificationTaps(): void {
  const { notifier } = useStores().services;
  const navigation = useNavigation();
  const { closeSheet } = useSheet();

  useEffect(
    () =>
      notifier.subscribeToTaps((target) => {
        closeSheet();
        // `navigate` would reuse an open chart, with its own timeframe and viewport.
        navigation.dispatch(StackActions.push('InstrumentDetail', target));
      }),
    [notifier, navigation, closeSheet],
  );
}
