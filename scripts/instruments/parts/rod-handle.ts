import {
  createCrossHatchPattern,
  createLathe,
  createLoft,
  engraveShape,
  hollowShape,
  modifyDistance,
  trimShape,
  type Shape,
} from '../modeling';

const SINE_60 = Math.sqrt(3) / 2;

/** Cuts six flats into a round bar along x. */
export function cutHexagonalFlats(bar: Shape, widthAcrossFlats: number): Shape {
  return trimShape(
    bar,
    (_x, y, z) =>
      Math.max(Math.abs(z), Math.abs(y) * SINE_60 + Math.abs(z) / 2) - widthAcrossFlats / 2,
    widthAcrossFlats * 0.04,
  );
}

/** Hollow six-sided handle from x = 0 that is widest near its rounded butt. */
export function createHollowHandle({ length, radius }: { length: number; radius: number }): Shape {
  const createStation = (x: number, diameter: number) => ({
    x,
    width: diameter,
    thickness: diameter,
    roundness: 1,
  });
  const body = createLoft(
    [
      createStation(0, radius * 1.5),
      createStation(length * 0.22, radius * 2),
      createStation(length * 0.7, radius * 1.55),
      createStation(length + 3, radius * 0.66),
    ],
    0,
  );
  const faceted = modifyDistance(body, (distance, _x, y, z) => {
    const flatRadius = Math.max(Math.abs(z), Math.abs(y) * SINE_60 + Math.abs(z) / 2);
    return distance + Math.max(flatRadius - 0.9 * Math.hypot(y, z), 0);
  });
  return hollowShape(faceted, 1.4);
}

interface RoundHandleOptions {
  startX: number;
  endX: number;
  radius: number;
  /** Radius at both ends, where the handle tapers into a shaft. */
  neckRadius: number;
}

/** Slender knurled handle for the middle of a double-ended instrument. */
export function createKnurledHandle({
  startX,
  endX,
  radius,
  neckRadius,
}: RoundHandleOptions): Shape {
  const taperLength = 10;
  const body = createLathe({
    cornerRadius: 8,
    profile: [
      { x: startX, radius: neckRadius, cornerRadius: 0.2 },
      { x: startX + taperLength, radius },
      { x: endX - taperLength, radius },
      { x: endX, radius: neckRadius, cornerRadius: 0.2 },
    ],
  });
  return engraveShape(body, {
    pattern: createCrossHatchPattern({ pitch: 1.8, depth: 0.25 }),
    startX: startX + taperLength + 2,
    endX: endX - taperLength - 2,
    across: 'around',
  });
}
