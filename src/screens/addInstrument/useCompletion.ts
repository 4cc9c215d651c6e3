import { useNavigation, useRoute } from '@react-navigation/native';

import { useToast } from '../../components/Toast';
import type { StackNavigation, StackScreenProps } from '../../navigation/routes';
import { playHaptic } from '../../theme/haptics';

interface Completion {
  /** True when an editor opened the screen and waits for the instrument. */
  isForEditor: boolean;
  closeWithAdded: (instrumentId: string) => void;
  closeWithWatched: (instrumentId: string) => void;
}

/** The ways to leave Add Instrument with an instrument. */
export function useCompletion(): Completion {
  const navigation = useNavigation<StackNavigation>();
  const returnTo = useRoute<StackScreenProps<'AddInstrument'>['route']>().params?.returnTo;
  const showToast = useToast();

  function closeWithWatched(instrumentId: string): void {
    if (returnTo) navigation.popTo(returnTo, { instrumentId }, { merge: true });
    else navigation.replace('InstrumentDetail', { instrumentId });
  }

  function closeWithAdded(instrumentId: string): void {
    playHaptic('success');
    const openDetail = (): void => navigation.navigate('InstrumentDetail', { instrumentId });
    showToast({
      message: `${instrumentId} added to your list`,
      actions: returnTo ? undefined : [{ label: 'View', onPress: openDetail }],
    });
    // The user can close the screen while a ticker is being checked.
    if (!navigation.isFocused()) return;
    if (returnTo) closeWithWatched(instrumentId);
    else navigation.goBack();
  }

  return { isForEditor: returnTo !== undefined, closeWithAdded, closeWithWatched };
}
