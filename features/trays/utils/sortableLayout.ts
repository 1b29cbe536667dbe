/** Row heights in points, by row id. */
export type RowHeights = Record<string, number>;

/** The depth of the zone at each end of the viewport in which a drag scrolls the list. */
const AUTO_SCROLL_ZONE_HEIGHT = 64;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 0.9;

/** Returns a copy with the item at `fromIndex` moved. An index out of range moves nothing. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  'worklet';
  const movedItems = items.slice();
  if (Math.min(fromIndex, toIndex) < 0 || Math.max(fromIndex, toIndex) >= items.length) {
    return movedItems;
  }
  const removedItems = movedItems.splice(fromIndex, 1);
  movedItems.splice(toIndex, 0, ...removedItems);
  return movedItems;
}

/** Returns the top of each row, followed by the bottom of the last row. */
export function getRowOffsets(ids: readonly string[], heights: RowHeights): number[] {
  'worklet';
  const offsets = [0];
  let bottom = 0;
  for (const id of ids) {
    bottom += heights[id] ?? 0;
    offsets.push(bottom);
  }
  return offsets;
}

/** Returns the index at which the top of row `draggedId` would be nearest to `draggedTop`. */
export function getDropIndex(
  ids: readonly string[],
  heights: RowHeights,
  draggedId: string,
  draggedTop: number,
): number {
  'worklet';
  const otherIds = ids.filter((id) => id !== draggedId);
  const distances = getRowOffsets(otherIds, heights).map((top) => Math.abs(top - draggedTop));
  return distances.indexOf(Math.min(...distances));
}

/**
 * Returns points per millisecond, negative upward. `pointerY` is relative to the viewport. Only the
 * zone that `translationY` points to scrolls, so a drag that starts inside a zone can leave it.
 */
export function getAutoScrollVelocity(
  pointerY: number,
  translationY: number,
  viewportHeight: number,
): number {
  'worklet';
  const edgeDistance = translationY < 0 ? pointerY : viewportHeight - pointerY;
  if (viewportHeight === 0 || edgeDistance >= AUTO_SCROLL_ZONE_HEIGHT) return 0;
  const depthFraction = Math.min(1, 1 - edgeDistance / AUTO_SCROLL_ZONE_HEIGHT);
  return Math.sign(translationY) * depthFraction * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
