import { sessionSchema, type Session } from '../types';
import { isSession } from './isSession';

const SESSION: Required<Session> = {
  id: 'session1',
  kind: 'mock',
  mode: 'test',
  title: 'Mock Exam',
  questionIds: ['question1'],
  startedAt: 0,
  timeLimitSec: 60,
  outlineId: 'crcst',
  state: 'submitted',
  endedAt: 1,
  correctCount: 1,
  studyDays: [0],
};

const FIELD_VALUES = [undefined, null, true, 1, 'text', 'study', 'expired', [], [1], ['text'], {}];

it.each(Object.keys(SESSION))('agrees with sessionSchema on each value of %s', (field) => {
  for (const value of FIELD_VALUES) {
    const candidate = { ...SESSION, [field]: value };
    expect(isSession(candidate)).toBe(sessionSchema.safeParse(candidate).success);
  }
});

it.each([null, 'text', []])('rejects %p', (value) => {
  expect(isSession(value)).toBe(false);
});
