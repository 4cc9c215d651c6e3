import { getAlertDirection, type AlertDraft } from '../../engine/alerts/alertEdits';
import type { AlertDirection } from '../../engine/userData';
import { validateDecimalField } from '../../format/decimalField';
import type { Locale } from '../../format/locale';
import type { PriceView } from '../../state/hooks/usePrice';

export interface AlertFormValues {
  instrumentId: string | undefined;
  targetText: string;
  /** Null until the user chooses. It applies only without a live price. */
  chosenDirection: AlertDirection | null;
}

export interface AlertFormResult {
  direction: AlertDirection;
  /** Null while a field is invalid. */
  draft: AlertDraft | null;
  errors: { instrument?: string | null; target?: string | null };
}

type FormPrice = Pick<PriceView, 'status' | 'price'>;

/** A live price decides the direction. A stale one only suggests it until the user chooses. */
function resolveDirection(
  target: number | null,
  chosenDirection: AlertDirection | null,
  { status, price }: FormPrice,
): AlertDirection {
  if (status !== 'live' && chosenDirection) return chosenDirection;
  return target === null || price === null ? 'above' : getAlertDirection(target, price);
}

export function validateAlertForm(
  { instrumentId, targetText, chosenDirection }: AlertFormValues,
  formPrice: FormPrice,
  locale: Locale,
): AlertFormResult {
  const { value: target, error } = validateDecimalField(targetText, 'target price', locale);
  const direction = resolveDirection(target, chosenDirection, formPrice);
  return {
    direction,
    draft: instrumentId && target !== null ? { instrumentId, direction, target } : null,
    errors: { instrument: instrumentId ? null : 'Choose an instrument.', target: error },
  };
}
