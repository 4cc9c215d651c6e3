import { expect, test } from 'vitest';

import { buildInstrument } from '../../../../test/fixtures/userData';
import { describeChartProblem } from './chartProblem';

test.each([
  [
    'BTC/USDT',
    'timeout',
    'Binance didn’t answer in time, and no other exchange could supply this pair.',
  ],
  ['BTC/USDT', 'unknown_symbol', 'This pair isn’t trading on Binance.'],
  ['AAPL', 'timeout', 'The stock data service didn’t answer in time.'],
  ['AAPL', 'invalid_key', 'A valid stock data key is needed to update AAPL.'],
] as const)('%s with error kind %s reads “%s”', (id, errorKind, expected) => {
  expect(describeChartProblem(buildInstrument(id), errorKind, true).message).toBe(expected);
});

test.each([
  ['BTC/USDT', 'region_block', ['retry', 'chooseSource']],
  ['BTC/USDT', 'unknown_symbol', ['chooseSource', 'retry']],
  ['AAPL', 'unknown_symbol', ['retry']],
  ['AAPL', 'invalid_key', ['enterKey']],
  ['AAPL', 'unreadable_key', ['retry']],
  ['AAPL', 'not_configured', []],
] as const)('%s with error kind %s offers %j', (id, errorKind, expected) => {
  expect(describeChartProblem(buildInstrument(id), errorKind, true).remedies).toEqual(expected);
});
