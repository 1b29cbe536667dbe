import { createSeededRandom, shuffle } from '@/shared/utils/random';

import { createLookup } from './createLookup';
import { INSTRUMENTS } from './instruments';
import type { Instrument, Question } from './types';

const DISTRACTOR_COUNT = 3;

export const findInstrument = createLookup(INSTRUMENTS);

/** Look-alikes, then the same category, then any. Seeded, so a stored `chosenIndex` stays valid. */
function selectDistractors(instrument: Instrument): Instrument[] {
  const lookAlikes = instrument.similarInstrumentIds.flatMap((id) => findInstrument(id) ?? []);
  const others = shuffle(INSTRUMENTS, createSeededRandom(instrument.id));
  const sameCategory = others.filter(({ category }) => category === instrument.category);
  return [...new Set([...lookAlikes, ...sameCategory, ...others])]
    .filter(({ id }) => id !== instrument.id)
    .slice(0, DISTRACTOR_COUNT);
}

export function createInstrumentQuestion(instrument: Instrument): Question {
  const distractors = selectDistractors(instrument);
  const [keyFeature = '', ...otherFeatures] = instrument.distinguishingFeatures;
  return {
    id: instrument.id,
    instrumentId: instrument.id,
    stem: 'Which instrument is this?',
    options: [instrument, ...distractors].map(({ name }) => name),
    correctIndex: 0,
    optionRationales: [
      keyFeature,
      ...distractors.map(
        ({ distinguishingFeatures }) => `How that one looks: ${distinguishingFeatures[0]}`,
      ),
    ],
    explanation: [...otherFeatures, instrument.use].join(' '),
    imageRef: instrument.imageRef,
    imageDescription: 'A surgical instrument, with magnified views of its working end.',
    free: false,
    termIds: [],
  };
}
