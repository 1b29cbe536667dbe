import { INSTRUMENT_IMAGES } from '@/assets/instruments';
import { QUESTION_IMAGES } from '@/assets/questions';

import type { Instrument, Question } from './types';

/** These return Metro asset ids. The file is apart from the barrel so that Node can load the rest. */
export function getInstrumentImages({ imageRef }: Instrument): {
  image: number;
  thumbnail: number;
} {
  const images = INSTRUMENT_IMAGES[imageRef];
  if (!images) throw new Error(`No bundled instrument image for imageRef "${imageRef}"`);
  return images;
}

export function getQuestionImage({ imageRef, instrumentId }: Question): number | undefined {
  if (!imageRef) return undefined;
  return instrumentId ? INSTRUMENT_IMAGES[imageRef]?.image : QUESTION_IMAGES[imageRef];
}
