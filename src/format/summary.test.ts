import { describe, expect, test } from 'vitest';

import {
  BEARISH_TWIST,
  buildAnalysis,
  FORMING_STRUCTURE,
  ITEM_CONTEXT,
  type AnalysisOverrides,
} from '../../test/fixtures/analysis';
import { ANALYSIS_CASES } from '../../test/fixtures/candles';
import { analyzeCandles } from '../engine/analysis/analyzeCandles';
import { formatSummary, type SummaryContext } from './summary';

function getSentences(overrides: AnalysisOverrides, context: Partial<SummaryContext> = {}) {
  return formatSummary(buildAnalysis(overrides), {
    ...ITEM_CONTEXT,
    livePrice: null,
    cloudPositions: {},
    ...context,
  });
}

test('the shortest summary states the trend, the cross and the momentum', () => {
  expect(getSentences({})).toEqual([
    'Price closed above the cloud, so the trend is up.',
    'Tenkan crossed above Kijun 11 hours ago.',
    'The rise is speeding up.',
  ]);
});

describe('the live price, after a close above Kijun at 100 and a cloud from 90 to 95', () => {
  test.each([
    [99, 'Since the close, price has moved below Kijun.'],
    [95, 'Since the close, price has moved inside the cloud and below Kijun.'],
    [89, 'Since the close, price has moved below the cloud and below Kijun.'],
  ])('a move to %d follows the trend as "%s"', (livePrice, expected) => {
    expect(getSentences({}, { livePrice })[1]).toBe(expected);
  });

  test('a move that crosses nothing is not mentioned', () => {
    expect(getSentences({}, { livePrice: 101 })).toHaveLength(3);
  });

  test('a touch of Kijun is not a crossing', () => {
    expect(getSentences({}, { livePrice: 100 })).toHaveLength(3);
  });
});

describe('RSI', () => {
  test.each([
    [70, 'RSI is overbought at 70.'],
    [74.6, 'RSI is overbought at 75.'],
    [30, 'RSI is oversold at 30.'],
  ])('RSI %d reads "%s"', (rsi, expected) => {
    expect(getSentences({ rsi })[3]).toBe(expected);
  });

  test.each([30.1, 69.9])('RSI %d is not mentioned', (rsi) => {
    expect(getSentences({ rsi })).toHaveLength(3);
  });

  test.each([
    ['bull', 'Price made a lower low but RSI did not: a bullish divergence.'],
    ['bear', 'Price made a higher high but RSI did not: a bearish divergence.'],
  ] as const)('a %s divergence reads "%s"', (divergence, expected) => {
    expect(getSentences({ divergence })[3]).toBe(expected);
  });

  test('a zone and a divergence share one sentence', () => {
    expect(getSentences({ rsi: 72, divergence: 'bear' })[3]).toBe(
      'RSI is overbought at 72, with a bearish divergence.',
    );
  });
});

describe('the other timeframes, seen from an uptrend on 1H', () => {
  test.each([
    ['above', 'above', 'above', 'The trend is also up on 5M, 4H and 1D.'],
    ['inside', 'above', 'above', 'The trend is also up on 4H and 1D, but unclear on 5M.'],
    ['inside', 'below', 'above', 'The trend is also up on 1D, but down on 4H and unclear on 5M.'],
    ['below', 'below', 'below', 'The trend is down on 5M, 4H and 1D.'],
  ] as const)(
    '5M %s, 4H %s and 1D %s read "%s"',
    (position5m, position4h, position1d, expected) => {
      const cloudPositions = { '5m': position5m, '4h': position4h, '1d': position1d };

      expect(getSentences({}, { cloudPositions })[3]).toBe(expected);
    },
  );

  test('a timeframe that has not loaded is left out', () => {
    expect(getSentences({}, { cloudPositions: { '1d': 'above' } })[3]).toBe(
      'The trend is also up on 1D.',
    );
  });

  test('a timeframe is not compared with itself', () => {
    expect(getSentences({}, { cloudPositions: { '1h': 'above' } })).toHaveLength(3);
  });
});

test('a downtrend mentions an uptrend on another timeframe', () => {
  const sentences = getSentences({ cloudPosition: 'below' }, { cloudPositions: { '1d': 'above' } });

  expect(sentences.at(-1)).toBe('The trend is up on 1D.');
});

describe('the limit of five sentences', () => {
  test('five facts get one sentence each', () => {
    expect(getSentences(BEARISH_TWIST, { cloudPositions: { '4h': 'below' } }).slice(3)).toEqual([
      'The cloud ahead turns bearish.',
      'The trend is down on 4H.',
    ]);
  });

  test('with six facts, the two least important share a sentence', () => {
    const sentences = getSentences(
      { ...BEARISH_TWIST, rsi: 80 },
      { cloudPositions: { '4h': 'below' } },
    );

    expect(sentences.slice(3)).toEqual([
      'RSI is overbought at 80.',
      'The cloud ahead turns bearish, and the trend is down on 4H.',
    ]);
  });

  test('all eight facts fit, most important first', () => {
    const sentences = getSentences(
      { ...FORMING_STRUCTURE, ...BEARISH_TWIST, rsi: 80 },
      { livePrice: 110, cloudPositions: { '4h': 'below' } },
    );

    expect(sentences).toEqual([
      'Price closed inside the cloud, so the trend is unclear, and a bullish structure is forming but still needs a close above the cloud.',
      'Since the close, price has moved above the cloud.',
      'Tenkan crossed above Kijun 11 hours ago, and the rise is speeding up.',
      'RSI is overbought at 80.',
      'The cloud ahead turns bearish, and the trend is down on 4H.',
    ]);
  });
});

describe('a replay', () => {
  test('every sentence is in the past tense', () => {
    const overrides = { ...FORMING_STRUCTURE, ...BEARISH_TWIST, rsi: 80 };

    expect(getSentences(overrides, { isReplay: true })).toEqual([
      'Price closed inside the cloud, so the trend was unclear.',
      'A bullish structure was forming but still needed a close above the cloud.',
      'Tenkan crossed above Kijun 11 hours earlier, and the rise was speeding up.',
      'RSI was overbought at 80.',
      'The cloud ahead turned bearish.',
    ]);
  });

  test('the live price is left out', () => {
    expect(getSentences({}, { isReplay: true, livePrice: 50 })).toHaveLength(3);
  });

  test('the current state of the other timeframes is left out', () => {
    expect(getSentences({}, { isReplay: true, cloudPositions: { '1d': 'below' } })).toHaveLength(3);
  });
});

describe('at every bar of the analysis cases', () => {
  const formatAllSummaries = () =>
    ANALYSIS_CASES.flatMap(({ candles }) =>
      candles.slice(78).map((formingCandle, index) =>
        getSentences(analyzeCandles(candles.slice(0, 78 + index))!, {
          livePrice: formingCandle.close,
          cloudPositions: { '5m': 'below', '4h': 'inside', '1d': 'above' },
        }),
      ),
    );

  test('a summary has at most five sentences', () => {
    expect(Math.max(...formatAllSummaries().map((sentences) => sentences.length))).toBe(5);
  });

  test('a summary never says buy, sell or will', () => {
    expect(formatAllSummaries().flat().join(' ')).not.toMatch(/\b(buy|sell|will)/i);
  });
});
