/** Renders question drawings to `assets/questions/`. Arguments are imageRefs; the default is all. */
import { writeFileSync } from 'node:fs';

import sharp from 'sharp';

import { QUESTION_DRAWINGS } from './question-images';
import { createSvgDocument } from './question-images/svg';

const OUTPUT_DIRECTORY = 'assets/questions';
const MAX_IMAGE_BYTES = 30_000;
const WEBP_QUALITIES = [90, 80, 70, 60];

/** Encodes at the highest of `WEBP_QUALITIES` that stays under `MAX_IMAGE_BYTES`. */
async function encodeImage(imageRef: string): Promise<Buffer> {
  const drawing = QUESTION_DRAWINGS[imageRef];
  if (!drawing) throw new Error(`Unknown imageRef "${imageRef}"`);

  const source = sharp(Buffer.from(createSvgDocument(drawing))).removeAlpha();
  for (const quality of WEBP_QUALITIES) {
    const image = await source.webp({ quality, effort: 6, smartSubsample: true }).toBuffer();
    if (image.length < MAX_IMAGE_BYTES) return image;
  }
  throw new Error(`imageRef "${imageRef}" exceeds ${MAX_IMAGE_BYTES} bytes at every quality`);
}

async function renderImages(imageRefs: string[]): Promise<void> {
  for (const imageRef of imageRefs) {
    const image = await encodeImage(imageRef);
    writeFileSync(`${OUTPUT_DIRECTORY}/${imageRef}.webp`, image);
    console.log(`${imageRef}: ${image.length} bytes`);
  }
}

const requestedImageRefs = process.argv.slice(2);
void renderImages(
  requestedImageRefs.length > 0 ? requestedImageRefs : Object.keys(QUESTION_DRAWINGS),
);
