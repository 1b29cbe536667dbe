import { listIds } from '@/tests/support/studyFixtures';

import { createInstrumentQuestion, findInstrument } from './instrumentQuestions';
import { INSTRUMENTS } from './instruments';

it('offers four distinct names, with the pictured instrument as the correct one', () => {
  const invalidInstruments = INSTRUMENTS.filter((instrument) => {
    const { options, correctIndex } = createInstrumentQuestion(instrument);
    return new Set(options).size !== 4 || options[correctIndex] !== instrument.name;
  });
  expect(listIds(invalidInstruments)).toEqual([]);
});

it('takes look-alikes as distractors first, then the same category', () => {
  for (const instrument of INSTRUMENTS) {
    const distractors = createInstrumentQuestion(instrument).options.slice(1);
    const lookAlikes = instrument.similarInstrumentIds.map((id) => findInstrument(id)?.name);
    expect(distractors.slice(0, lookAlikes.length)).toEqual(lookAlikes.slice(0, 3));

    const categoryNames = INSTRUMENTS.filter(
      (other) => other !== instrument && other.category === instrument.category,
    ).map(({ name }) => name);
    const preferredNames = new Set([...lookAlikes, ...categoryNames]);
    expect(distractors.filter((name) => preferredNames.has(name))).toHaveLength(
      Math.min(preferredNames.size, 3),
    );
  }
});

it('creates the same options every time, so that a stored choice keeps its meaning', () => {
  expect(INSTRUMENTS.map(createInstrumentQuestion)).toEqual(
    INSTRUMENTS.map(createInstrumentQuestion),
  );
});
