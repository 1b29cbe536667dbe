import sharp from 'sharp';
import { computeBounds, type Shape } from '../geometry/shape';
import { sampleVolume } from '../geometry/volume';
import type { DetailView, InstrumentModel } from '../model';
import { frameDetail, frameOverview, scaleCamera, type Camera, type PixelSize } from './camera';
import { renderView } from './render-view';

interface Panel extends PixelSize {
  left: number;
  top: number;
}

export interface RenderedInstrument {
  /** PNG of all three panels. */
  image: Buffer;
  /** PNG of the whole instrument on a transparent background. */
  overview: Buffer;
  lengthMm: number;
  weightGrams: number;
}

export const IMAGE_SIZE = { width: 1200, height: 800 };
export const BACKGROUND_COLOR = '#f3f7fa';
const PANEL_COLOR = '#dbe8f2';
const LABEL_COLOR = '#33475a';

const OVERVIEW_PANEL = { left: 0, top: 0, width: 1200, height: 450 };
const WIDE_PANEL = { left: 16, top: 452, width: 700, height: 304 };
const CLOSE_PANEL = { left: 732, top: 452, width: 452, height: 304 };

const DRAFT_RESOLUTION = 0.5;
const SCALE_BAR_MILLIMETERS = [50, 20, 10, 5, 2, 1];
const VOLUME_CELL_SIZE = 0.5;
const STEEL_GRAMS_PER_CUBIC_MILLIMETER = 0.00775;

const SHADOW_FILTER = `<filter id="shadow" color-interpolation-filters="sRGB">
  <feGaussianBlur in="SourceAlpha" stdDeviation="6"/><feOffset dx="4" dy="9"/>
  <feColorMatrix values="0 0 0 0 .1 0 0 0 0 .17 0 0 0 0 .26 0 0 0 .3 0"/>
  <feMerge><feMergeNode/><feMergeNode in="SourceGraphic"/></feMerge></filter>`;

export function drawLabel(text: string, x: number, y: number, anchor: 'middle' | 'end'): string {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="28"
    font-family="Liberation Sans, Arial, sans-serif" fill="${LABEL_COLOR}">${text}</text>`;
}

function drawScaleBar(camera: Camera, right: number, y: number, maxPixels: number): string {
  const millimeters =
    SCALE_BAR_MILLIMETERS.find((length) => length * camera.pixelsPerMillimeter <= maxPixels) ?? 1;
  const left = right - millimeters * camera.pixelsPerMillimeter;
  const bar = `<path d="M${left} ${y - 9}v9H${right}v-9" fill="none" stroke="${LABEL_COLOR}" stroke-width="2.5"/>`;
  return bar + drawLabel(`${millimeters} mm`, left - 10, y + 2, 'end');
}

function drawPanel({ left, top, width, height }: Panel, png: Buffer, fill: string): string {
  const frame = `x="${left}" y="${top}" width="${width}" height="${height}"`;
  const clipId = `panel-${left}-${top}`;
  return `<rect ${frame} rx="14" fill="${fill}"/>
    <clipPath id="${clipId}"><rect ${frame} rx="14"/></clipPath>
    <g clip-path="url(#${clipId})"><image ${frame} filter="url(#shadow)"
      href="data:image/png;base64,${png.toString('base64')}"/></g>`;
}

export async function renderInstrument(
  model: InstrumentModel,
  isDraft: boolean,
): Promise<RenderedInstrument> {
  const resolution = isDraft ? DRAFT_RESOLUTION : 1;
  const renderPanel = (shape: Shape, camera: Camera) =>
    renderView(shape, scaleCamera(camera, resolution));
  const drawDetail = async (detail: DetailView, panel: Panel) => {
    const shape = detail.shape ?? model.shape;
    const camera = frameDetail(shape, detail, panel);
    const scaleBar = drawScaleBar(
      camera,
      panel.left + panel.width - 14,
      panel.top + panel.height + 30,
      150,
    );
    return drawPanel(panel, await renderPanel(shape, camera), PANEL_COLOR) + scaleBar;
  };

  const { volume, surfacePoints } = sampleVolume(model.shape, VOLUME_CELL_SIZE);
  const camera = frameOverview(surfacePoints, model.view ?? 'overview', OVERVIEW_PANEL);
  const overview = await renderPanel(model.shape, camera);
  const { width, height } = IMAGE_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * resolution}" height="${height * resolution}">${SHADOW_FILTER}
    <rect width="${width}" height="${height}" fill="${BACKGROUND_COLOR}"/>
    ${drawPanel(OVERVIEW_PANEL, overview, BACKGROUND_COLOR)}
    ${drawScaleBar(camera, width - 30, OVERVIEW_PANEL.height - 14, 300)}
    ${await drawDetail(model.wideDetail, WIDE_PANEL)}
    ${await drawDetail(model.closeDetail, CLOSE_PANEL)}</svg>`;
  const { min, max } = computeBounds(surfacePoints);
  return {
    image: await sharp(Buffer.from(svg)).removeAlpha().png({ compressionLevel: 1 }).toBuffer(),
    overview,
    lengthMm: max.x - min.x,
    weightGrams: volume * STEEL_GRAMS_PER_CUBIC_MILLIMETER,
  };
}
