import { intersectSlabs, smoothMax } from '../geometry/math';
import { createLoop } from '../geometry/primitives';
import { computeBounds, createShape, type Shape } from '../geometry/shape';
import { rotateShape, translateShape } from '../geometry/transforms';
import type { Point } from '../geometry/vector';

/** Distance along x from the end of a handle to the center of its finger ring. */
export const RING_CENTER_INSET = 14.5;

/** Oval finger ring, 29 by 24 mm outside, with its long axis turned by `degrees` about z. */
export function createFingerRing(center: Point, degrees: number): Shape {
  const ring = createLoop({ length: 26.4, width: 21.2, wireWidth: 2.6, thickness: 3.2 });
  return translateShape(rotateShape(ring, 'z', degrees), center);
}

const RATCHET = {
  centerY: -0.8,
  halfLength: 5.4,
  halfWidth: 2.1,
  halfThickness: 1.55,
  toothStartY: -3.6,
  toothPitch: 1.9,
  toothHeight: 0.9,
  toothRiseFraction: 0.3,
  curvature: 0.006,
};

/** One toothed ratchet bar at `centerX`, projecting toward +y from a shank at y = -6. */
export function createRatchet(centerX: number): Shape {
  const { centerY, halfLength, halfWidth, halfThickness, toothRiseFraction } = RATCHET;
  const ends = [-halfLength, halfLength].map((offset) => ({
    x: centerX,
    y: centerY + offset,
    z: 0,
  }));
  return createShape(computeBounds(ends, halfWidth + 0.5), (x, y, z) => {
    const bar = intersectSlabs(
      Math.abs(x - centerX - y * y * RATCHET.curvature) - halfWidth,
      Math.abs(y - centerY) - halfLength,
      Math.abs(z) - halfThickness,
      0.6,
    );
    const phase = y / RATCHET.toothPitch - Math.floor(y / RATCHET.toothPitch);
    const sawtooth = Math.min(phase / toothRiseFraction, (1 - phase) / (1 - toothRiseFraction));
    const aboveTeeth = (z - (sawtooth - 0.5) * RATCHET.toothHeight) * 0.55;
    return smoothMax(bar, Math.min(aboveTeeth, y - RATCHET.toothStartY), 0.12);
  });
}
