import { findBankQuestion, getOutline } from '@/content';
import type { AnswerGroup } from '@/features/history/types';
import { encodeAnswerGroup } from '@/features/history/utils/answerGroups';
import { getFinishedRecords } from '@/features/history/utils/questionRecords';
import type { QuestionSchedule } from '@/features/study-plan/types';
import { getDailyPlan } from '@/features/study-plan/utils/dailyPlan';
import { createPlanRequest } from '@/features/study-plan/utils/planRequest';
import { applyNewSessions } from '@/features/study-plan/utils/questionSchedule';
import { getStudyDayStartMs, parseDayNumber } from '@/shared/utils/calendar';

import { createSimulatedLearner } from './simulatedLearner';

const DAY_COUNT = 30;
const EXAM_DAY = parseDayNumber('2027-03-31');
const STUDY_HOUR = 18;

interface PlanSimulationOptions {
  seed: string;
  dailyQuestionLimit: number;
  /** Zero-based days on which the learner does not study. */
  missedDayIndexes?: readonly number[];
}

/** One learner follows the daily plan for the 30 days before the exam. */
export function simulatePlan({
  seed,
  dailyQuestionLimit,
  missedDayIndexes,
}: PlanSimulationOptions) {
  const { random, answerQuestions } = createSimulatedLearner(seed);
  const outline = getOutline('crcst');
  let answerGroups: AnswerGroup[] = [];
  let schedule: QuestionSchedule = { lastSessionId: null, cards: {} };

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    if (missedDayIndexes?.includes(dayIndex)) continue;
    const today = EXAM_DAY - DAY_COUNT + dayIndex;
    const nowMs = getStudyDayStartMs(today, STUDY_HOUR);
    const records = getFinishedRecords(answerGroups);
    const plan = getDailyPlan({
      records,
      cards: schedule.cards,
      today,
      examDay: EXAM_DAY,
      dayStartHour: 0,
      dailyQuestionLimit,
    });
    const { questionIds } = createPlanRequest(plan, { outline, records, marks: [] }, random);
    const group = encodeAnswerGroup(`day${dayIndex}`, nowMs, answerQuestions(questionIds, nowMs));
    answerGroups = [...answerGroups, group];
    schedule = applyNewSessions(schedule, answerGroups, 0);
  }

  const seenIds = [...getFinishedRecords(answerGroups).keys()];
  return {
    maxDailyCount: Math.max(...answerGroups.map((group) => group[2].length)),
    seenQuestionCount: seenIds.length,
    seenSubtopicCount: new Set(seenIds.map((id) => findBankQuestion(id)?.subtopic)).size,
  };
}
