import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useToast } from '../../components/Toast';
import { describeMarketError } from '../../market/describeMarketError';
import {
  saveStockKey,
  testStockKey,
  type StockKeyTestResult,
} from '../../state/actions/settingsActions';
import { useStores } from '../../state/StoresProvider';
import { playHaptic } from '../../theme/haptics';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useSubmission } from '../common/useSubmission';
import { validateApiKeyField } from './apiKeyField';

type StockKeyAction = 'test' | 'save';

interface StockKeyForm {
  text: string;
  fieldError: string | null;
  formError: string | null;
  testResult: StockKeyTestResult | null;
  runningAction: StockKeyAction | null;
  changeText: (text: string) => void;
  clearMessages: () => void;
  /** Tests the entered key, or the saved one while the field is empty. */
  submitTest: () => void;
  submitSave: () => void;
}

function describeSave(testResult: StockKeyTestResult): string {
  switch (testResult.status) {
    case 'accepted':
      return 'Key saved';
    case 'rejected':
      return 'The key was rejected, so it wasn’t saved.';
    case 'unverified':
      return `Key saved, but not tested. ${describeMarketError(testResult.error)}.`;
  }
}

export function useStockKeyForm(): StockKeyForm {
  const stores = useStores();
  const navigation = useNavigation();
  const showToast = useToast();
  const submission = useSubmission();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [testResult, setTestResult] = useState<StockKeyTestResult | null>(null);
  const [lastAction, setLastAction] = useState<StockKeyAction | null>(null);
  const hasInput = text.trim() !== '';
  const runningAction = submission.isSubmitting ? lastAction : null;
  const closeForm = useDiscardGuard(hasInput && runningAction !== 'save');

  function clearMessages(): void {
    setFieldError(null);
    setTestResult(null);
    submission.clearError();
  }

  function validateInput(): string | null {
    const { apiKey, error } = validateApiKeyField(text);
    setFieldError(error);
    return apiKey;
  }

  function showTestResult(result: StockKeyTestResult): void {
    playHaptic(result.status === 'accepted' ? 'success' : 'warning');
    setTestResult(result);
  }

  async function testKey(): Promise<void> {
    const usesSavedKey = !hasInput && stores.stockKey.getState().status === 'saved';
    const apiKey = usesSavedKey ? await stores.stockKey.readKey() : validateInput();
    if (apiKey !== null) showTestResult(await testStockKey(stores, apiKey));
  }

  async function saveKey(): Promise<void> {
    const apiKey = validateInput();
    if (apiKey === null) return;
    const result = await saveStockKey(stores, apiKey);
    const isRejected = result.status === 'rejected';
    // The user can leave while the service is answering; the toast then reports the outcome.
    if (isRejected && navigation.isFocused()) return showTestResult(result);
    showToast({ message: describeSave(result), isError: isRejected });
    closeForm();
  }

  function submitAction(name: StockKeyAction, action: () => Promise<void>): void {
    submission.submitAction(() => {
      clearMessages();
      setLastAction(name);
      return action();
    });
  }

  return {
    text,
    fieldError,
    formError: submission.errorMessage,
    testResult,
    runningAction,
    changeText: (nextText) => {
      setText(nextText);
      clearMessages();
    },
    clearMessages,
    submitTest: () => submitAction('test', testKey),
    submitSave: () => submitAction('save', saveKey),
  };
}
