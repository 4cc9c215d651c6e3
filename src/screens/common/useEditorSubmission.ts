import { useState } from 'react';
import { Keyboard } from 'react-native';

import { playHaptic } from '../../theme/haptics';
import { useDiscardGuard } from './useDiscardGuard';
import { useSubmission } from './useSubmission';

export interface EditorForm<Draft> {
  /** Null while a field is invalid. */
  draft: Draft | null;
  hasChanges: boolean;
  /** Field errors are hidden until this is called, so that half-typed input is not marked. */
  showErrors: () => void;
}

interface EditorSubmission<Draft> {
  isSubmitting: boolean;
  /** The last failure, until the draft changes. */
  errorMessage: string | null;
  /** Closes the editor when `writeChange` resolves. */
  submitChange: (writeChange: () => Promise<void>) => void;
  /** Like `submitChange` for a valid form. An invalid one shows its field errors instead. */
  submitDraft: (saveDraft: (draft: Draft) => Promise<void>) => void;
}

/** Also asks before the editor closes with unsaved changes. */
export function useEditorSubmission<Draft>({
  draft,
  hasChanges,
  showErrors,
}: EditorForm<Draft>): EditorSubmission<Draft> {
  const closeForm = useDiscardGuard(hasChanges);
  const { isSubmitting, errorMessage, submitAction } = useSubmission();
  const draftJson = JSON.stringify(draft);
  const [submittedDraftJson, setSubmittedDraftJson] = useState(draftJson);

  function submitChange(writeChange: () => Promise<void>): void {
    setSubmittedDraftJson(draftJson);
    submitAction(async () => {
      await writeChange();
      playHaptic('success');
      closeForm();
    });
  }

  function submitDraft(saveDraft: (draft: Draft) => Promise<void>): void {
    Keyboard.dismiss();
    showErrors();
    if (draft === null) playHaptic('warning');
    else submitChange(() => saveDraft(draft));
  }

  return {
    isSubmitting,
    errorMessage: draftJson === submittedDraftJson ? errorMessage : null,
    submitChange,
    submitDraft,
  };
}
