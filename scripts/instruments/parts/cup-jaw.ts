import {
  createBox,
  createLoft,
  modifyDistance,
  subtractShape,
  trimShape,
  type Shape,
} from '../modeling';

interface CupJawOptions {
  length: number;
  /** Section at x = 0; `height` is along y and `width` along z. */
  root: { height: number; width: number };
  cup: { length: number; width: number; depth: number };
}

/** Rongeur jaw at y > 0 that closes on y = 0 and ends in a sharp-rimmed oval cup. */
export function createCupJaw({ length, root, cup }: CupJawOptions): Shape {
  const center = { x: length - cup.length / 2 };
  const rimWidth = cup.width * 0.09;
  const tipRadius = Math.min(cup.depth, cup.width / 2);
  const tipX = length - tipRadius;
  const section = { width: 2 * cup.depth, thickness: cup.width, roundness: 1 };
  const body = createLoft(
    [
      { x: 0, width: 2 * root.height, thickness: root.width, roundness: 0.6 },
      { x: length - cup.length, ...section, width: cup.depth * 1.5 + root.height * 0.5 },
      { x: tipX, ...section },
      { x: length + tipRadius, ...section },
    ],
    0,
  );
  const roundedBody = modifyDistance(body, (distance, x) =>
    x > tipX ? Math.hypot(distance + tipRadius, x - tipX) - tipRadius : distance,
  );
  const cavity = createBox({
    size: {
      x: cup.length - 2 * rimWidth,
      y: 2 * (cup.depth - rimWidth * 1.5),
      z: cup.width - 2 * rimWidth,
    },
    center,
    edgeRadius: Math.min(cup.depth - rimWidth * 1.5, cup.width / 2 - rimWidth),
  });
  return subtractShape(
    trimShape(roundedBody, (_x, y) => 0.03 - y, 0.05),
    cavity,
    0.05,
  );
}
