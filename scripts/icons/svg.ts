import { createMarkSvg, MARK_VIEWBOX_SIZE } from '../../src/theme/mark';

export function createSvg(width: number, height: number, elements: readonly string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
}

/** Returns the mark in a square of side `size` whose top left corner is at `x`, `y`. */
export function drawMark(color: string, x: number, y: number, size: number): string {
  const transform = `translate(${x} ${y}) scale(${size / MARK_VIEWBOX_SIZE})`;
  return `<g transform="${transform}">${createMarkSvg(color)}</g>`;
}
