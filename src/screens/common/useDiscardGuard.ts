import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmation } from '../../components/sheet/useConfirmation';
import type { StackNavigation } from '../../navigation/routes';

/**
 * Asks before any navigation removes a form that has unsaved changes.
 * Returns a function that closes the form without asking, for use after a save or a delete.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation<StackNavigation>();
  const requestConfirmation = useConfirmation();
  const isCompleteRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (isCompleteRef.current) return true;
    return requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isCompleteRef.current = true;
    // The user can leave during the save, and `goBack` would then close another screen.
    if (navigation.isFocused()) navigation.goBack();
  };
}
