import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useToast } from '../../components/Toast';
import { findPosition } from '../../engine/portfolio/positions';
import type { Position } from '../../engine/userData';
import type { StackScreenProps } from '../../navigation/routes';
import { deletePosition, savePosition } from '../../state/actions/positionActions';
import { useStores } from '../../state/StoresProvider';
import { playHaptic } from '../../theme/haptics';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { usePositionDeleteConfirmation } from '../shared/usePositionDeleteConfirmation';
import { useSubmission } from '../shared/useSubmission';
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
  const closeForm = useDiscardGuard(form.hasChanges);
  const { isSubmitting, errorMessage, submitAction } = useSubmission();
  const hasFieldErrors = Object.values(form.errors).some(Boolean);

  function submitChange(writeChange: () => Promise<void>, successMessage: string): void {
    submitAction(async () => {
      await writeChange();
      playHaptic('success');
      closeForm();
      showToast({ message: successMessage });
    });
  }

  function handleSave(): void {
    const { draft } = form;
    Keyboard.dismiss();
    if (draft) {
      submitChange(() => savePosition(stores, draft, position?.id), 'Position saved');
    } else {
      playHaptic('warning');
      form.showErrors();
    }
  }

  async function handleDelete(storedPosition: Position): Promise<void> {
    if (await confirmDeletion(storedPosition)) {
      submitChange(() => deletePosition(stores, storedPosition.id), 'Position deleted');
    }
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
          <Button label="Save" isBusy={isSubmitting} onPress={handleSave} />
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
          onPress={() => void handleDelete(position)}
        />
      )}
    </ScrollScreen>
  );
}
