import { describe, expect, test } from 'vitest';

import { getDropIndex, getScrollVelocity, moveId } from './dragGeometry';

describe('getDropIndex', () => {
  test.each([
    [29, 0],
    [31, 1],
    [-200, 0],
    [900, 4],
  ])('a row at %d dp of a five-row list drops at index %d', (rowTop, expected) => {
    expect(getDropIndex(rowTop, 5)).toBe(expected);
  });
});

describe('moveId', () => {
  test('an id moves down to the target index', () => {
    expect(moveId(['BTC', 'ETH', 'SOL'], 'BTC', 1)).toEqual(['ETH', 'BTC', 'SOL']);
  });

  test('an id moves up to the target index', () => {
    expect(moveId(['BTC', 'ETH', 'SOL'], 'SOL', 0)).toEqual(['SOL', 'BTC', 'ETH']);
  });
});

describe('getScrollVelocity', () => {
  test.each([
    [300, 0],
    [30, -450],
    [-100, -900],
    [510, 450],
    [700, 900],
  ])('a row at %d dp of a 600 dp viewport scrolls at %d dp/s', (rowViewportTop, expected) => {
    expect(getScrollVelocity(rowViewportTop, 600)).toBe(expected);
  });
});
