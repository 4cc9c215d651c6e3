import { expect, test } from 'vitest';

import { getGridLayout } from './gridLayout';

test('a landscape tablet divides its height among five rows of five', () => {
  expect(getGridLayout({ width: 1342, height: 700 }, 1)).toEqual({
    columnCount: 5,
    minRowHeight: 140,
  });
});

test('a portrait tablet divides its height among seven rows of four', () => {
  expect(getGridLayout({ width: 810, height: 1055 }, 1)).toEqual({
    columnCount: 4,
    minRowHeight: 150,
  });
});

test('larger text gets fewer columns', () => {
  expect(getGridLayout({ width: 810, height: 1055 }, 1.3).columnCount).toBe(3);
});
