import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { BACKGROUND_COLOR, drawLabel, IMAGE_SIZE, type RenderedInstrument } from './compose-image';

const MAX_IMAGE_BYTES = 38_000;
const WEBP_QUALITIES = [84, 78, 70, 60, 50];
const THUMBNAIL = { width: 240, height: 160, padding: 6, quality: 75 };
const SHEET = { columnCount: 2, tileWidth: 660, captionHeight: 38 };

/** Uses the highest quality that fits `MAX_IMAGE_BYTES`, or the lowest one if none does. */
async function encodeImage(png: Buffer): Promise<Buffer> {
  let webp = png;
  for (const quality of WEBP_QUALITIES) {
    webp = await sharp(png).webp({ quality, effort: 5 }).toBuffer();
    if (webp.length <= MAX_IMAGE_BYTES) break;
  }
  return webp;
}

async function encodeThumbnail(overview: Buffer): Promise<Buffer> {
  const { width, height, padding, quality } = THUMBNAIL;
  const background = BACKGROUND_COLOR;
  const cropped = await sharp(overview).trim().toBuffer();
  return sharp(cropped)
    .flatten({ background })
    .resize(width - 2 * padding, height - 2 * padding, { fit: 'contain', background })
    .extend({ top: padding, bottom: padding, left: padding, right: padding, background })
    .webp({ quality, effort: 6 })
    .toBuffer();
}

/** Writes the image and its thumbnail, and returns their sizes in bytes. */
export async function writeAssets(
  outputDirectory: string,
  id: string,
  rendered: RenderedInstrument,
) {
  const thumbnailDirectory = path.join(outputDirectory, 'thumbnails');
  const image = await encodeImage(rendered.image);
  const thumbnail = await encodeThumbnail(rendered.overview);
  await mkdir(thumbnailDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${id}.webp`), image);
  await writeFile(path.join(thumbnailDirectory, `${id}.webp`), thumbnail);
  return { imageBytes: image.length, thumbnailBytes: thumbnail.length };
}

/** Tiles images with their ids as captions. A single image is shown at full size. */
export async function writeContactSheet(outputPath: string, images: ReadonlyMap<string, Buffer>) {
  const columnCount = Math.min(SHEET.columnCount, images.size);
  const tileWidth = images.size === 1 ? IMAGE_SIZE.width : SHEET.tileWidth;
  const rowHeight = (tileWidth * IMAGE_SIZE.height) / IMAGE_SIZE.width + SHEET.captionHeight;
  const layers = await Promise.all(
    [...images].map(async ([id, image], index) => {
      const left = (index % columnCount) * tileWidth;
      const top = Math.floor(index / columnCount) * rowHeight;
      const caption = `<svg xmlns="http://www.w3.org/2000/svg" width="${tileWidth}"
        height="${SHEET.captionHeight}">${drawLabel(id, tileWidth / 2, 29, 'middle')}</svg>`;
      const tile = await sharp(image).resize(tileWidth).toBuffer();
      return [
        { input: Buffer.from(caption), left, top },
        { input: tile, left, top: top + SHEET.captionHeight },
      ];
    }),
  );
  const height = Math.ceil(images.size / columnCount) * rowHeight;
  await sharp({
    create: { width: columnCount * tileWidth, height, channels: 3, background: 'white' },
  })
    .composite(layers.flat())
    .png()
    .toFile(outputPath);
}
