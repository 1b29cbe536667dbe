import { uniteShapes } from '../geometry/booleans';
import { createTransversePattern, type SurfacePattern } from '../geometry/patterns';
import type { Shape } from '../geometry/shape';
import { createRibbon, type RibbonPoint } from '../geometry/sweeps';
import { bendShape, mirrorShape, type Bend } from '../geometry/transforms';
import type { DetailView, InstrumentModel } from '../model';

export interface ThumbForcepsOptions {
  /** The +y limb, from the welded end at x = 0 to the tip. Its width lies along z. */
  path: readonly RibbonPoint[];
  /** Range of the grooved finger grip on the outer face. */
  grip: { startX: number; endX: number };
  /** Pattern on the inner face over the last `length` millimeters. */
  tip?: { pattern: SurfacePattern; length: number };
  bends?: readonly Bend[];
  /** Adds to, cuts or paints the +y limb before it is bent. The mating one is mirrored in y. */
  modifyLimb?: (limb: Shape, isMating: boolean) => Shape;
  wideDetail?: Partial<DetailView>;
  closeDetail?: Partial<DetailView>;
}

const measureGripDepth = createTransversePattern({ pitch: 1.5, depth: 0.26 });

/** Spring forceps with their standard views: the whole instrument, one inner face and both tips. */
export function createThumbForcepsModel(options: ThumbForcepsOptions): InstrumentModel {
  const { path, grip, tip, bends = [], modifyLimb } = options;
  const createLimb = (isMating: boolean) => {
    const limb = createRibbon({
      path,
      widthAxis: 'z',
      roundness: 0.6,
      endRadius: Infinity,
      startRadius: 2,
      modify: (distance, { fromStart, fromEnd, across, normal, halfThickness }) => {
        if (normal > 0 && fromStart > grip.startX && fromStart < grip.endX) {
          return (distance + measureGripDepth(fromStart - grip.startX, across, true)) * 0.9;
        }
        if (!tip || fromEnd > tip.length) return distance;
        const faceOffset = halfThickness - tip.pattern(fromEnd, across, isMating);
        return Math.max(distance, (-normal - faceOffset) * 0.7);
      },
    });
    return bendShape(modifyLimb?.(limb, isMating) ?? limb, ...bends);
  };
  const limb = createLimb(false);
  return {
    shape: uniteShapes([limb, mirrorShape(createLimb(true), 'y')]),
    view: 'oblique',
    wideDetail: { shape: limb, target: 'tip', width: 28, view: 'side', ...options.wideDetail },
    closeDetail: { target: 'tip', width: 16, view: 'tip', ...options.closeDetail },
  };
}
