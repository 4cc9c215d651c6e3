import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useToast } from '../../components/Toast';
import { findPosition, type PositionDraft } from '../../engine/portfolio/positions';
import type { Position } from '../../engine/userData';
import type { StackScreenProps } from '../../navigation/routes';
import { deletePosition, savePosition } from '../../state/actions/positionActions';
import { useStores } from '../../state/StoresProvider';
import { useEditorSubmission } from '../common/useEditorSubmission';
import { usePositionDeleteConfirmation } from '../common/usePositionDeleteConfirmation';
import { PositionFields } from './PositionFields';
import { usePositionForm } from './usePositionForm';

export function PositionEditorScreen({
  navigation,
  route: { params },
}: StackScreenProps<'PositionEditor'>): ReactNode {
  const stores = useStores();
  const showToast = useToast();
  const confirmDeletion = usePositionDeleteConfirmation();
  // Read once, so that the form does not change while it closes after a deletion.
  const [position] = useState(() =>
    params?.positionId ? findPosition(stores.userData.getData(), params.positionId) : null,
  );
  const form = usePositionForm(position, params);
  const { isSubmitting, errorMessage, submitChange, submitDraft } = useEditorSubmission(form);
  const hasFieldErrors = Object.values(form.errors).some(Boolean);

  async function saveDraft(draft: PositionDraft): Promise<void> {
    await savePosition(stores, draft, position?.id);
    showToast({ message: 'Position saved' });
  }

  async function requestDeletion(storedPosition: Position): Promise<void> {
    if (!(await confirmDeletion(storedPosition))) return;
    submitChange(async () => {
      await deletePosition(stores, storedPosition.id);
      showToast({ message: 'Position deleted' });
    });
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={position ? 'Edit position' : 'New position'}
          onClose={() => navigation.goBack()}
        />
      }
      footer={
        <>
          <FormError message={hasFieldErrors ? 'Check the marked fields.' : errorMessage} />
          <Button label="Save" isBusy={isSubmitting} onPress={() => submitDraft(saveDraft)} />
        </>
      }
    >
      <PositionFields
        form={form}
        canAddPurchase={position !== null}
        onAddInstrument={() => navigation.navigate('AddInstrument', { returnTo: 'PositionEditor' })}
      />
      {position && (
        <Button
          label="Delete position"
          variant="destructiveLink"
          onPress={() => void requestDeletion(position)}
        />
      )}
    </ScrollScreen>
  );
}
