import { expect, test } from 'vitest';

import { ITEM_CONTEXT } from '../../test/fixtures/analysis';
import { formatAnalysisCaption } from './analysisCaption';
import type { ItemContext } from './analysisItems';

const NOW = Date.parse('2027-01-09T17:41-08:00');

function getCaption(openTime: string, context: Partial<ItemContext> = {}) {
  const candle = { openTime: Date.parse(openTime), open: 1, high: 1, low: 1, close: 1, volume: 1 };
  return formatAnalysisCaption(candle, { ...ITEM_CONTEXT, ...context }, NOW);
}

test('a candle that closed today is named by its local close time', () => {
  expect(getCaption('2027-01-09T16:00-08:00')).toBe('1H · candle closed at 17:00');
});

test('a candle of an earlier day is named by its date and open time', () => {
  expect(getCaption('2027-01-07T12:00-08:00')).toBe('1H · candle of Jan 7, 12:00');
});

test('a replayed candle is named by its open time, like the crosshair', () => {
  expect(getCaption('2027-01-09T12:00-08:00', { isReplay: true })).toBe(
    '1H · candle of Jan 9, 12:00',
  );
});

test('a daily candle is named by its UTC date', () => {
  expect(getCaption('2027-01-09T00:00Z', { timeframe: '1d' })).toBe('1D · candle of Jan 9, 2027');
});
