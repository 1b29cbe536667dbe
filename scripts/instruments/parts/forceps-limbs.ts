import {
  createThumbForcepsModel,
  createTooth,
  uniteShapes,
  type Bend,
  type InstrumentModel,
  type RibbonPoint,
  type Shape,
  type ThumbForcepsOptions,
} from '../modeling';

/** For limbs without the standard transverse grooves. */
export const EMPTY_GRIP = { startX: 0, endX: 0 };

/** Centerline y of a standard limb at its tip. */
export const TIP_CENTER_Y = 3.2;

const SPRING_BEND: Bend = { startX: 14, length: 20, degrees: 1.9, toward: 'y' };

/** Shows the limbs at rest in the overview and partly closed in the close detail. */
export function createOpenForcepsModel(options: ThumbForcepsOptions): InstrumentModel {
  const partlyClosed = createThumbForcepsModel(options);
  const open = createThumbForcepsModel({
    ...options,
    bends: [SPRING_BEND, ...(options.bends ?? [])],
  });
  return {
    ...partlyClosed,
    shape: open.shape,
    closeDetail: { shape: partlyClosed.shape, ...partlyClosed.closeDetail },
  };
}

interface StandardLimbOptions {
  length: number;
  gripWidth: number;
  /** Width where the taper meets the jaw. */
  neckWidth: number;
  tipWidth: number;
  /** Scales the thickness; 1 is a general-purpose limb. */
  gauge?: number;
}

/** A limb that is widest at the grip and tapers steadily to the tip. */
export function createStandardLimb(
  options: StandardLimbOptions,
): Pick<ThumbForcepsOptions, 'path' | 'grip'> {
  const { length, gripWidth, neckWidth, tipWidth, gauge = 1 } = options;
  const path: RibbonPoint[] = [
    { x: 0, y: 0.65, width: gripWidth * 0.72, thickness: 1.4 },
    { x: length * 0.08, y: 0.65, width: gripWidth * 0.76 },
    { x: length * 0.19, y: 1.2, width: gripWidth * 0.85, thickness: 1.1 },
    { x: length * 0.38, y: 3.2, width: gripWidth, thickness: 1.8 * gauge },
    { x: length * 0.56, y: 4.5, thickness: 2.3 * gauge },
    { x: length * 0.69, y: 4.5, width: gripWidth * 0.65 + neckWidth * 0.3 },
    { x: length * 0.83, y: 3.9, width: neckWidth, thickness: 2.1 * gauge },
    { x: length * 0.93, y: 3.4, width: tipWidth * 1.1, thickness: 1.8 * gauge },
    { x: length, y: TIP_CENTER_Y, width: tipWidth, thickness: 1.5 * gauge },
  ];
  return { path, grip: { startX: length * 0.38, endX: length * 0.64 } };
}

interface TipTeethOptions {
  tipX: number;
  centerY: number;
  /** Teeth on the limb with more teeth; the mating limb has one fewer. */
  toothCount: number;
  toothRadius: number;
  toothHeight: number;
}

/** Returns a `modifyLimb` callback that adds interlocking teeth across the tip. */
export function createTipTeethModifier(options: TipTeethOptions) {
  const { tipX, centerY, toothCount, toothRadius, toothHeight } = options;
  return (limb: Shape, isMating: boolean): Shape => {
    const count = isMating ? toothCount - 1 : toothCount;
    const teeth = Array.from({ length: count }, (_item, index) => {
      const z = (index - (count - 1) / 2) * toothRadius * 1.9;
      return createTooth({
        base: { x: tipX - toothRadius * 0.9, y: centerY, z },
        apex: { x: tipX - toothRadius * 0.2, y: centerY - toothHeight, z },
        baseRadius: toothRadius,
        apexRadius: 0.07,
      });
    });
    return uniteShapes([limb, ...teeth], 0.15);
  };
}
