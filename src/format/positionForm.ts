import { getInstrumentId, type InstrumentDraft } from '../engine/instrument';
import { mergeLots, type Lot } from '../engine/portfolio/lot';
import type { PositionDraft } from '../engine/portfolio/positions';
import { MAX_BROKER_LENGTH, MAX_NOTE_LENGTH, type Position } from '../engine/userData';
import { MAX_ENTERED_VALUE, validateDecimalField } from './decimalField';
import type { Locale } from './locale';
import { formatDecimalInput } from './numbers';

const TEXT_FIELDS = [
  'quantity',
  'avgPrice',
  'purchaseQuantity',
  'purchasePrice',
  'broker',
  'note',
] as const;

/** The two purchase fields describe a further purchase, which saving merges into the position. */
export interface PositionFormValues extends Record<(typeof TEXT_FIELDS)[number], string> {
  instrument: InstrumentDraft | null;
}

/** The user's message for each invalid field. */
type PositionFormErrors = Partial<Record<keyof PositionFormValues, string | null>>;

export interface PositionFormResult {
  errors: PositionFormErrors;
  /** The quantity and average price, the purchase included; null while a number is invalid. */
  lot: Lot | null;
  /** Null while any field is invalid. */
  draft: PositionDraft | null;
}

interface LotResult {
  lot: Lot | null;
  quantityError: string | null;
  priceError: string | null;
}

export function createPositionFormValues(
  position: Position | null,
  instrument: InstrumentDraft | null,
  locale: Locale,
): PositionFormValues {
  return {
    instrument,
    quantity: position ? formatDecimalInput(position.quantity, locale) : '',
    avgPrice: position ? formatDecimalInput(position.avgPrice, locale) : '',
    purchaseQuantity: '',
    purchasePrice: '',
    broker: position?.broker ?? '',
    note: position?.note ?? '',
  };
}

export function hasPositionFormChanges(
  values: PositionFormValues,
  initialValues: PositionFormValues,
): boolean {
  const getSelectedId = ({ instrument }: PositionFormValues): string | null =>
    instrument && getInstrumentId(instrument);
  return (
    getSelectedId(values) !== getSelectedId(initialValues) ||
    TEXT_FIELDS.some((field) => values[field] !== initialValues[field])
  );
}

function hasPurchase({ purchaseQuantity, purchasePrice }: PositionFormValues): boolean {
  return purchaseQuantity.trim() !== '' || purchasePrice.trim() !== '';
}

function validateLot(quantityText: string, priceText: string, locale: Locale): LotResult {
  const quantity = validateDecimalField(quantityText, 'quantity', locale);
  const price = validateDecimalField(priceText, 'price', locale);
  const isValid = quantity.error === null && price.error === null;
  return {
    lot: isValid ? { quantity: quantity.value, avgPrice: price.value } : null,
    quantityError: quantity.error,
    priceError: price.error,
  };
}

/** Returns `heldLot` with the purchase merged in, and the errors of the purchase fields. */
function applyPurchase(heldLot: Lot | null, values: PositionFormValues, locale: Locale): LotResult {
  if (!hasPurchase(values)) return { lot: heldLot, quantityError: null, priceError: null };

  const purchase = validateLot(values.purchaseQuantity, values.purchasePrice, locale);
  const lot = heldLot && purchase.lot && mergeLots(heldLot, purchase.lot);
  if (lot && lot.quantity > MAX_ENTERED_VALUE) {
    return { lot: null, quantityError: 'The new quantity is too large.', priceError: null };
  }
  return { ...purchase, lot };
}

function validateLength(text: string, maxLength: number): string | null {
  return text.length > maxLength ? `Use at most ${maxLength} characters.` : null;
}

export function validatePositionForm(
  values: PositionFormValues,
  locale: Locale,
): PositionFormResult {
  const { instrument } = values;
  const broker = values.broker.trim();
  const note = values.note.trim();
  const held = validateLot(values.quantity, values.avgPrice, locale);
  const { lot, ...purchase } = applyPurchase(held.lot, values, locale);
  const errors = {
    instrument: instrument ? null : 'Choose an instrument.',
    quantity: held.quantityError,
    avgPrice: held.priceError,
    purchaseQuantity: purchase.quantityError,
    purchasePrice: purchase.priceError,
    broker: validateLength(broker, MAX_BROKER_LENGTH),
    note: validateLength(note, MAX_NOTE_LENGTH),
  };
  const isValid = instrument && lot && !errors.broker && !errors.note;
  return { errors, lot, draft: isValid ? { ...lot, instrument, broker, note } : null };
}
