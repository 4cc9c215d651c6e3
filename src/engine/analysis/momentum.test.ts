import { expect, test } from 'vitest';

import { getMomentum } from './momentum';

test.each([
  [[101, 150, 150, 112], 'strengthening'],
  [[97, 50, 50, 108], 'strengthening'],
  [[102, 50, 50, 111], 'weakening'],
  [[102, 50, 150, 112], 'flat'],
  [[100, 50, 150, 110 + 1e-12], 'flat'],
])('Tenkan %j against a Kijun that rises from 100 to 110 is %s', (tenkan, expected) => {
  expect(getMomentum({ tenkan, kijun: [100, 100, 100, 110] }, 3, 100)).toBe(expected);
});
