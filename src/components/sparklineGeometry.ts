interface SparklineBox {
  width: number;
  height: number;
  /** Keeps the stroke inside the box. */
  inset: number;
}

/** Returns the SVG paths of the line through `values` (two or more) and of the area below it. */
export function buildSparklinePaths(
  values: readonly number[],
  { width, height, inset }: SparklineBox,
): { linePath: string; areaPath: string } {
  const maximum = Math.max(...values);
  const valueRange = maximum - Math.min(...values);
  const points = values.map((value, index) => {
    const xFraction = index / (values.length - 1);
    const yFraction = valueRange === 0 ? 0.5 : (maximum - value) / valueRange;
    const x = inset + xFraction * (width - 2 * inset);
    const y = inset + yFraction * (height - 2 * inset);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const linePath = `M${points.join('L')}`;
  return { linePath, areaPath: `${linePath}V${height}H${inset}Z` };
}
