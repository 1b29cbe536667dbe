import { trimShape, uniteShapes } from '../geometry/booleans';
import { createLoft, type LoftStation } from '../geometry/loft';
import { smoothMax } from '../geometry/math';
import type { SurfacePattern } from '../geometry/patterns';
import { createTooth } from '../geometry/primitives';
import { modifyDistance, paintShape, type Shape } from '../geometry/shape';
import type { RibbonPoint } from '../geometry/sweeps';
import { repeatShape, type Bend } from '../geometry/transforms';
import { createHinge, createScrew, type Hinge } from './hinge';
import { createFingerRing, createRatchet, RING_CENTER_INSET } from './ring-handle';

interface RingClampOptions {
  /** Overall length before bending. */
  length: number;
  /** From the pivot at x = 0 to the tip. */
  jawLength: number;
  /** Scales the section of the shanks and the joint: 0.8 is delicate and 1.4 heavy. */
  gauge?: number;
  bends?: readonly Bend[];
  joint?: 'boxLock' | 'screw';
  hasRatchet?: boolean;
  hasGoldRings?: boolean;
}

const JAW_FACE_START_X = 10;
const BOX_LOCK_HALF_LENGTH = 10.5;

function listShankStations(ringX: number, gauge: number): LoftStation[] {
  const joint = { width: 6.8 * gauge, thickness: 4.4 * gauge, roundness: 0.3 };
  return [
    { x: ringX + 11, y: -7, width: 2.2, thickness: 2.6, roundness: 1 },
    { x: ringX + 15, y: -6.7, width: 3.3, thickness: 3.1, roundness: 0.9 },
    { x: ringX + 22, y: -5.9, width: 3.1 * gauge, thickness: 3.1 * gauge, roundness: 0.85 },
    { x: -24, y: -2.75 * gauge, width: 3.7 * gauge, thickness: 3.7 * gauge, roundness: 0.75 },
    { x: -12, y: -2 * gauge, width: 4.2 * gauge, thickness: 4.2 * gauge, roundness: 0.5 },
    { x: -4.5, y: -0.45, ...joint },
    { x: 3.5, y: 0.3, ...joint },
  ];
}

/** Builds both members from the handle, the joint and a loft that continues into the jaw. */
function assembleClamp(
  options: RingClampOptions,
  jawStations: readonly LoftStation[],
  finishJaw: (body: Shape, isMating: boolean) => Shape,
): Hinge {
  const { length, jawLength, gauge = 1, bends, joint = 'boxLock', hasRatchet = true } = options;
  const ringX = jawLength - length + RING_CENTER_INSET;
  const body = createLoft([...listShankStations(ringX, gauge), ...jawStations], 0.07);
  const ring = createFingerRing({ x: ringX, y: -13.6 }, 17);
  const cutJoint = (isMating: boolean) => {
    if (joint === 'boxLock' && !isMating) return body;
    return trimShape(body, (x, y, z) => {
      const outsideTongue = joint === 'boxLock' ? Math.abs(z) - gauge : -z;
      return Math.min(outsideTongue, (BOX_LOCK_HALF_LENGTH - Math.abs(x + 0.9 * y)) * 0.74);
    });
  };
  const createHalf = (isMating: boolean) => {
    const member = uniteShapes([finishJaw(cutJoint(isMating), isMating), ring], 2.4);
    const half = hasRatchet ? uniteShapes([member, createRatchet(ringX + 17)], 1.3) : member;
    return options.hasGoldRings ? paintShape(half, 'gold', (x) => x < ringX + 26) : half;
  };
  const screw = createScrew({ radius: 1.9 * gauge, height: 4.4 * gauge + 1 });
  return createHinge({ createHalf, bends, fixedParts: joint === 'screw' ? [screw] : [] });
}

interface SerratedClampOptions extends RingClampOptions {
  pattern: SurfacePattern;
  /** Part of the jaw face, measured from the tip, that carries the pattern. */
  patternFraction?: number;
  /** Width of the jaw face at the tip. */
  tipWidth?: number;
  /** Replaces the tapered jaw for x >= 12. Only y > 0 is kept, so the face is `thickness` wide. */
  jawStations?: readonly LoftStation[];
  /** Adds 1x2 interlocking teeth at the tip. */
  hasTeeth?: boolean;
  /** Adds to, cuts or paints a member before it is bent. */
  modifyJaw?: (member: Shape, isMating: boolean) => Shape;
}

function createTipTeeth(jawLength: number, tipWidth: number, isMating: boolean): Shape {
  const tooth = createTooth({
    base: { x: jawLength - tipWidth * 0.3, y: tipWidth * 0.2 },
    apex: { x: jawLength - 0.3, y: -tipWidth * 0.62 },
    baseRadius: tipWidth * (isMating ? 0.25 : 0.31),
  });
  return isMating
    ? repeatShape(tooth, { count: 2, step: { z: tipWidth / 2 }, isCentered: true })
    : tooth;
}

/** Ring-handled clamp whose solid jaws meet on y = 0: hemostats, needle holders, vascular clamps. */
export function createSerratedClamp(options: SerratedClampOptions): Hinge {
  const { jawLength, gauge = 1, pattern, patternFraction = 1, tipWidth = 2.3, hasTeeth } = options;
  const patternStartX = jawLength - (jawLength - JAW_FACE_START_X - 0.6) * patternFraction;
  const patternEndX = hasTeeth ? jawLength - tipWidth * 0.65 : Infinity;
  const middleWidth = 2.6 * gauge + tipWidth * 0.48;
  const jawStations = options.jawStations ?? [
    { x: 12, y: 0.7, width: 5.6 * gauge, thickness: 4.3 * gauge, roundness: 0.75 },
    {
      x: (jawLength + 12) / 2,
      y: 0.4,
      width: middleWidth * 1.16,
      thickness: middleWidth,
      roundness: 0.95,
    },
    { x: jawLength, y: 0.2, width: tipWidth, thickness: tipWidth, roundness: 1 },
  ];
  return assembleClamp(options, jawStations, (body, isMating) => {
    const serrated = modifyDistance(body, (distance, x, y, z) => {
      if (x < 0) return distance;
      const hasPattern = x > patternStartX && x < patternEndX;
      const faceY = hasPattern ? pattern(x - patternStartX, z, isMating) - 0.1 : 0;
      return smoothMax(distance, Math.min((faceY - y) * 0.72, x - JAW_FACE_START_X + 1), 0.07);
    });
    const member = hasTeeth
      ? uniteShapes([serrated, createTipTeeth(jawLength, tipWidth, isMating)], 0.25)
      : serrated;
    return options.modifyJaw?.(member, isMating) ?? member;
  });
}

/** The first path point of a ribbon jaw (`widthAxis` z) that continues smoothly from the joint. */
export function getJawRoot(gauge = 1): RibbonPoint {
  return { x: 10, y: 1.9 * gauge, width: 4 * gauge, thickness: 3.2 * gauge };
}

interface CustomJawClampOptions extends RingClampOptions {
  /** Any shape at y > 0 that starts at `getJawRoot(gauge)` and ends at x = `jawLength`. */
  createJaw: (isMating: boolean) => Shape;
}

/** Ring-handled clamp with freely shaped jaws: graspers, towel clamps, sponge forceps. */
export function createCustomJawClamp(options: CustomJawClampOptions): Hinge {
  const { gauge = 1, createJaw } = options;
  const rootStations = [
    { x: 10, y: 1.7 * gauge, width: 3.8 * gauge, thickness: 4.1 * gauge, roundness: 0.6 },
    { x: 15, y: 2 * gauge, width: 2.4 * gauge, thickness: 3.2 * gauge, roundness: 0.7 },
  ];
  return assembleClamp(options, rootStations, (body, isMating) =>
    uniteShapes([body, createJaw(isMating)], 0.3),
  );
}
