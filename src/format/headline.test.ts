import { describe, expect, test } from 'vitest';

import {
  BEARISH_STRUCTURE,
  buildAnalysis,
  FORMING_STRUCTURE,
  ITEM_CONTEXT,
  NO_STRUCTURE,
} from '../../test/fixtures/analysis';
import {
  formatHeadline,
  formatHistoryProgress,
  formatShortHistoryMessage,
  formatSummaryLine,
} from './headline';

describe('formatHeadline', () => {
  test.each([
    ['three bullish conditions', 'Bullish structure', {}],
    ['three bearish conditions', 'Bearish structure', BEARISH_STRUCTURE],
    ['two bullish conditions', 'Bullish structure forming', FORMING_STRUCTURE],
    ['mixed conditions', 'No clear structure', NO_STRUCTURE],
  ])('%s read "%s"', (_description, expected, overrides) => {
    expect(formatHeadline(buildAnalysis(overrides))).toBe(expected);
  });
});

describe('formatSummaryLine', () => {
  test.each([
    [0, 'Above cloud · new bullish cross'],
    [1, 'Above cloud · bullish cross 1h ago'],
    [12, 'Above cloud · bullish cross 12h ago'],
    [13, 'Above cloud · bullish structure'],
  ])('a cross %d bars ago gives "%s"', (barsAgo, expected) => {
    const analysis = buildAnalysis({ lastCross: { type: 'bull', barsAgo, pct: 1 } });

    expect(formatSummaryLine(analysis, ITEM_CONTEXT)).toBe(expected);
  });

  test('the age of a cross is a bar count when sessions have gaps', () => {
    expect(formatSummaryLine(buildAnalysis(), { timeframe: '1h', hasSessionGaps: true })).toBe(
      'Above cloud · bullish cross 11 bars ago',
    );
  });

  test('a recent cross takes precedence over a divergence', () => {
    expect(formatSummaryLine(buildAnalysis({ divergence: 'bear' }), ITEM_CONTEXT)).toBe(
      'Above cloud · bullish cross 11h ago',
    );
  });

  test('a divergence takes precedence over an RSI zone', () => {
    const analysis = buildAnalysis({ lastCross: null, divergence: 'bear', rsi: 75 });

    expect(formatSummaryLine(analysis, ITEM_CONTEXT)).toBe('Above cloud · bearish divergence');
  });

  test('without a more notable fact, the line names the structure', () => {
    const analysis = buildAnalysis({ ...NO_STRUCTURE, lastCross: null });

    expect(formatSummaryLine(analysis, ITEM_CONTEXT)).toBe('Inside cloud · no clear structure');
  });

  test('an RSI zone takes precedence over the structure', () => {
    const analysis = buildAnalysis({ ...BEARISH_STRUCTURE, lastCross: null, rsi: 25 });

    expect(formatSummaryLine(analysis, ITEM_CONTEXT)).toBe('Below cloud · RSI oversold');
  });
});

describe('a short history', () => {
  test('the progress compares the candle count with the 78 required', () => {
    expect(formatHistoryProgress(41)).toBe('41 of 78 candles');
  });

  test('the message suggests another timeframe', () => {
    expect(formatShortHistoryMessage(41, { isReplay: false })).toBe(
      'The cloud and the score need 78 closed candles, and this chart has 41 so far. Another timeframe may have enough.',
    );
  });

  test('in a replay, the message suggests a later candle', () => {
    expect(formatShortHistoryMessage(41, { isReplay: true })).toBe(
      'The cloud and the score need 78 closed candles, and the chart has 41 up to this one. Try a later candle.',
    );
  });
});
