import { checkImages } from './checkImages';
import { createContent, createInstrument, createQuestion } from './testFixtures';

const IMAGE_PATH = 'assets/instruments/kelly.webp';
const THUMBNAIL_PATH = 'assets/instruments/thumbnails/kelly.webp';

const checkInstrumentImages = (sizes: Record<string, number>) =>
  checkImages(
    createContent({
      instruments: [createInstrument()],
      imageSizes: new Map(Object.entries(sizes)),
    }),
  );

it('reports a missing question image', () => {
  const questions = [createQuestion({ imageRef: 'pouch' })];
  expect(checkImages(createContent({ questions }))).toEqual([
    'question st-1 imageRef: missing file assets/questions/pouch.webp',
  ]);
});

it.each([
  [IMAGE_PATH, THUMBNAIL_PATH],
  [THUMBNAIL_PATH, IMAGE_PATH],
])('reports that %s is missing', (missingPath, existingPath) => {
  expect(checkInstrumentImages({ [existingPath]: 1 })).toEqual([
    `instrument kelly imageRef: missing file ${missingPath}`,
  ]);
});

it('excludes question images from the size limit', () => {
  const sizes = { [IMAGE_PATH]: 5_999_999, [THUMBNAIL_PATH]: 1, 'assets/questions/a.webp': 1 };
  expect(checkInstrumentImages(sizes)).toEqual([]);
});

it('includes thumbnails in the size limit', () => {
  expect(checkInstrumentImages({ [IMAGE_PATH]: 6_000_000, [THUMBNAIL_PATH]: 1 })).toEqual([
    'assets/instruments: found 6000001 bytes, expected at most 6000000',
  ]);
});
