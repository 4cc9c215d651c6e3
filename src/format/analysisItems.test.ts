import { describe, expect, test } from 'vitest';

import {
  BEARISH_STRUCTURE,
  BEARISH_TWIST,
  buildAnalysis,
  FORMING_STRUCTURE,
  ITEM_CONTEXT,
  NO_STRUCTURE,
  type AnalysisOverrides,
} from '../../test/fixtures/analysis';
import { DECIMAL_COMMA_LOCALE } from '../../test/fixtures/locales';
import { formatAnalysisItem, type AnalysisItemId, type ItemContext } from './analysisItems';

function getItem(
  itemId: AnalysisItemId,
  overrides: AnalysisOverrides,
  context: Partial<ItemContext> = {},
) {
  return formatAnalysisItem(itemId, buildAnalysis(overrides), { ...ITEM_CONTEXT, ...context });
}

describe('structure', () => {
  test.each([
    ['Bullish', 'gain', '3 of 3 signs', {}],
    ['Bearish', 'loss', '3 of 3 signs', BEARISH_STRUCTURE],
    ['Forming', 'neutral', '2 of 3 bullish signs', FORMING_STRUCTURE],
    ['Neutral', 'neutral', 'No clear direction', NO_STRUCTURE],
  ])('"%s" has the %s tone and the detail "%s"', (value, tone, detail, overrides) => {
    expect(getItem('structure', overrides)).toEqual({ title: 'Structure', value, tone, detail });
  });
});

describe('cloud', () => {
  test.each([
    ['above', 'Price above', 'gain'],
    ['inside', 'Price inside', 'neutral'],
    ['below', 'Price below', 'loss'],
  ] as const)('a close %s the cloud is "%s" in the %s tone', (cloudPosition, value, tone) => {
    expect(getItem('cloud', { cloudPosition })).toMatchObject({ title: 'Cloud', value, tone });
  });

  test('the detail is the colour of the current cloud', () => {
    expect(getItem('cloud', { cloudColor: 'bear' }).detail).toBe('Bearish cloud');
  });

  test('a colour change ahead replaces the current colour', () => {
    expect(getItem('cloud', BEARISH_TWIST).detail).toBe('Turning bearish');
  });
});

describe('price vs Kijun', () => {
  test.each([
    [110, 'above', { value: 'Above', tone: 'gain', detail: '+10.00%' }],
    [100, 'equal', { value: 'Equal', tone: 'neutral', detail: '0.00%' }],
    [98.5, 'below', { value: 'Below', tone: 'loss', detail: '−1.50%' }],
  ] as const)(
    'a close of %d shows its side and distance from Kijun at 100',
    (close, priceVsKijun, expected) => {
      expect(getItem('kijun', { close, priceVsKijun })).toEqual({
        title: 'Price vs Kijun',
        ...expected,
      });
    },
  );
});

describe('last cross', () => {
  test('a cross shows its direction, its gap and its age in bars', () => {
    expect(getItem('cross', { lastCross: { type: 'bear', barsAgo: 1, pct: -0.738 } })).toEqual({
      title: 'Last cross',
      value: 'Bearish',
      tone: 'loss',
      detail: 'Gap −0.74% · 1 bar ago',
    });
  });

  test('a cross on the analysed bar is new', () => {
    const item = getItem('cross', { lastCross: { type: 'bull', barsAgo: 0, pct: 0.1 } });

    expect(item.detail).toBe('Gap +0.10% · new');
  });

  test('in a replay, the age is not relative to now', () => {
    expect(getItem('cross', {}, { isReplay: true }).detail).toBe('Gap +5.00% · 11 bars old');
  });

  test('without a cross there is no detail', () => {
    expect(getItem('cross', { lastCross: null })).toMatchObject({ value: 'None', detail: null });
  });
});

describe('momentum', () => {
  test.each([
    ['strengthening', { value: 'Strengthening', tone: 'gain', detail: 'Fall slowing' }],
    ['weakening', { value: 'Weakening', tone: 'loss', detail: 'Fall speeding up' }],
    ['flat', { value: 'Flat', tone: 'neutral', detail: 'Fall steady' }],
  ] as const)('%s momentum in a downtrend says what the fall is doing', (momentum, expected) => {
    expect(getItem('momentum', { ...BEARISH_STRUCTURE, momentum })).toEqual({
      title: 'Momentum',
      ...expected,
    });
  });

  test('a flat chart has no detail', () => {
    expect(getItem('momentum', { momentum: 'flat', tenkanVsKijun: 'equal' }).detail).toBeNull();
  });
});

describe('divergence', () => {
  test.each([
    ['bull', 'Bullish', 'gain'],
    ['bear', 'Bearish', 'loss'],
    [null, 'None', 'neutral'],
  ] as const)('divergence=%s is "%s" in the %s tone', (divergence, value, tone) => {
    expect(getItem('divergence', { divergence })).toMatchObject({
      title: 'RSI divergence',
      value,
      tone,
    });
  });

  test('the detail is RSI with one decimal, in the separators of the device', () => {
    const item = getItem('divergence', { rsi: 47.38 }, { locale: DECIMAL_COMMA_LOCALE });

    expect(item.detail).toBe('RSI 47,4');
  });
});

test('the score is out of 100, in neither the gain nor the loss tone', () => {
  expect(getItem('score', { score: 87 })).toEqual({
    title: 'Score',
    value: '87 of 100',
    tone: 'accent',
    detail: null,
  });
});
