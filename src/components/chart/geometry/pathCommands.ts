/** Paths use integer tenths of a dp, because integers convert to text much faster than fractions. */
export const PATH_UNITS_PER_DP = 10;

export function toPathUnits(dp: number): number {
  return Math.round(dp * PATH_UNITS_PER_DP);
}

/** Returns the coordinate pair of a path command. `x` and `y` are in dp. */
export function formatPoint(x: number, y: number): string {
  return `${toPathUnits(x)} ${toPathUnits(y)}`;
}

export function buildPolyline(points: readonly string[]): string {
  return points.length < 2 ? '' : `M${points.join('L')}`;
}

export function buildPolygon(points: readonly string[]): string {
  return `M${points.join('L')}Z`;
}

export function buildVerticalLine(x: number, fromY: number, toY: number): string {
  return `M${formatPoint(x, fromY)}V${toPathUnits(toY)}`;
}

/** Returns one line from the left edge to `width` at each of `yCoordinates`. */
export function buildHorizontalLines(yCoordinates: readonly number[], width: number): string {
  return yCoordinates.map((y) => `M${formatPoint(0, y)}H${toPathUnits(width)}`).join('');
}

export function buildCircle(x: number, y: number, radius: number): string {
  const halfCircle = `A${formatPoint(radius, radius)} 0 1 0 `;
  const left = formatPoint(x - radius, y);
  return `M${left}${halfCircle}${formatPoint(x + radius, y)}${halfCircle}${left}`;
}

export function buildHorizontalBand(top: number, bottom: number, width: number): string {
  return `M${formatPoint(0, top)}H${toPathUnits(width)}V${toPathUnits(bottom)}H0Z`;
}
