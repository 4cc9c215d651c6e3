import { clampValue } from '../../engine/numbers';

export const MAX_CELL_COUNT = 25;

const MAX_COLUMN_COUNT = 5;
const MIN_COLUMN_WIDTH = 195;

/** Divides the grid's size so that a full grid fits. A row grows when its content needs more height. */
export function getGridLayout(
  size: { width: number; height: number },
  fontScale: number,
): { columnCount: number; minRowHeight: number } {
  const fittingCount = Math.floor(size.width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)));
  const columnCount = clampValue(fittingCount, 1, MAX_COLUMN_COUNT);
  const rowCount = Math.ceil(MAX_CELL_COUNT / columnCount);
  return { columnCount, minRowHeight: Math.floor(size.height / rowCount) };
}
