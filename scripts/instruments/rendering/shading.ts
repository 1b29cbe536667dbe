import { clamp, smoothStep } from '../geometry/math';
import type { Material, Shape } from '../geometry/shape';
import type { Camera } from './camera';

interface Finish {
  specular: number;
  diffuse: number;
  ambient: number;
  /** Per-channel scale and exponent that are applied to the gray level. */
  tint: Record<Channel, number>;
  exponent: Record<Channel, number>;
}
type Channel = 'red' | 'green' | 'blue';

const STEEL_COLOR = {
  tint: { red: 253, green: 253, blue: 253 },
  exponent: { red: 1.05, green: 1.01, blue: 0.96 },
};
const FINISHES: Record<Material, Finish> = {
  steel: { specular: 0.7, diffuse: 0.15, ambient: 0.01, ...STEEL_COLOR },
  satin: { specular: 0.2, diffuse: 0.38, ambient: 0.08, ...STEEL_COLOR },
  gold: {
    specular: 0.7,
    diffuse: 0.25,
    ambient: 0.04,
    tint: { red: 255, green: 226, blue: 140 },
    exponent: { red: 0.8, green: 1.05, blue: 1.9 },
  },
  black: { specular: 0.05, diffuse: 0.025, ambient: 0.006, ...STEEL_COLOR },
};

const GRAY_LEVEL_COUNT = 1024;
const OCCLUSION_RADII = [0.25, 0.6, 1.4];

/** Little-endian RGBA colors by the square root of radiance. */
function createPalette({ tint, exponent }: Finish): Int32Array {
  return Int32Array.from({ length: GRAY_LEVEL_COUNT }, (_item, index) => {
    const level = (index / (GRAY_LEVEL_COUNT - 1)) ** (2 / 2.2);
    const getChannel = (channel: Channel) => Math.round(tint[channel] * level ** exponent[channel]);
    return (
      getChannel('red') | (getChannel('green') << 8) | (getChannel('blue') << 16) | (255 << 24)
    );
  });
}

const PALETTES: Record<Material, Int32Array> = {
  steel: createPalette(FINISHES.steel),
  satin: createPalette(FINISHES.satin),
  gold: createPalette(FINISHES.gold),
  black: createPalette(FINISHES.black),
};

/** Studio radiance for a direction in camera space (x right, y up, z toward the viewer). */
function sampleEnvironment(x: number, y: number, z: number): number {
  const elevation = y * 0.9 - x * 0.43;
  const frontFill = 0.46 * smoothStep(-0.4, 0.85, z) * smoothStep(-0.6, 0.05, elevation);
  const softbox = 0.95 * smoothStep(0.48, 0.86, elevation);
  const darkBand = 0.24 * Math.exp(-(((elevation - 0.4) / 0.13) ** 2)) * smoothStep(0.3, 0.8, z);
  const leftLight = 0.75 * smoothStep(0.55, 0.95, -x);
  const floorBounce = 0.5 * Math.exp(-(((elevation + 0.93) / 0.14) ** 2)) * smoothStep(-0.7, 0, z);
  const rightFill = 0.14 * smoothStep(0.35, 0.9, x) * smoothStep(-0.4, 0.4, z);
  const keyLights = (softbox - darkBand + leftLight) * smoothStep(-0.6, 0.1, z);
  return 0.05 + frontFill + keyLights + floorBounce + rightFill;
}

/** Returns a function from a surface point and its pixel position to a packed RGBA color. */
export function createShader({ measureDistance, getMaterial }: Shape, camera: Camera) {
  const { right, up, back } = camera;
  const epsilon = Math.max(0.15 / camera.pixelsPerMillimeter, 0.012);

  return (x: number, y: number, z: number, column: number, row: number): number => {
    // The four corners of a tetrahedron give the gradient.
    const a = measureDistance(x + epsilon, y - epsilon, z - epsilon);
    const b = measureDistance(x - epsilon, y - epsilon, z + epsilon);
    const c = measureDistance(x - epsilon, y + epsilon, z - epsilon);
    const d = measureDistance(x + epsilon, y + epsilon, z + epsilon);
    const gradientX = a - b - c + d;
    const gradientY = c + d - a - b;
    const gradientZ = b + d - a - c;
    const magnitude = Math.sqrt(gradientX ** 2 + gradientY ** 2 + gradientZ ** 2) || 1;
    const nx = gradientX / magnitude;
    const ny = gradientY / magnitude;
    const nz = gradientZ / magnitude;

    const slope = clamp(magnitude / (4 * epsilon), 0.4, 1);
    let occlusion = 0;
    for (let index = 0; index < OCCLUSION_RADII.length; index++) {
      const radius = OCCLUSION_RADII[index]!;
      const clearance = measureDistance(x + nx * radius, y + ny * radius, z + nz * radius);
      occlusion += clamp(1 - clearance / (radius * slope), 0, 1) / OCCLUSION_RADII.length;
    }

    const normalX = nx * right.x + ny * right.y + nz * right.z;
    const normalY = nx * up.x + ny * up.y + nz * up.z;
    const normalZ = Math.max(nx * back.x + ny * back.y + nz * back.z, 0);
    // The view vector varies across the image, so flat faces get a gradient despite the
    // orthographic projection.
    const viewX = (0.5 - column / camera.width) * 0.4;
    const viewY = (row / camera.height - 0.5) * 0.1 + 0.09 * Math.sin(x * 0.085 + y * 0.1 + 1);
    const viewZ = Math.sqrt(1 - viewX * viewX - viewY * viewY);
    const projection = 2 * (normalX * viewX + normalY * viewY + normalZ * viewZ);
    const specular = sampleEnvironment(
      projection * normalX - viewX,
      projection * normalY - viewY,
      projection * normalZ - viewZ,
    );
    const diffuse = Math.max(0, -0.45 * normalX + 0.6 * normalY + 0.66 * normalZ) ** 2;

    const material = getMaterial(x, y, z);
    const finish = FINISHES[material];
    const visibility =
      (1 - 0.85 * smoothStep(0.12, 0.8, occlusion)) * (0.25 + 0.75 * smoothStep(0.1, 0.5, normalZ));
    const radiance =
      (specular * finish.specular + diffuse * finish.diffuse + finish.ambient) * visibility;
    return PALETTES[material][
      Math.round(Math.sqrt(clamp(radiance, 0, 1)) * (GRAY_LEVEL_COUNT - 1))
    ]!;
  };
}
