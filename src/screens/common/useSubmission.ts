import { useRef, useState } from 'react';

import { useStores } from '../../state/StoresProvider';
import { playHaptic } from '../../theme/haptics';
import { describeError, shouldLogError } from './describeError';

interface Submission {
  isSubmitting: boolean;
  /** The user's message for the last failure; null after a success or `clearError`. */
  errorMessage: string | null;
  /** Starts `action`, unless an earlier one is still running. */
  submitAction: (action: () => Promise<void>) => void;
  clearError: () => void;
}

/** The state of a form's submit button. The form shows `errorMessage` and keeps its input. */
export function useSubmission(): Submission {
  const { services } = useStores();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      if (shouldLogError(error)) services.logError('Form submission failed', error);
      playHaptic('warning');
      setErrorMessage(describeError(error));
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    isSubmitting,
    errorMessage,
    submitAction: (action) => void runAction(action),
    clearError: () => setErrorMessage(null),
  };
}
