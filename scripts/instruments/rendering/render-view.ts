import sharp from 'sharp';
import type { Shape } from '../geometry/shape';
import type { Camera, PixelSize } from './camera';
import { createTracer, MISS } from './tracer';

interface Frame extends PixelSize {
  /** Little-endian RGBA. */
  colors: Int32Array;
  depths: Float32Array;
}

const SUBSAMPLE_GRID_SIZE = 2;
const EDGE_COLOR_DIFFERENCE = 20;
const EDGE_DEPTH_PIXELS = 3;
const CONTOUR_DEPTH_MILLIMETERS = 0.5;
const CONTOUR_COLOR = [34, 39, 44];
const CONTOUR_TRANSPARENCY = 0.2;

function createFrame(width: number, height: number): Frame {
  const count = width * height;
  return {
    width,
    height,
    colors: new Int32Array(count),
    depths: new Float32Array(count).fill(MISS),
  };
}

function isDiscontinuity(
  { colors, depths }: Frame,
  index: number,
  neighbor: number,
  depthLimit: number,
): boolean {
  if (neighbor < 0 || neighbor >= depths.length || depths[neighbor] === depths[index]) return false;
  const greenDifference = ((colors[neighbor]! >> 8) & 255) - ((colors[index]! >> 8) & 255);
  return (
    Math.abs(depths[neighbor]! - depths[index]!) > depthLimit ||
    Math.abs(greenDifference) > EDGE_COLOR_DIFFERENCE
  );
}

function isEdgePixel(frame: Frame, index: number, depthLimit: number): boolean {
  return (
    isDiscontinuity(frame, index, index - 1, depthLimit) ||
    isDiscontinuity(frame, index, index + 1, depthLimit) ||
    isDiscontinuity(frame, index, index - frame.width, depthLimit) ||
    isDiscontinuity(frame, index, index + frame.width, depthLimit)
  );
}

/** Darkens the samples that have a neighbor more than `depthLimit` millimeters behind them. */
function drawContours({ colors, depths, width }: Frame, depthLimit: number): void {
  const bytes = new Uint8Array(colors.buffer);
  const offsets = [1, width, width + 1, width - 1].flatMap((offset) => [offset, -offset]);
  for (let index = 0; index < depths.length; index++) {
    const depth = depths[index]!;
    if (depth === MISS) continue;
    const column = index % width;
    if (column === 0 || column === width - 1) continue;
    if (!offsets.some((offset) => (depths[index + offset] ?? depth) - depth > depthLimit)) continue;
    CONTOUR_COLOR.forEach((value, channel) => {
      bytes[index * 4 + channel] = bytes[index * 4 + channel]! * CONTOUR_TRANSPARENCY + value;
    });
  }
}

/** Traces one ray per pixel, then `SUBSAMPLE_GRID_SIZE` squared rays in the pixels that lie on an edge. */
function traceFrame(shape: Shape, camera: Camera): Frame {
  const { width, height } = camera;
  const { computeStartDepths, traceDepth, shadeHit } = createTracer(shape, camera);
  const startDepths = computeStartDepths();
  const traceSample = (frame: Frame, index: number, column: number, row: number, start: number) => {
    const depth = traceDepth(column, row, start);
    frame.depths[index] = depth;
    if (depth !== MISS) frame.colors[index] = shadeHit(column, row, depth);
  };

  const coarse = createFrame(width, height);
  startDepths.forEach((start, index) => {
    if (start === MISS) return;
    traceSample(coarse, index, (index % width) + 0.5, Math.floor(index / width) + 0.5, start);
  });

  const fine = createFrame(width * SUBSAMPLE_GRID_SIZE, height * SUBSAMPLE_GRID_SIZE);
  const depthLimit = EDGE_DEPTH_PIXELS / camera.pixelsPerMillimeter;
  startDepths.forEach((start, index) => {
    if (start === MISS) return;
    const isEdge = isEdgePixel(coarse, index, depthLimit);
    if (!isEdge && coarse.depths[index] === MISS) return;
    const left = (index % width) * SUBSAMPLE_GRID_SIZE;
    const top = Math.floor(index / width) * SUBSAMPLE_GRID_SIZE;
    for (let row = top; row < top + SUBSAMPLE_GRID_SIZE; row++) {
      for (let column = left; column < left + SUBSAMPLE_GRID_SIZE; column++) {
        const fineIndex = row * fine.width + column;
        if (isEdge) {
          traceSample(
            fine,
            fineIndex,
            (column + 0.5) / SUBSAMPLE_GRID_SIZE,
            (row + 0.5) / SUBSAMPLE_GRID_SIZE,
            start,
          );
        } else {
          fine.depths[fineIndex] = coarse.depths[index]!;
          fine.colors[fineIndex] = coarse.colors[index]!;
        }
      }
    }
  });
  drawContours(fine, CONTOUR_DEPTH_MILLIMETERS + depthLimit);
  return fine;
}

/** Renders `shape` to a PNG with a transparent background. */
export function renderView(shape: Shape, camera: Camera): Promise<Buffer> {
  const { colors, width, height } = traceFrame(shape, camera);
  return sharp(new Uint8Array(colors.buffer), { raw: { width, height, channels: 4 } })
    .resize(camera.width, camera.height, { kernel: 'cubic' })
    .png({ compressionLevel: 1 })
    .toBuffer();
}
