// These run on the UI thread during a drag.

export const ROW_HEIGHT = 60;

/** In dp per second, for a row that is at or past the viewport's edge. */
const MAX_SCROLL_VELOCITY = 900;

/** Returns the index at which a row is dropped when its top edge is at `rowTop`. */
export function getDropIndex(rowTop: number, rowCount: number): number {
  'worklet';
  return Math.max(0, Math.min(rowCount - 1, Math.round(rowTop / ROW_HEIGHT)));
}

export function moveId(ids: readonly string[], movedId: string, targetIndex: number): string[] {
  'worklet';
  const reorderedIds = ids.filter((id) => id !== movedId);
  reorderedIds.splice(targetIndex, 0, movedId);
  return reorderedIds;
}

/** Returns the list's scroll velocity, which grows as a dragged row nears the viewport's edge. */
export function getScrollVelocity(rowViewportTop: number, viewportHeight: number): number {
  'worklet';
  const bottomDistance = viewportHeight - rowViewportTop - ROW_HEIGHT;
  const edgeDistance = Math.max(0, Math.min(rowViewportTop, bottomDistance));
  if (edgeDistance >= ROW_HEIGHT) return 0;
  const direction = rowViewportTop < bottomDistance ? -1 : 1;
  return direction * MAX_SCROLL_VELOCITY * (1 - edgeDistance / ROW_HEIGHT);
}
