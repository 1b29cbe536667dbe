import { createLoft, createRibbon, uniteShapes, type Shape } from '../modeling';

interface PlierHandleOptions {
  length: number;
  /** Largest distance of the grip from the x axis. */
  spread: number;
  thickness: number;
}

/** Bowed handle at y < 0 that runs from the origin toward -x, with its leaf spring. */
export function createPlierHandle({ length, spread, thickness }: PlierHandleOptions): Shape {
  const grip = createLoft([
    { x: -length, y: -spread * 0.86, width: 3.4, thickness: thickness * 0.9, roundness: 1 },
    { x: -length * 0.9, y: -spread * 0.88, width: 4, thickness: thickness * 1.25 },
    { x: -length * 0.6, y: -spread, width: 5, thickness: thickness * 1.4 },
    { x: -length * 0.32, y: -spread * 0.66, width: 5.6, thickness: thickness * 1.1 },
    { x: -length * 0.14, y: -spread * 0.3, width: 6.6, thickness, roundness: 0.5 },
    { x: 0, y: -2, width: 8, thickness, roundness: 0.3 },
  ]);
  const leafSpring = createRibbon({
    widthAxis: 'z',
    path: [
      { x: -length * 0.9, y: 2 - spread * 0.88, width: thickness * 0.8, thickness: 1 },
      { x: -length * 0.76, y: 2.4 - spread * 0.92 },
      { x: -length * 0.56, y: -spread * 0.5 },
      { x: -length * 0.42, y: 0 },
      { x: -length * 0.37, y: 2.2, width: thickness * 0.5 },
    ],
  });
  return uniteShapes([grip, leafSpring]);
}
