import { expect, test } from 'vitest';

import { buildAnalysis, type AnalysisOverrides } from '../../test/fixtures/analysis';
import { DECIMAL_COMMA_LOCALE, DECIMAL_POINT_LOCALE } from '../../test/fixtures/locales';
import { formatLevels } from './levels';

function getLevels(
  overrides: AnalysisOverrides,
  price: number | null,
  tickSize: number | null = null,
) {
  return formatLevels(buildAnalysis(overrides), { price, tickSize }, DECIMAL_POINT_LOCALE);
}

test('each level has its distance from the last price', () => {
  expect(getLevels({ kijun: 210, spanA: 190, spanB: 150 }, 200)).toEqual([
    { name: 'Kijun', price: 210, priceText: '210.00', distanceText: '+5.00%' },
    { name: 'Cloud top', price: 190, priceText: '190.00', distanceText: '−5.00%' },
    { name: 'Cloud bottom', price: 150, priceText: '150.00', distanceText: '−25.00%' },
  ]);
});

test('the top of a bearish cloud is Span B', () => {
  const [, cloudTop] = getLevels({ spanA: 150, spanB: 190 }, 200);

  expect(cloudTop?.price).toBe(190);
});

test('without a last price, the distance is from the last close', () => {
  const [kijun] = getLevels({ close: 80, kijun: 100 }, null);

  expect(kijun?.distanceText).toBe('+25.00%');
});

test.each([
  [96_071.5149, 0.01, { price: 96_071.51, priceText: '96,071.51' }],
  [2.345678, 0.001, { price: 2.346, priceText: '2.346' }],
  [2.34001, 0.0001, { price: 2.34, priceText: '2.3400' }],
  [0.000018421249, null, { price: 0.0000184212, priceText: '0.0000184212' }],
])(
  'the alert price of %d at tickSize=%s is exactly the price shown',
  (kijun, tickSize, expected) => {
    expect(getLevels({ kijun }, 1, tickSize)[0]).toMatchObject(expected);
  },
);

test('a decimal-comma device gets its own separators and the same alert price', () => {
  const analysis = buildAnalysis({ kijun: 96_071.514 });

  const [kijun] = formatLevels(analysis, { price: 1, tickSize: 0.01 }, DECIMAL_COMMA_LOCALE);

  expect(kijun).toMatchObject({ price: 96_071.51, priceText: '96.071,51' });
});
