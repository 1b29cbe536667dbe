import {
  createCylinder,
  createEllipsoid,
  evaluateTriangleWave,
  createMirroredPair,
  modifyDistance,
  uniteShapes,
  type Shape,
} from '../modeling';

const THREAD = { pitch: 1.2, depth: 0.35 };
const KNURL = { ridgeCount: 24, depth: 0.45 };

interface ThumbscrewOptions {
  length: number;
  rodRadius: number;
  knobRadius: number;
  /** Position of the knob along the rod. */
  knobX?: number;
}

/** Threaded rod from x = 0 to x = `length` with a knurled knob. */
export function createThumbscrew(options: ThumbscrewOptions): Shape {
  const { length, rodRadius, knobRadius, knobX = 0 } = options;
  const rod = modifyDistance(
    createCylinder({ from: { x: 0 }, to: { x: length }, radius: rodRadius }),
    (distance, x) => (distance + THREAD.depth * evaluateTriangleWave(x / THREAD.pitch)) * 0.8,
  );
  const knob = modifyDistance(
    createCylinder({ from: { x: knobX - 2 }, to: { x: knobX + 2 }, radius: knobRadius }),
    (distance, _x, y, z) => {
      const phase = (Math.atan2(z, y) / (2 * Math.PI)) * KNURL.ridgeCount;
      const radius = knobRadius - KNURL.depth * evaluateTriangleWave(phase);
      return Math.max(distance, (Math.hypot(y, z) - radius) * 0.7);
    },
  );
  return uniteShapes([rod, knob]);
}

/** Wing nut that stands on z = 0, with its wings along x. */
export function createWingNut(): Shape {
  const wing = createEllipsoid({ size: { x: 15, y: 3, z: 12 }, center: { x: 9, z: 9 } });
  const body = createCylinder({ from: { z: 0 }, to: { z: 9 }, radius: 5, edgeRadius: 1.2 });
  return uniteShapes([body, createMirroredPair(wing, 'x')], 1.5);
}
