import { uniteShapes } from '../geometry/booleans';
import { evaluateTriangleWave, smoothMax } from '../geometry/math';
import { createCylinder, createSphere } from '../geometry/primitives';
import type { Shape } from '../geometry/shape';
import { createRibbon, type RibbonPoint } from '../geometry/sweeps';
import { mirrorShape } from '../geometry/transforms';
import { createScrew } from './hinge';
import { createFingerRing } from './ring-handle';

const HANDLE_PATH: readonly RibbonPoint[] = [
  { x: -44, y: 10.5, width: 3.2, thickness: 3.4 },
  { x: -30, y: 7.6, width: 3.8, thickness: 4 },
  { x: -12, y: 3.6, width: 4.2, thickness: 5 },
  { x: 0, y: 2.4, thickness: 5.2 },
];

function createRack(): Shape {
  const tooth = { pitch: 1.5, height: 1, rootOffset: 1.4 };
  return createRibbon({
    widthAxis: 'z',
    roundness: 0.4,
    path: [
      { x: -25, y: 6.5, width: 1.6, thickness: 5 },
      { x: -26.5, y: -2 },
      { x: -24.5, y: -12, thickness: 4.8 },
      { x: -19, y: -21, thickness: 4.4 },
      { x: -13.5, y: -26, thickness: 3.2 },
    ],
    modify: (distance, { fromEnd, normal }) => {
      const edgeOffset =
        tooth.rootOffset + tooth.height * evaluateTriangleWave(fromEnd / tooth.pitch);
      return smoothMax(distance, (-normal - edgeOffset) * 0.6, 0.05);
    },
  });
}

function createReleaseLever(): Shape {
  const lever = createRibbon({
    widthAxis: 'z',
    path: [
      { x: -27.5, y: -13.5, width: 2.4, thickness: 1.2 },
      { x: -32, y: -9, width: 2.6, thickness: 4.2 },
      { x: -33.5, y: -15, thickness: 3.8 },
      { x: -32.5, y: -24, width: 3.2, thickness: 2.6 },
      { x: -34, y: -31, width: 5.6, thickness: 2 },
      { x: -39, y: -35, width: 6, thickness: 1.6 },
    ],
  });
  return uniteShapes([lever, createSphere({ radius: 1.2, center: { x: -31.5, y: -8.2, z: 1.3 } })]);
}

interface RetractorFrameOptions {
  /** Continues the +y arm from the pivot at x = 0; the rings end at x = -68. */
  armPath: readonly RibbonPoint[];
  /** Builds the prongs or blade of the +y arm. The mating one is mirrored in y. */
  createWorkingEnd?: (isMating: boolean) => Shape;
}

/** Ring-handled self-retaining retractor with a curved rack and a release lever. */
export function createRetractorFrame({ armPath, createWorkingEnd }: RetractorFrameOptions): Shape {
  const arm = createRibbon({ widthAxis: 'z', roundness: 0.85, path: [...HANDLE_PATH, ...armPath] });
  const member = uniteShapes([arm, createFingerRing({ x: -54, y: 17.6 }, -23)], 2.6);
  const createSide = (isMating: boolean) =>
    createWorkingEnd ? uniteShapes([member, createWorkingEnd(isMating)], 0.2) : member;
  const hub = createCylinder({ from: { z: -2.4 }, to: { z: 2.4 }, radius: 5.6, edgeRadius: 0.7 });
  return uniteShapes([
    createSide(false),
    mirrorShape(createSide(true), 'y'),
    hub,
    createScrew({ radius: 2.3, height: 6.4 }),
    createRack(),
    createReleaseLever(),
  ]);
}
