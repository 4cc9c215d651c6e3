import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { getInstrumentId, type InstrumentDraft } from '../../engine/instrument';
import { addInstrument } from '../../state/actions/instrumentActions';
import { useStores } from '../../state/StoresProvider';
import { useSubmission } from '../common/useSubmission';
import { useCompletion } from './useCompletion';

interface AddFooterProps {
  draft: InstrumentDraft;
  isWatched: boolean;
  isListFull: boolean;
}

export function AddFooter({ draft, isWatched, isListFull }: AddFooterProps): ReactNode {
  const stores = useStores();
  const { isSubmitting, errorMessage, submitAction } = useSubmission();
  const { isForEditor, closeWithAdded, closeWithWatched } = useCompletion();
  const instrumentId = getInstrumentId(draft);

  async function saveDraft(): Promise<void> {
    // Stocks have no symbol list, so only a quote shows that the ticker exists.
    if (draft.kind === 'stock') {
      stores.gateway.endCooldowns();
      await stores.gateway.fetchQuote(draft, { fallbackEnabled: false, lastAcceptedPrice: null });
    }
    closeWithAdded(await addInstrument(stores, draft));
  }

  if (isWatched) {
    return (
      <>
        <Banner icon={Info} tone="accent" title={`${instrumentId} is already in your list.`} />
        <Button
          label={`${isForEditor ? 'Use' : 'Open'} ${instrumentId}`}
          onPress={() => closeWithWatched(instrumentId)}
        />
      </>
    );
  }
  return (
    <>
      <FormError message={errorMessage} />
      <Button
        label={`Add ${instrumentId}`}
        isBusy={isSubmitting}
        isDisabled={isListFull}
        onPress={() => submitAction(saveDraft)}
      />
    </>
  );
}
