import {
  bendShape,
  createCylinder,
  createHinge,
  createPlate,
  createRibbon,
  createScrew,
  mirrorShape,
  createMirroredPair,
  rotateShape,
  translateShape,
  trimShape,
  uniteShapes,
  type Hinge,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { createCupJaw } from '../parts/cup-jaw';
import { createPlierHandle } from '../parts/plier-handle';

function createJointDisc(radius: number, thickness: number): Shape {
  return createCylinder({
    from: { z: -thickness / 2 },
    to: { z: thickness / 2 },
    radius,
    edgeRadius: 0.8,
  });
}

function createSingleActionHinge(
  createJaw: (isMating: boolean) => Shape,
  thickness: number,
): Hinge {
  const handle = createPlierHandle({ length: 145, spread: 19, thickness });
  const disc = createJointDisc(thickness + 0.6, thickness + 1.6);
  return createHinge({
    createHalf: (isMating) => uniteShapes([handle, createJaw(isMating)], 1.2),
    fixedParts: [disc, createScrew({ radius: 3.4, height: thickness + 4 })],
  });
}

/** Two straight, pointed blades meet edge to edge. */
function createListon(): InstrumentModel {
  const jawLength = 45;
  const thickness = 9;
  const blank = createPlate({
    thickness,
    edgeRadius: 2.4,
    outline: [
      { x: 0, y: -2 },
      { x: jawLength + 1, y: -2 },
      { x: 36, y: 8, cornerRadius: 40 },
      { x: 15, y: 12, cornerRadius: 20 },
      { x: 0, y: 8 },
    ],
  });
  const blade = trimShape(blank, (x, y, z) => {
    const bevel = Math.min((z + thickness / 2 - 0.5 - y * 1.1) * 0.65, x - 14);
    const taper = z - thickness / 2 + (x - 18) * 0.2;
    return Math.max(bevel, taper, 0.03 - y);
  });
  const hinge = createSingleActionHinge(
    (isMating) => (isMating ? mirrorShape(blade, 'z') : blade),
    thickness,
  );
  return {
    shape: hinge.createOpenShape(7),
    wideDetail: { shape: hinge.createOpenShape(14), target: 'tip', width: 76, view: 'overview' },
    closeDetail: { shape: hinge.createOpenShape(14), target: 'tip', width: 52, view: 'tip' },
  };
}

/** One pivot closes slender jaws with small cups. */
function createLempert(): InstrumentModel {
  const jaw = createCupJaw({
    length: 42,
    root: { height: 6.5, width: 7 },
    cup: { length: 10, width: 3.6, depth: 2.2 },
  });
  const hinge = createSingleActionHinge(() => jaw, 7);
  return {
    shape: hinge.createOpenShape(7),
    wideDetail: { shape: hinge.createOpenShape(14), target: 'tip', width: 76, view: 'oblique' },
    closeDetail: {
      shape: hinge.createOpenShape(12),
      target: 'tip',
      width: 26,
      view: { tilt: 54, yaw: -30 },
    },
  };
}

/** Four pivots form a double-action linkage behind curved jaws with long cups. */
function createLeksell(): InstrumentModel {
  const thickness = 9;
  const linkPivot = { x: -25, y: 11 };
  const handlePivot = { x: -44 };
  const jaw = bendShape(
    createCupJaw({
      length: 52,
      root: { height: 9, width: thickness },
      cup: { length: 17, width: 8, depth: 4.2 },
    }),
    { startX: 12, length: 30, degrees: 32 },
  );
  const createLink = (pivotX: number, pivotY: number) =>
    createRibbon({
      widthAxis: 'z',
      roundness: 0.35,
      path: [
        { ...linkPivot, width: thickness - 0.6, thickness: 9 },
        { x: pivotX, y: pivotY },
      ],
    });
  const side = uniteShapes(
    [
      rotateShape(jaw, 'z', 9),
      createLink(2, 5),
      createLink(handlePivot.x, 4),
      translateShape(createJointDisc(6, thickness + 0.8), linkPivot),
      translateShape(
        rotateShape(
          mirrorShape(createPlierHandle({ length: 138, spread: 23, thickness }), 'y'),
          'z',
          -2,
        ),
        handlePivot,
      ),
    ],
    0.4,
  );
  const screw = createScrew({ radius: 3, height: thickness + 3.4 });
  const centerJoint = uniteShapes([createJointDisc(7, thickness + 0.8), screw]);
  return {
    shape: uniteShapes([
      createMirroredPair(uniteShapes([side, translateShape(screw, linkPivot)]), 'y'),
      centerJoint,
      translateShape(centerJoint, handlePivot),
    ]),
    wideDetail: { target: { x: 0, z: 4 }, width: 116, view: { tilt: 36, yaw: 0 } },
    closeDetail: { target: 'tip', width: 54, view: { tilt: 36, yaw: -20 } },
  };
}

export const instruments: InstrumentFamily = {
  liston: createListon,
  lempert: createLempert,
  leksell: createLeksell,
};
