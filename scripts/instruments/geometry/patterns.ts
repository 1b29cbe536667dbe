import { clamp, evaluateTriangleWave } from './math';
import { modifyDistance, type Shape } from './shape';

/**
 * Groove depth in millimeters at a surface position, 0 on a crest. `isMating` selects the
 * complementary pattern of the opposing jaw.
 */
export type SurfacePattern = (along: number, across: number, isMating: boolean) => number;

interface PatternOptions {
  pitch?: number;
  depth?: number;
}

export function createTransversePattern({
  pitch = 0.9,
  depth = pitch / 2,
}: PatternOptions = {}): SurfacePattern {
  return (along, _across, isMating) =>
    depth * evaluateTriangleWave(along / pitch + (isMating ? 0.5 : 0));
}

export function createLongitudinalPattern({
  pitch = 0.9,
  depth = pitch / 2,
}: PatternOptions = {}): SurfacePattern {
  return (_along, across, isMating) =>
    depth * evaluateTriangleWave(across / pitch + (isMating ? 0.5 : 0));
}

/** Pyramids between two sets of diagonal grooves. */
export function createCrossHatchPattern({
  pitch = 0.9,
  depth = pitch / 3,
}: PatternOptions = {}): SurfacePattern {
  return (along, across) =>
    depth *
    Math.max(
      evaluateTriangleWave((along + across) / pitch),
      evaluateTriangleWave((along - across) / pitch),
    );
}

/** Two rows of fine teeth beside a groove; the mating jaw has one central row. */
export function createDeBakeyPattern({
  pitch = 0.55,
  depth = 0.5,
  rowSpacing = 1.2,
} = {}): SurfacePattern {
  const rowHalfWidth = rowSpacing * 0.4;
  return (along, across, isMating) => {
    const rowOffset = Math.abs(Math.abs(across) - (isMating ? 0 : rowSpacing / 2));
    const flank = clamp((1.5 * rowOffset) / rowHalfWidth - 0.5, 0, 1);
    return depth * Math.max(flank, 0.5 * evaluateTriangleWave(along / pitch));
  };
}

interface EngravingOptions {
  pattern: SurfacePattern;
  startX: number;
  endX: number;
  /** The pattern's across coordinate; `around` is arc length about the x axis at `radius`. */
  across?: 'y' | 'z' | 'around';
  radius?: number;
}

const ENGRAVING_FADE_LENGTH = 0.4;
const ENGRAVING_INFLUENCE_DISTANCE = 2;

/** Cuts `pattern` into every face of `shape` between `startX` and `endX`, as on a grip. */
export function engraveShape(shape: Shape, options: EngravingOptions): Shape {
  const { pattern, startX, endX, across = 'y', radius = shape.bounds.max.z } = options;
  return modifyDistance(shape, (distance, x, y, z) => {
    const strength = Math.min(x - startX, endX - x, ENGRAVING_FADE_LENGTH) / ENGRAVING_FADE_LENGTH;
    if (strength <= 0 || distance > ENGRAVING_INFLUENCE_DISTANCE) return distance;
    const lateral = across === 'around' ? Math.atan2(y, z) * radius : across === 'y' ? y : z;
    return (distance + strength * pattern(x - startX, lateral, false)) * 0.8;
  });
}
