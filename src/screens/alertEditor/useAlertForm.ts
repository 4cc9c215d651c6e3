import { useState } from 'react';

import { useLocale } from '../../components/LocaleProvider';
import type { AlertDraft } from '../../engine/alerts/alertEdits';
import type { PriceAlert } from '../../engine/userData';
import type { Locale } from '../../format/locale';
import { formatDecimalInput } from '../../format/numbers';
import type { StackRoutes } from '../../navigation/routes';
import { usePrice, type PriceView } from '../../state/hooks/usePrice';
import type { EditorForm } from '../common/useEditorSubmission';
import { validateAlertForm, type AlertFormResult, type AlertFormValues } from './alertForm';

type EditorParams = StackRoutes['AlertEditor'];

/** The instrument is a route param instead, because Add Instrument returns its result as one. */
type TargetValues = Omit<AlertFormValues, 'instrumentId'>;

export interface AlertForm extends AlertFormResult, EditorForm<AlertDraft> {
  values: AlertFormValues;
  priceView: PriceView;
  updateValues: (changes: Partial<TargetValues>) => void;
}

function createInitialValues(
  alert: PriceAlert | null,
  params: EditorParams,
  locale: Locale,
): AlertFormValues {
  const target = alert?.target ?? params?.target;
  return {
    instrumentId: alert?.instrumentId ?? params?.instrumentId,
    targetText: target === undefined ? '' : formatDecimalInput(target, locale),
    chosenDirection: alert?.direction ?? null,
  };
}

export function useAlertForm(alert: PriceAlert | null, params: EditorParams): AlertForm {
  const locale = useLocale();
  const [initialValues] = useState(() => createInitialValues(alert, params, locale));
  const [targetValues, setTargetValues] = useState<TargetValues>(initialValues);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);

  const instrumentId = params?.instrumentId ?? initialValues.instrumentId;
  const values = { ...targetValues, instrumentId };
  const priceView = usePrice(instrumentId ?? '');
  const result = validateAlertForm(values, priceView, locale);

  return {
    ...result,
    values,
    priceView,
    errors: areErrorsVisible ? result.errors : {},
    hasChanges:
      values.instrumentId !== initialValues.instrumentId ||
      values.targetText !== initialValues.targetText ||
      values.chosenDirection !== initialValues.chosenDirection,
    updateValues: (changes) => setTargetValues((current) => ({ ...current, ...changes })),
    showErrors: () => setAreErrorsVisible(true),
  };
}
