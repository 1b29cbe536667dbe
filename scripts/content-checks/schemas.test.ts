import { instrumentSchema, questionSchema } from './schemas';
import { createInstrument, createQuestion } from './testFixtures';

/** Returns `record` as it is stored on disk, without the `filePath` that the reader adds. */
const createStoredRecord = (record: object): unknown =>
  JSON.parse(JSON.stringify({ ...record, filePath: undefined }));

describe('questionSchema', () => {
  const isValid = (overrides: object) =>
    questionSchema.safeParse(createStoredRecord({ ...createQuestion(), ...overrides })).success;

  it.each([{}, { imageRef: 'pouch', imageDescription: 'A pouch' }])('accepts %j', (overrides) => {
    expect(isValid(overrides)).toBe(true);
  });

  it.each([
    { id: 'st-123456' },
    { stem: ' ' },
    { options: ['a', 'b', 'c'] },
    { correctIndex: 4 },
    { termIds: ['a', 'b', 'c', 'd'] },
    { imageRef: 'pouch' },
    { imageDescription: 'A pouch' },
    { cardID: 'gravity' },
  ])('rejects %j', (overrides) => {
    expect(isValid(overrides)).toBe(false);
  });
});

describe('instrumentSchema', () => {
  const isValid = (overrides: object) =>
    instrumentSchema.safeParse(createStoredRecord({ ...createInstrument(), ...overrides })).success;

  it('accepts a complete instrument', () => {
    expect(isValid({})).toBe(true);
  });

  it.each([
    { category: 'dental' },
    { weightGrams: 0 },
    { distinguishingFeatures: [] },
    { inspectionPoints: [] },
    { similarInstrumentIds: [] },
  ])('rejects %j', (overrides) => {
    expect(isValid(overrides)).toBe(false);
  });
});
