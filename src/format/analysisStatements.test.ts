import { describe, expect, test } from 'vitest';

import {
  BEARISH_STRUCTURE,
  BEARISH_TWIST,
  buildAnalysis,
  ITEM_CONTEXT,
} from '../../test/fixtures/analysis';
import { DECIMAL_COMMA_LOCALE } from '../../test/fixtures/locales';
import { formatItemStatement } from './analysisStatements';

describe('structure', () => {
  test('it lists the state of the three conditions', () => {
    expect(formatItemStatement('structure', buildAnalysis(BEARISH_STRUCTURE), ITEM_CONTEXT)).toBe(
      'Price closed below the cloud. Tenkan is below Kijun. The lagging line is below price.',
    );
  });

  test('it ends with what a forming structure is missing', () => {
    const analysis = buildAnalysis({ structure: 'neutral', tenkanVsKijun: 'equal' });

    expect(formatItemStatement('structure', analysis, ITEM_CONTEXT)).toMatch(
      / A bullish structure is forming but still needs Tenkan above Kijun\.$/,
    );
  });
});

describe('cloud', () => {
  test('it gives the trend, the colour and the edges from bottom to top', () => {
    const analysis = buildAnalysis({ cloudColor: 'bear', spanA: 90, spanB: 95 });

    expect(formatItemStatement('cloud', analysis, ITEM_CONTEXT)).toBe(
      'Price closed above the cloud, so the trend is up. The cloud is bearish, from 90.00 to 95.00.',
    );
  });

  test('it ends with a colour change ahead', () => {
    expect(formatItemStatement('cloud', buildAnalysis(BEARISH_TWIST), ITEM_CONTEXT)).toMatch(
      / The cloud ahead turns bearish\.$/,
    );
  });
});

describe('price vs Kijun', () => {
  test('sub-cent prices keep their digits, in the separators of the device', () => {
    const analysis = buildAnalysis({ close: 0.00000038, kijun: 0.000000375 });
    const context = { ...ITEM_CONTEXT, locale: DECIMAL_COMMA_LOCALE };

    expect(formatItemStatement('kijun', analysis, context)).toBe(
      'Price closed at 0,00000038, above Kijun at 0,000000375.',
    );
  });

  test('a close equal to Kijun is level with it', () => {
    const analysis = buildAnalysis({ close: 100, priceVsKijun: 'equal' });

    expect(formatItemStatement('kijun', analysis, ITEM_CONTEXT)).toBe(
      'Price closed at 100.00, level with Kijun at 100.00.',
    );
  });
});

describe('last cross', () => {
  test('it gives the age of the cross and both lines', () => {
    expect(formatItemStatement('cross', buildAnalysis(), ITEM_CONTEXT)).toBe(
      'Tenkan crossed above Kijun 11 hours ago. Tenkan is at 105.00 and Kijun at 100.00.',
    );
  });

  test('a replay is in the past tense', () => {
    expect(formatItemStatement('cross', buildAnalysis(), { ...ITEM_CONTEXT, isReplay: true })).toBe(
      'Tenkan crossed above Kijun 11 hours earlier. Tenkan was at 105.00 and Kijun at 100.00.',
    );
  });
});

test('weakening momentum in a downtrend is a fall that is speeding up', () => {
  const analysis = buildAnalysis({ ...BEARISH_STRUCTURE, momentum: 'weakening' });

  expect(formatItemStatement('momentum', analysis, ITEM_CONTEXT)).toBe(
    'Momentum is weakening: the fall is speeding up.',
  );
});

describe('divergence', () => {
  test.each([
    [
      'bull',
      { price: 96, rsi: 57.5 },
      'The lows fell from 98.00 to 96.00 while RSI rose from 51.0 to 57.5.',
    ],
    [
      'bear',
      { price: 112, rsi: 44 },
      'The highs rose from 98.00 to 112.00 while RSI fell from 51.0 to 44.0.',
    ],
  ] as const)(
    'a %s divergence compares price and RSI at its two pivots',
    (divergence, second, expected) => {
      const divergencePivots = {
        first: { index: 60, price: 98, rsi: 51.04 },
        second: { index: 70, ...second },
      };
      const analysis = buildAnalysis({ divergence, divergencePivots });

      expect(formatItemStatement('divergence', analysis, ITEM_CONTEXT)).toContain(expected);
    },
  );

  test('it ends with the zone of RSI', () => {
    expect(formatItemStatement('divergence', buildAnalysis({ rsi: 29 }), ITEM_CONTEXT)).toMatch(
      / At 29\.0, RSI is oversold\.$/,
    );
  });

  test('without a divergence it still gives RSI', () => {
    expect(formatItemStatement('divergence', buildAnalysis(), ITEM_CONTEXT)).toBe(
      'There is no divergence. At 62.0, RSI is neither overbought nor oversold.',
    );
  });
});

test.each([
  [87, 'The score is 87: the bullish side is ahead by 37 points.'],
  [49, 'The score is 49: the bearish side is ahead by 1 point.'],
  [50, 'The score is 50: neither side is ahead.'],
])('a score of %d reads "%s"', (score, expected) => {
  expect(formatItemStatement('score', buildAnalysis({ score }), ITEM_CONTEXT)).toBe(expected);
});
