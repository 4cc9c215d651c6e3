import { describe, expect, test } from 'vitest';

import { allocationColors } from './allocationColors';

/** Returns the hue in degrees from −180 to 180: red is 0, green 120 and blue −120. */
function getHue(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = Buffer.from(hexColor.slice(1), 'hex');
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
}

describe.each(Object.entries(allocationColors))('the %s allocation palette', (_name, palette) => {
  test('has a distinct colour for each of the seven slices', () => {
    expect(new Set(palette).size).toBe(7);
  });

  test('has no red', () => {
    expect(palette.filter((color) => Math.abs(getHue(color)) < 25)).toEqual([]);
  });

  test('has no green', () => {
    expect(palette.filter((color) => Math.abs(getHue(color) - 120) < 55)).toEqual([]);
  });
});
