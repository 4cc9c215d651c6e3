import { describe, expect, test } from 'vitest';

import { findCloudTwist, getCloudColor, getCloudPosition } from './cloud';

test.each([
  [21, 'above'],
  [20, 'inside'],
  [15, 'inside'],
  [10, 'inside'],
  [9, 'below'],
])('a price of %d is %s a cloud from 10 to 20', (price, expected) => {
  expect(getCloudPosition(price, 10, 20)).toBe(expected);
});

test.each([
  [11, 'bull'],
  [10, 'bull'],
  [9, 'bear'],
])('Span A at %d against Span B at 10 is a %s cloud', (spanA, expected) => {
  expect(getCloudColor(spanA, 10)).toBe(expected);
});

describe('findCloudTwist', () => {
  const spanB = [10, 10, 10, 10, 8];

  test('it reports the colour to which the projected cloud changes', () => {
    expect(findCloudTwist({ spanA: [11, 9, 9, 9, 9], spanB }, 1)).toBe('bull');
  });

  test('a colour change that reverts within the projection is no twist', () => {
    expect(findCloudTwist({ spanA: [11, 9, 11, 11, 7], spanB }, 1)).toBeNull();
  });
});
