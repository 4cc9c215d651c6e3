import { expect, test } from 'vitest';

import { DECIMAL_POINT_LOCALE } from '../../../test/fixtures/locales';
import type { PriceStatus } from '../../engine/quote';
import { validateAlertForm, type AlertFormValues } from './alertForm';

function validateForm(overrides: Partial<AlertFormValues>, status: PriceStatus = 'live') {
  const values = { instrumentId: 'BTC/USDT', targetText: '60,000', chosenDirection: null };
  return validateAlertForm(
    { ...values, ...overrides },
    { status, price: 65_000 },
    DECIMAL_POINT_LOCALE,
  );
}

test('a live price decides the direction, whatever was chosen before', () => {
  expect(validateForm({ chosenDirection: 'above' }).draft).toEqual({
    instrumentId: 'BTC/USDT',
    direction: 'below',
    target: 60_000,
  });
});

test('with a cached price the choice of the user decides the direction', () => {
  expect(validateForm({ chosenDirection: 'above' }, 'cached').direction).toBe('above');
});

test('a cached price suggests the direction until the user chooses', () => {
  expect(validateForm({}, 'cached').direction).toBe('below');
});

test('a missing instrument is an error at its field', () => {
  expect(validateForm({ instrumentId: undefined })).toMatchObject({
    draft: null,
    errors: { instrument: 'Choose an instrument.' },
  });
});
