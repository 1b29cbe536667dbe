import { INSTRUMENTS, type Instrument, type InstrumentCategory } from '@/content';
import type { SessionRequest } from '@/features/sessions/types';
import {
  selectMissedFirst,
  type SelectionContext,
} from '@/features/sessions/utils/selectQuestions';
import { shuffle } from '@/shared/utils/random';

import { CATEGORY_NAMES } from './instrumentLabels';

const VISUAL_QUIZ_QUESTION_COUNT = 10;

/** A null `category` selects every instrument. */
export function listInstruments(category: InstrumentCategory | null): Instrument[] {
  return INSTRUMENTS.filter((instrument) => category === null || instrument.category === category);
}

export function createVisualQuizRequest(
  category: InstrumentCategory | null,
  context: SelectionContext,
): SessionRequest {
  const ids = selectMissedFirst(listInstruments(category), VISUAL_QUIZ_QUESTION_COUNT, context);
  return {
    kind: 'visual',
    mode: 'study',
    title: category === null ? 'Instrument quiz' : `${CATEGORY_NAMES[category]} quiz`,
    questionIds: shuffle(ids, context.random),
  };
}
