import { expect, test } from 'vitest';

import { buildSparklinePaths } from './sparklineGeometry';

const BOX = { width: 100, height: 40, inset: 2 };

test('the line spans the box inside its inset, with the highest value at the top', () => {
  expect(buildSparklinePaths([10, 30, 20], BOX).linePath).toBe('M2.0 38.0L50.0 2.0L98.0 20.0');
});

test('equal values give a horizontal line through the middle', () => {
  expect(buildSparklinePaths([5, 5], BOX).linePath).toBe('M2.0 20.0L98.0 20.0');
});

test('the area closes along the bottom edge', () => {
  expect(buildSparklinePaths([1, 2], BOX).areaPath).toBe('M2.0 38.0L98.0 2.0V40H2Z');
});
