import { findBankQuestion, QUESTIONS } from '@/content';
import type { QuestionRecords } from '@/features/history/utils/questionRecords';
import { getStudyDayStartMs } from '@/shared/utils/calendar';

import type { SchedulerCards } from '../types';
import { getCardsAtDayStart, listDueIds, type PlanDays } from './scheduler';

const MIN_DAILY_UNSEEN_COUNT = 10;

export interface PlanInput extends PlanDays {
  records: QuestionRecords;
  cards: SchedulerCards;
  dayStartHour: number;
  dailyQuestionLimit: number;
}

export interface DailyPlan {
  targetCount: number;
  /** Distinct questions answered today in any session, up to `targetCount`. */
  doneCount: number;
  /** What is left to do today. */
  reviewIds: string[];
  unseenCount: number;
}

/** Spreads the unseen questions over the days left. With no exam date they get half the day. */
function getUnseenPace(unseenCount: number, input: PlanInput): number {
  const { today, examDay, dailyQuestionLimit } = input;
  const pace =
    examDay === null ? dailyQuestionLimit / 2 : unseenCount / Math.max(examDay - today, 1);
  return Math.min(Math.max(Math.ceil(pace), MIN_DAILY_UNSEEN_COUNT), unseenCount);
}

/**
 * The target is computed from the state at the start of the day, so that it holds still while the
 * learner answers. Reviews beyond it wait their turn, so missed days never raise it past the limit.
 */
export function getDailyPlan(input: PlanInput): DailyPlan {
  const { records, cards, today, dayStartHour, dailyQuestionLimit } = input;
  const dayStartMs = getStudyDayStartMs(today, dayStartHour);
  const dayEndMs = getStudyDayStartMs(today + 1, dayStartHour);
  const isToday = (timeMs = -Infinity) => timeMs >= dayStartMs && timeMs < dayEndMs;

  const bankRecords = QUESTIONS.flatMap(({ id }) => records.get(id) ?? []);
  const todayRecords = bankRecords.filter(({ lastAnsweredAt }) => isToday(lastAnsweredAt));
  const newTodayCount = todayRecords.filter(({ firstAnsweredAt }) =>
    isToday(firstAnsweredAt),
  ).length;
  const dayStartDueIds = listDueIds(getCardsAtDayStart(cards, today), input).filter(
    (id) => findBankQuestion(id) && records.has(id) && !isToday(records.get(id)?.firstAnsweredAt),
  );
  const dueIds = dayStartDueIds.filter((id) => !isToday(records.get(id)?.lastAnsweredAt));
  const reviewedTodayCount = dayStartDueIds.length - dueIds.length;

  const unseenPace = getUnseenPace(QUESTIONS.length - bankRecords.length + newTodayCount, input);
  const reviewLimit = dailyQuestionLimit - Math.min(unseenPace, Math.floor(dailyQuestionLimit / 2));
  const reviewTarget = Math.min(dayStartDueIds.length, reviewLimit);
  const targetCount = Math.min(reviewTarget + unseenPace, dailyQuestionLimit);

  const doneCount = Math.min(todayRecords.length, targetCount);
  const remainingCount = targetCount - doneCount;
  const reviewCount = Math.min(Math.max(reviewTarget - reviewedTodayCount, 0), remainingCount);
  return {
    targetCount,
    doneCount,
    reviewIds: dueIds.slice(0, reviewCount),
    unseenCount: remainingCount - reviewCount,
  };
}
