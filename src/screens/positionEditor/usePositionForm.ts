import { useState } from 'react';

import { useLocale } from '../../components/LocaleProvider';
import type { PositionDraft } from '../../engine/portfolio/positions';
import type { Position } from '../../engine/userData';
import {
  createPositionFormValues,
  hasPositionFormChanges,
  validatePositionForm,
  type PositionFormResult,
  type PositionFormValues,
} from '../../format/positionForm';
import type { StackRoutes } from '../../navigation/routes';
import { useInstrument } from '../../state/hooks/useUserData';
import type { EditorForm } from '../common/useEditorSubmission';

export interface PositionForm extends PositionFormResult, EditorForm<PositionDraft> {
  values: PositionFormValues;
  updateValues: (changes: Partial<PositionFormValues>) => void;
}

export function usePositionForm(
  position: Position | null,
  params: StackRoutes['PositionEditor'],
): PositionForm {
  const locale = useLocale();
  const routeInstrument = useInstrument(params?.instrumentId ?? position?.instrumentId);
  const [initialValues] = useState(() =>
    createPositionFormValues(position, routeInstrument, locale),
  );
  const [values, setValues] = useState(initialValues);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);

  function updateValues(changes: Partial<PositionFormValues>): void {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  // Add Instrument returns its result as new route params.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    updateValues({ instrument: routeInstrument });
  }

  const { errors, lot, draft } = validatePositionForm(values, locale);
  return {
    values,
    errors: areErrorsVisible ? errors : {},
    lot,
    draft,
    hasChanges: hasPositionFormChanges(values, initialValues),
    updateValues,
    showErrors: () => setAreErrorsVisible(true),
  };
}
