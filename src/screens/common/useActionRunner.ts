import { useCallback } from 'react';

import { useToast } from '../../components/Toast';
import { useStores } from '../../state/StoresProvider';
import { describeError, shouldLogError } from './describeError';

/** Returns a function that starts an action from a tap and shows its failure in a toast. */
export function useActionRunner(): (action: () => Promise<unknown>) => void {
  const { services } = useStores();
  const showToast = useToast();

  return useCallback(
    (action) => {
      action().catch((error: unknown) => {
        if (shouldLogError(error)) services.logError('Action failed', error);
        showToast({ message: describeError(error), isError: true });
      });
    },
    [services, showToast],
  );
}
