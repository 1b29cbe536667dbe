import { OUTLINES, type Outline } from '@/content';
import { addAnswers, type QuestionRecords } from '@/features/history/utils/questionRecords';
import { getScorePercent } from '@/features/history/utils/score';
import { selectByOutline } from '@/features/sessions/utils/selectQuestions';
import { selectUnseenQuestions } from '@/features/study-plan/utils/planRequest';
import { getReadiness } from '@/features/study-plan/utils/readiness';

import { createSimulatedLearner } from './simulatedLearner';

const FIRST_ATTEMPT_COUNT = 300;
const BATCH_SIZE = 50;
const MOCK_QUESTION_COUNT = 150;

/** One learner makes 300 first attempts chosen by the plan, then sits a mock of unseen questions. */
function runTrial(seed: string, outline: Outline): { isContained: boolean; width: number } {
  const { random, answerQuestions } = createSimulatedLearner(seed);
  let records: QuestionRecords = new Map();
  while (records.size < FIRST_ATTEMPT_COUNT) {
    const questionIds = selectUnseenQuestions(BATCH_SIZE, { outline, records, marks: [] }, random);
    records = addAnswers(records, answerQuestions(questionIds, 0));
  }
  const readiness = getReadiness(records, outline);
  if (readiness.status !== 'ready') throw new Error(`No readiness range for seed ${seed}`);

  const context = { records, seenQuestionIds: new Set(records.keys()), random };
  const answers = answerQuestions(selectByOutline(outline, MOCK_QUESTION_COUNT, context), 0);
  const correctCount = answers.filter(({ correct }) => correct).length;
  const percent = getScorePercent({ correctCount, questionCount: answers.length });
  return {
    isContained: percent >= readiness.lowPercent && percent <= readiness.highPercent,
    width: readiness.highPercent - readiness.lowPercent,
  };
}

export function simulateReadiness(seed: string, learnerCountPerOutline: number) {
  const trials = OUTLINES.flatMap((outline) =>
    Array.from({ length: learnerCountPerOutline }, (_item, index) =>
      runTrial(`${seed}:${outline.id}:${index}`, outline),
    ),
  );
  const widths = trials.map(({ width }) => width).sort((first, second) => first - second);
  return {
    learnerCount: trials.length,
    containedPercent:
      (100 * trials.filter(({ isContained }) => isContained).length) / trials.length,
    medianWidth: widths[Math.floor(widths.length / 2)] ?? NaN,
  };
}
