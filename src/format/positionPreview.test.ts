import { expect, test } from 'vitest';

import { DECIMAL_POINT_LOCALE } from '../../test/fixtures/locales';
import { formatPositionPreview } from './positionPreview';

const PAIR = { base: 'BTC', quote: 'USDT' };
const LOT = { quantity: 0.5, avgPrice: 50_000 };

test('the preview shows the parsed numbers, their cost, their value and the profit', () => {
  expect(formatPositionPreview(PAIR, LOT, 65_000, DECIMAL_POINT_LOCALE)).toEqual({
    holding: '0.5 at 50,000.00',
    cost: '25,000.00 USDT',
    value: '32,500.00 USDT',
    pnl: { text: '+7,500.00 · +30.00%', tone: 'gain' },
  });
});

test('without a price, the cost is shown and the value is a dash', () => {
  const preview = formatPositionPreview(PAIR, LOT, null, DECIMAL_POINT_LOCALE);

  expect(preview).toMatchObject({ cost: '25,000.00 USDT', value: '—', pnl: { text: '—' } });
});

test.each([
  ['an instrument', null, LOT],
  ['valid numbers', PAIR, null],
])('without %s, every figure is a dash', (_missingInput, pair, lot) => {
  const preview = formatPositionPreview(pair, lot, 65_000, DECIMAL_POINT_LOCALE);

  expect(preview).toMatchObject({ holding: '—', cost: '—', value: '—', pnl: { text: '—' } });
});
