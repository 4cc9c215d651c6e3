import { expect, test } from 'vitest';

import { createDetailState, reduceDetailState } from './detailState';

test('an initial crosshair time marks that time and centres the viewport on it', () => {
  expect(createDetailState('4h', 5000)).toMatchObject({
    crosshair: { time: 5000, price: null },
    anchors: { '4h': { centerTime: 5000 }, '1h': { centerTime: null } },
  });
});

test('selecting another timeframe clears the crosshair', () => {
  const state = reduceDetailState(createDetailState('4h', 5000), {
    type: 'selectChart',
    timeframe: '1d',
  });

  expect(state).toMatchObject({ timeframe: '1d', crosshair: null });
});

test('clearing the crosshair keeps the viewport', () => {
  const state = reduceDetailState(createDetailState('4h', 5000), {
    type: 'selectChart',
    timeframe: '4h',
  });

  expect(state.anchors['4h'].centerTime).toBe(5000);
});

test('a crosshair on another chart selects that chart', () => {
  const state = reduceDetailState(createDetailState('4h'), {
    type: 'moveCrosshair',
    timeframe: '5m',
    crosshair: { time: 5000, price: 10 },
  });

  expect(state.timeframe).toBe('5m');
});

test('a pan that moves nothing returns the same state', () => {
  const initialState = createDetailState('4h');

  const state = reduceDetailState(initialState, {
    type: 'updateAnchor',
    timeframe: '4h',
    update: (anchor) => ({ ...anchor }),
  });

  expect(state).toBe(initialState);
});
