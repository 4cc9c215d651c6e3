import { describe, expect, test } from 'vitest';

import {
  BEARISH_STRUCTURE,
  BEARISH_TWIST,
  buildAnalysis,
  FORMING_STRUCTURE,
  ITEM_CONTEXT,
  NO_STRUCTURE,
} from '../../test/fixtures/analysis';
import {
  describeCloudTwist,
  describeCross,
  describeFormingStructure,
  describePriceMove,
  describeTrend,
} from './analysisClauses';

const REPLAY_CONTEXT = { ...ITEM_CONTEXT, isReplay: true };

describe('describeTrend', () => {
  test.each([
    ['above', 'price closed above the cloud, so the trend is up'],
    ['inside', 'price closed inside the cloud, so the trend is unclear'],
    ['below', 'price closed below the cloud, so the trend is down'],
  ] as const)('a close %s the cloud reads "%s"', (cloudPosition, expected) => {
    expect(describeTrend(buildAnalysis({ cloudPosition }), ITEM_CONTEXT)).toBe(expected);
  });
});

describe('describeFormingStructure', () => {
  test.each([
    ['cloudPosition', 'a bullish structure is forming but still needs a close above the cloud'],
    ['tenkanVsKijun', 'a bullish structure is forming but still needs Tenkan above Kijun'],
    [
      'laggingVsPrice',
      'a bullish structure is forming but still needs the lagging line above price',
    ],
  ])('a bullish structure names its missing %s condition', (condition, expected) => {
    const analysis = buildAnalysis({ structure: 'neutral', [condition]: 'below' });

    expect(describeFormingStructure(analysis, ITEM_CONTEXT)).toBe(expected);
  });

  test('a bearish structure names the mirrored condition', () => {
    const analysis = buildAnalysis({ ...BEARISH_STRUCTURE, ...FORMING_STRUCTURE });

    expect(describeFormingStructure(analysis, ITEM_CONTEXT)).toBe(
      'a bearish structure is forming but still needs a close below the cloud',
    );
  });

  test('a complete structure is not forming', () => {
    expect(describeFormingStructure(buildAnalysis(), ITEM_CONTEXT)).toBeNull();
  });

  test('one condition of three is not a forming structure', () => {
    expect(describeFormingStructure(buildAnalysis(NO_STRUCTURE), ITEM_CONTEXT)).toBeNull();
  });
});

describe('describeCross', () => {
  const newCross = buildAnalysis({ lastCross: { type: 'bear', barsAgo: 0, pct: -1 } });

  test('the age of a cross is a time on the given timeframe', () => {
    expect(describeCross(buildAnalysis(), { ...ITEM_CONTEXT, timeframe: '5m' })).toBe(
      'Tenkan crossed above Kijun 55 minutes ago',
    );
  });

  test('the age is a bar count when sessions have gaps', () => {
    expect(describeCross(buildAnalysis(), { ...ITEM_CONTEXT, hasSessionGaps: true })).toBe(
      'Tenkan crossed above Kijun 11 bars ago',
    );
  });

  test('a cross 0 bars ago is on the last closed candle', () => {
    expect(describeCross(newCross, ITEM_CONTEXT)).toBe(
      'Tenkan crossed below Kijun on the last closed candle',
    );
  });

  test('in a replay, a cross 0 bars ago is on the replayed candle', () => {
    expect(describeCross(newCross, REPLAY_CONTEXT)).toBe(
      'Tenkan crossed below Kijun on that candle',
    );
  });

  test('a chart without a cross says so', () => {
    expect(describeCross(buildAnalysis({ lastCross: null }), ITEM_CONTEXT)).toBe(
      'Tenkan has not crossed Kijun recently',
    );
  });

  test('a replay without a cross says so in the past tense', () => {
    expect(describeCross(buildAnalysis({ lastCross: null }), REPLAY_CONTEXT)).toBe(
      'Tenkan had not crossed Kijun recently',
    );
  });
});

describe('describePriceMove', () => {
  test.each([
    ['strengthening', 'above', 'the rise is speeding up'],
    ['weakening', 'above', 'the rise is slowing'],
    ['flat', 'above', 'the rise is steady'],
    ['strengthening', 'below', 'the fall is slowing'],
    ['weakening', 'below', 'the fall is speeding up'],
    ['flat', 'below', 'the fall is steady'],
    ['strengthening', 'equal', 'the fall is levelling off'],
    ['weakening', 'equal', 'the rise is levelling off'],
    ['flat', 'equal', 'there is no momentum either way'],
  ] as const)(
    'momentum=%s with tenkanVsKijun=%s reads "%s"',
    (momentum, tenkanVsKijun, expected) => {
      const analysis = buildAnalysis({ cloudPosition: 'inside', momentum, tenkanVsKijun });

      expect(describePriceMove(analysis, ITEM_CONTEXT)).toBe(expected);
    },
  );

  test('a fall within an uptrend is a pullback', () => {
    const analysis = buildAnalysis({ cloudPosition: 'above', tenkanVsKijun: 'below' });

    expect(describePriceMove(analysis, ITEM_CONTEXT)).toBe('the pullback is slowing');
  });

  test('a rise within a downtrend is a rebound', () => {
    const analysis = buildAnalysis({ cloudPosition: 'below', tenkanVsKijun: 'above' });

    expect(describePriceMove(analysis, ITEM_CONTEXT)).toBe('the rebound is speeding up');
  });
});

describe('describeCloudTwist', () => {
  test('a colour change in the projected cloud names the new side', () => {
    expect(describeCloudTwist(buildAnalysis(BEARISH_TWIST), ITEM_CONTEXT)).toBe(
      'the cloud ahead turns bearish',
    );
  });

  test('a cloud that keeps its colour is not mentioned', () => {
    expect(describeCloudTwist(buildAnalysis(), ITEM_CONTEXT)).toBeNull();
  });
});
