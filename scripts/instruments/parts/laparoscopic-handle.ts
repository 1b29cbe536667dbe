import {
  createBox,
  createCylinder,
  createLathe,
  createLongitudinalPattern,
  createLoop,
  createRibbon,
  createScrew,
  createTube,
  engraveShape,
  hollowShape,
  paintShape,
  rotateShape,
  translateShape,
  uniteShapes,
  type Point,
  type Shape,
} from '../modeling';
export const SHAFT = { length: 320, radius: 2.5 };
/** A steel shell of this thickness approximates the weight of a solid polymer handle. */
export const POLYMER_EQUIVALENT_WALL = 0.6;

/** The insulated shaft, ending at x = 0. */
export function createInsulatedShaft(): Shape {
  return paintShape(
    createCylinder({
      from: { x: -SHAFT.length },
      to: { x: 0 },
      radius: SHAFT.radius,
      edgeRadius: 0.5,
    }),
    'black',
  );
}

/** Ring handle with a rotation knob, a flush port and a cautery post; its front is at x = 0. */
export function createPistolHandle(): Shape {
  const knob = engraveShape(
    createLathe({
      cornerRadius: 2,
      profile: [
        { x: -26, radius: 11 },
        { x: -14, radius: 11 },
        { x: -8, radius: 5 },
      ],
    }),
    {
      pattern: createLongitudinalPattern({ pitch: 6.9, depth: 1.6 }),
      startX: -27,
      endX: -11,
      across: 'around',
    },
  );
  const body = createBox({
    size: { x: 48, y: 17, z: 12 },
    center: { x: -49.6, y: -1 },
    edgeRadius: 5,
  });
  const createShank = (path: readonly Point[]) =>
    createRibbon({
      widthAxis: 'z',
      path: path.map((point, index) => ({ ...point, width: 8, thickness: 14 - index * 3 })),
    });
  const grips = uniteShapes(
    [
      body,
      createShank([
        { x: -42, y: -4 },
        { x: -46, y: -30 },
        { x: -54, y: -52 },
      ]),
      translateShape(
        rotateShape(createLoop({ length: 42, width: 24, wireWidth: 5.5, thickness: 8 }), 'z', 72),
        { x: -59, y: -72 },
      ),
      createShank([
        { x: -68, y: -2 },
        { x: -80, y: -26 },
        { x: -95, y: -46 },
      ]),
      createLoop({
        length: 26,
        width: 27,
        wireWidth: 5.5,
        thickness: 8,
        center: { x: -102, y: -58 },
      }),
    ],
    2.5,
  );
  return uniteShapes([
    paintShape(hollowShape(uniteShapes([knob, grips]), POLYMER_EQUIVALENT_WALL), 'black'),
    createCylinder({ from: { x: -10 }, to: { x: 6 }, radius: 4.4 }),
    createTube({
      radius: 2.8,
      wall: 1,
      path: [
        { x: 0, y: 2 },
        { x: 0, y: 14 },
      ],
    }),
    createCylinder({ from: { x: -56, y: 4 }, to: { x: -70, y: 26 }, radius: 2 }),
    translateShape(createScrew({ radius: 3, height: 14.5 }), { x: -67, y: -3 }),
  ]);
}
