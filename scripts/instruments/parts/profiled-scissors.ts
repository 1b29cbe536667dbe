import {
  bendShape,
  clamp,
  createCylinder,
  createFingerRing,
  createHinge,
  createLoft,
  createScrew,
  interpolateValue,
  RING_CENTER_INSET,
  subtractShape,
  trimShape,
  uniteShapes,
  type Bend,
  type Hinge,
  type LoftStation,
  type Shape,
} from '../modeling';

/** A cross-section of a blade whose cutting edge faces -y. */
export interface BladeSection {
  x: number;
  edgeY: number;
  spineY: number;
  thickness: number;
}

interface JointSize {
  jointWidth: number;
  /** Thickness of one member at the screw. */
  jointThickness: number;
}

interface ScissorsHandle {
  /** Stations behind the joint, in ascending x. */
  stations: readonly LoftStation[];
  ring?: Shape;
}

interface ProfiledScissorsOptions extends JointSize {
  handle: ScissorsHandle;
  /** Sections between the screw at x = 0 and the tip, in ascending x. */
  blade: readonly BladeSection[];
  matingBlade?: readonly BladeSection[];
  /** Angles both blades toward +y at the joint. */
  sideAngleDegrees?: number;
  bends?: readonly Bend[];
  modifyBlade?: (member: Shape, isMating: boolean) => Shape;
}

const SHOULDER_OFFSET_RATIO = 1.7;
const BEVEL_SLOPE = 0.75;

/** Shank and finger ring that end at `endX`. */
export function createRingHandle(endX: number, shankWidth: number): ScissorsHandle {
  const ringX = endX + RING_CENTER_INSET;
  const shankStartX = ringX + 16;
  return {
    ring: createFingerRing({ x: ringX, y: -13 }, 24),
    stations: [
      { x: ringX + 10.5, y: -5, width: 2.2, thickness: 2.7, roundness: 1 },
      { x: shankStartX, y: -4.8, width: shankWidth, thickness: 3, roundness: 0.9 },
      { x: shankStartX * 0.75, y: -3.7, width: shankWidth, thickness: shankWidth * 0.9 },
    ],
  };
}

function interpolateEdgeY(sections: readonly BladeSection[], x: number): number {
  let index = 1;
  while (index < sections.length - 1 && x > sections[index]!.x) index++;
  const start = sections[index - 1]!;
  const end = sections[index]!;
  return interpolateValue(start.edgeY, end.edgeY, clamp((x - start.x) / (end.x - start.x), 0, 1));
}

function createMember(options: ProfiledScissorsOptions, blade: readonly BladeSection[]): Shape {
  const { jointWidth, jointThickness, handle } = options;
  const shoulderX = -jointWidth * SHOULDER_OFFSET_RATIO;
  const sections = [
    { x: 0, edgeY: -jointWidth / 2, spineY: jointWidth / 2, thickness: jointThickness },
    ...blade,
  ];
  const body = createLoft(
    [
      ...handle.stations,
      {
        x: shoulderX,
        y: -jointWidth * 0.19,
        width: jointWidth * 0.74,
        thickness: 2 * jointThickness,
        roundness: 0.4,
      },
      ...sections.map(({ x, edgeY, spineY, thickness }, index) => ({
        x,
        y: (edgeY + spineY) / 2,
        width: spineY - edgeY,
        thickness: 2 * thickness,
        roundness: interpolateValue(0.35, 1, index / blade.length),
      })),
    ],
    0.16,
  );
  const lapped = trimShape(
    body,
    (x, y, z) => Math.min(0.03 - z, (x - shoulderX + 1.1 * y + jointWidth * 0.3) * 0.67),
    0.08,
  );
  const beveled = trimShape(
    lapped,
    (x, y, z) => {
      if (x < 0) return -jointWidth;
      const runout = Math.max(0, 1 - x / jointWidth) ** 2 * jointThickness;
      return (z - 0.25 - runout - (y - interpolateEdgeY(sections, x)) * BEVEL_SLOPE) * 0.7;
    },
    0.1,
  );
  return handle.ring ? uniteShapes([beveled, handle.ring], 3) : beveled;
}

/** Screw-jointed scissors with an explicit outline for each blade. */
export function createProfiledScissors(options: ProfiledScissorsOptions): Hinge {
  const { jointWidth, jointThickness, blade, matingBlade = blade, modifyBlade } = options;
  const { sideAngleDegrees = 0, bends } = options;
  const screw = { radius: jointWidth * 0.26, height: 2 * jointThickness + 0.9 };
  const bore = createCylinder({
    from: { z: -screw.height },
    to: { z: screw.height },
    radius: screw.radius + 0.12,
  });
  const createHalf = (isMating: boolean) => {
    const member = createMember(options, isMating ? matingBlade : blade);
    const angled = bendShape(modifyBlade?.(member, isMating) ?? member, {
      startX: -jointWidth * 0.3,
      length: jointWidth,
      degrees: isMating ? -sideAngleDegrees : sideAngleDegrees,
      toward: 'y',
    });
    return subtractShape(angled, bore, 0.05);
  };
  return createHinge({ createHalf, bends, fixedParts: [createScrew(screw)] });
}
