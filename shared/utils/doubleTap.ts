const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

export interface Press {
  controlId: string;
  timeMs: number;
  /** Screen coordinates, which a screen reader's activation lacks. */
  x?: number;
  y?: number;
}

/** The second tap can land on another control that the first one has just revealed. */
export function isDoubleTap(firstPress: Press, secondPress: Press): boolean {
  if (Math.abs(secondPress.timeMs - firstPress.timeMs) >= DOUBLE_TAP_INTERVAL_MS) return false;
  const { x: firstX = NaN, y: firstY = NaN } = firstPress;
  const { x: secondX = NaN, y: secondY = NaN } = secondPress;
  const isSamePosition = Math.hypot(secondX - firstX, secondY - firstY) <= DOUBLE_TAP_RADIUS;
  return isSamePosition || firstPress.controlId === secondPress.controlId;
}
