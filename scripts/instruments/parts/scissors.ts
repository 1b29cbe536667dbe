import { subtractShape, trimShape, uniteShapes } from '../geometry/booleans';
import { createLoft, type LoftStation } from '../geometry/loft';
import { interpolateValue } from '../geometry/math';
import { createCylinder } from '../geometry/primitives';
import { paintShape, type Shape } from '../geometry/shape';
import type { Bend } from '../geometry/transforms';
import type { InstrumentModel } from '../model';
import {
  createHinge,
  createJawModel,
  createScrew,
  type Hinge,
  type JawModelOptions,
} from './hinge';
import { createFingerRing, RING_CENTER_INSET } from './ring-handle';

interface ScissorsOptions {
  length: number;
  /** From the screw at x = 0 to the tip. */
  bladeLength: number;
  /** Width of one blade at the screw. */
  bladeWidth: number;
  bladeThickness: number;
  /** About 0.5 for a sharp tip and 2 to 4 for a blunt one. */
  tipWidth: number;
  /** Tip width of the second blade, for sharp-blunt patterns. */
  matingTipWidth?: number;
  shankWidth: number;
  bends?: readonly Bend[];
  hasGoldRings?: boolean;
  /** Adds to or cuts a member before it is bent. Its blade lies at z > 0 with the edge toward -y. */
  modifyBlade?: (member: Shape, isMating: boolean) => Shape;
}

const TIP_CENTER_Y = 0.15;
const BEVEL_RUNOUT_LENGTH = 9;

function listStations(options: ScissorsOptions, ringX: number, shoulderX: number): LoftStation[] {
  const { bladeLength, bladeWidth, tipWidth, shankWidth } = options;
  const thickness = 2 * options.bladeThickness;
  return [
    { x: ringX + 10.5, y: -5, width: 2.2, thickness: 2.7, roundness: 1 },
    { x: ringX + 16, y: -4.8, width: shankWidth * 0.95, thickness: 3.3, roundness: 0.9 },
    {
      x: interpolateValue(ringX + 16, shoulderX, 0.2),
      y: -3.9,
      width: shankWidth * 0.9,
      thickness: shankWidth * 0.85,
    },
    {
      x: interpolateValue(ringX + 16, shoulderX, 0.78),
      y: -shankWidth * 0.65,
      width: shankWidth * 1.2,
      thickness: thickness * 0.9,
      roundness: 0.55,
    },
    { x: shoulderX, y: -bladeWidth * 0.19, width: bladeWidth * 0.74, thickness, roundness: 0.4 },
    { x: 0, width: bladeWidth, thickness, roundness: 0.35 },
    {
      x: bladeLength * 0.35,
      y: bladeWidth * 0.08,
      width: bladeWidth * 0.87,
      thickness: thickness * 0.9,
      roundness: 0.45,
    },
    {
      x: bladeLength * 0.75,
      y: bladeWidth * 0.065,
      width: bladeWidth * 0.42 + tipWidth * 0.58,
      thickness: thickness * 0.68,
      roundness: 0.6,
    },
    {
      x: bladeLength,
      y: TIP_CENTER_Y,
      width: tipWidth,
      thickness: thickness * 0.48,
      roundness: 0.8,
    },
  ];
}

function createMember(options: ScissorsOptions, ringX: number): Shape {
  const { bladeLength, bladeWidth, bladeThickness, tipWidth } = options;
  const shoulderX = -bladeWidth * 1.7;
  const tipRadius = tipWidth * 0.6;
  const body = createLoft(listStations(options, ringX, shoulderX), 0.16);
  const lapped = trimShape(
    body,
    (x, y, z) => Math.min(0.03 - z, (x - shoulderX + 1.1 * y + 3) * 0.67),
    0.08,
  );
  const rounded = trimShape(
    lapped,
    (x, y) => {
      const beyond = x - bladeLength + tipRadius;
      const radial = Math.sqrt(Math.max(beyond, 0) ** 2 + (y - TIP_CENTER_Y) ** 2);
      return radial - tipRadius + Math.min(beyond, 0) * 0.7;
    },
    0.3,
  );
  const beveled = trimShape(
    rounded,
    (x, y, z) => {
      if (x < 0) return -bladeWidth;
      const edgeY = -interpolateValue(bladeWidth * 0.46, tipWidth * 0.4, x / bladeLength);
      const runout = Math.max(0, 1 - x / BEVEL_RUNOUT_LENGTH) ** 2 * bladeThickness;
      return (z - 0.3 - runout - (y - edgeY) * 0.75) * 0.8;
    },
    0.12,
  );
  return uniteShapes([beveled, createFingerRing({ x: ringX, y: -13 }, 24)], 3);
}

/** Ring-handled scissors with a screw joint. */
export function createScissors(options: ScissorsOptions): Hinge {
  const { length, bladeLength, bladeWidth, bladeThickness, bends, modifyBlade } = options;
  const ringX = bladeLength - length + RING_CENTER_INSET;
  const screwRadius = bladeWidth * 0.26;
  const screwHeight = 2 * bladeThickness + 1;
  const bore = createCylinder({
    from: { z: -screwHeight },
    to: { z: screwHeight },
    radius: screwRadius + 0.15,
  });
  const createHalf = (isMating: boolean) => {
    const tipWidth = (isMating ? options.matingTipWidth : undefined) ?? options.tipWidth;
    const member = subtractShape(createMember({ ...options, tipWidth }, ringX), bore, 0.05);
    const half = options.hasGoldRings ? paintShape(member, 'gold', (x) => x < ringX + 24) : member;
    return modifyBlade?.(half, isMating) ?? half;
  };
  return createHinge({
    createHalf,
    bends,
    fixedParts: [createScrew({ radius: screwRadius, height: screwHeight })],
  });
}

/** The standard views of scissors: open blades from above and closed blades from the side. */
export function createScissorsModel(hinge: Hinge, options: JawModelOptions = {}): InstrumentModel {
  return createJawModel(hinge, {
    openingDegrees: options.openingDegrees,
    wideDetail: { shape: hinge.createOpenShape(20), width: 76, view: 'top', ...options.wideDetail },
    closeDetail: {
      shape: hinge.createOpenShape(0),
      width: 74,
      view: { tilt: 80, yaw: 0 },
      ...options.closeDetail,
    },
  });
}
