import { describe, expect, test } from 'vitest';

import { DECIMAL_COMMA_LOCALE, DECIMAL_POINT_LOCALE } from '../../test/fixtures/locales';
import { buildInstrument, buildPosition } from '../../test/fixtures/userData';
import {
  createPositionFormValues,
  hasPositionFormChanges,
  validatePositionForm,
  type PositionFormValues,
} from './positionForm';

const INSTRUMENT = buildInstrument('BTC/USDT');
const VALID_VALUES: PositionFormValues = {
  instrument: INSTRUMENT,
  quantity: '0.5',
  avgPrice: '50,000',
  purchaseQuantity: '',
  purchasePrice: '',
  broker: 'Main',
  note: '',
};

function validateValues(changes: Partial<PositionFormValues>, locale = DECIMAL_POINT_LOCALE) {
  return validatePositionForm({ ...VALID_VALUES, ...changes }, locale);
}

describe('createPositionFormValues', () => {
  test('a new position starts with empty fields', () => {
    expect(createPositionFormValues(null, null, DECIMAL_POINT_LOCALE)).toEqual({
      instrument: null,
      quantity: '',
      avgPrice: '',
      purchaseQuantity: '',
      purchasePrice: '',
      broker: '',
      note: '',
    });
  });

  test('a stored position is shown with the decimal separator of the device', () => {
    const position = buildPosition({ quantity: 1.125, avgPrice: 50_000.5 });

    const values = createPositionFormValues(position, INSTRUMENT, DECIMAL_COMMA_LOCALE);

    expect(values).toMatchObject({ quantity: '1,125', avgPrice: '50000,5' });
  });

  test.each([DECIMAL_POINT_LOCALE, DECIMAL_COMMA_LOCALE])(
    'saving an unedited form changes no field with the separator $decimalSeparator',
    (locale) => {
      const fields = { quantity: 123.456, avgPrice: 3.8e-10, broker: 'Main', note: 'Gift' };
      const values = createPositionFormValues(buildPosition(fields), INSTRUMENT, locale);

      expect(validatePositionForm(values, locale).draft).toEqual({
        ...fields,
        instrument: INSTRUMENT,
      });
    },
  );
});

describe('validatePositionForm', () => {
  test.each([
    ['0.5', '50,000', DECIMAL_POINT_LOCALE],
    ['0,5', '50.000', DECIMAL_COMMA_LOCALE],
    [' .5 ', '50 000', DECIMAL_POINT_LOCALE],
  ])('"%s" at "%s" is 0.5 at 50000', (quantity, avgPrice, locale) => {
    const { draft } = validateValues({ quantity, avgPrice }, locale);

    expect(draft).toMatchObject({ quantity: 0.5, avgPrice: 50_000 });
  });

  test('the broker and the note are trimmed', () => {
    const { draft } = validateValues({ broker: ' Main ', note: 'Gift\n' });

    expect(draft).toMatchObject({ broker: 'Main', note: 'Gift' });
  });

  test('a broker and a note at their length limits are accepted', () => {
    const texts = { broker: 'b'.repeat(40), note: 'n'.repeat(200) };

    expect(validateValues(texts).draft).toMatchObject(texts);
  });

  test.each([
    ['instrument', 'Choose an instrument.', null],
    ['quantity', 'Enter the quantity.', ''],
    ['quantity', 'The quantity must be above zero.', '-1'],
    ['avgPrice', 'The price must be above zero.', '0'],
    ['avgPrice', 'Use digits only, as in 1,250.75.', '50k'],
    ['broker', 'Use at most 40 characters.', 'b'.repeat(41)],
    ['note', 'Use at most 200 characters.', 'n'.repeat(201)],
  ])('an invalid %s is refused with "%s"', (field, message, value) => {
    const result = validateValues({ [field]: value });

    expect(result).toMatchObject({ draft: null, errors: { [field]: message } });
  });

  test('valid numbers are available for the preview while another field is invalid', () => {
    expect(validateValues({ instrument: null }).lot).toEqual({ quantity: 0.5, avgPrice: 50_000 });
  });
});

describe('a purchase', () => {
  test('is merged into the quantity and the average price', () => {
    const { draft } = validateValues({ purchaseQuantity: '0.25', purchasePrice: '80,000' });

    expect(draft).toMatchObject({ quantity: 0.75, avgPrice: 60_000 });
  });

  test('is ignored when both of its fields are blank', () => {
    const { draft } = validateValues({ purchaseQuantity: ' ', purchasePrice: ' ' });

    expect(draft).toMatchObject({ quantity: 0.5, avgPrice: 50_000 });
  });

  test('without a price is refused', () => {
    const result = validateValues({ purchaseQuantity: '0.25' });

    expect(result).toMatchObject({ draft: null, errors: { purchasePrice: 'Enter the price.' } });
  });

  test('without a quantity is refused', () => {
    const result = validateValues({ purchasePrice: '80,000' });

    expect(result).toMatchObject({
      draft: null,
      errors: { purchaseQuantity: 'Enter the quantity.' },
    });
  });

  test('gives no result while the held quantity is invalid', () => {
    const { lot } = validateValues({ quantity: '', purchaseQuantity: '1', purchasePrice: '1' });

    expect(lot).toBeNull();
  });

  test('may raise the quantity to its limit', () => {
    const values = { quantity: '999,999,999,999,999', purchaseQuantity: '1', purchasePrice: '1' };

    expect(validateValues(values).draft?.quantity).toBe(1e15);
  });

  test('that raises the quantity past its limit is refused', () => {
    const values = { quantity: '999,999,999,999,999', purchaseQuantity: '100', purchasePrice: '1' };

    expect(validateValues(values)).toMatchObject({
      draft: null,
      errors: { purchaseQuantity: 'The new quantity is too large.' },
    });
  });
});

describe('hasPositionFormChanges', () => {
  test.each(['quantity', 'avgPrice', 'purchaseQuantity', 'purchasePrice', 'broker', 'note'])(
    'an edited %s is a change',
    (field) => {
      expect(hasPositionFormChanges({ ...VALID_VALUES, [field]: '7' }, VALID_VALUES)).toBe(true);
    },
  );

  test('choosing the first instrument is a change', () => {
    expect(hasPositionFormChanges(VALID_VALUES, { ...VALID_VALUES, instrument: null })).toBe(true);
  });

  test('choosing another currency is a change', () => {
    const values = { ...VALID_VALUES, instrument: buildInstrument('BTC/EUR') };

    expect(hasPositionFormChanges(values, VALID_VALUES)).toBe(true);
  });

  test('choosing the same instrument again is no change', () => {
    const values = { ...VALID_VALUES, instrument: buildInstrument('BTC/USDT') };

    expect(hasPositionFormChanges(values, VALID_VALUES)).toBe(false);
  });
});
