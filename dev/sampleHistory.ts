import { QUESTIONS, type BankQuestion } from '@/content';
import type { Answer, AnswerGroup, Session } from '@/features/history/types';
import { encodeAnswerGroup } from '@/features/history/utils/answerGroups';
import { getStudyDay } from '@/shared/utils/calendar';
import { createId, createSeededRandom, shuffle, type RandomSource } from '@/shared/utils/random';

const MS_PER_DAY = 86_400_000;
const MS_PER_ANSWER = 50_000;

interface SampleHistoryOptions {
  answerCount: number;
  seed: string;
  nowMs: number;
  /** The history ends yesterday and spans this many days. */
  dayCount?: number;
  /** Every nth session is a mock exam of 150 questions. The default is no mock exam. */
  mockInterval?: number;
}

function createAnswer(question: BankQuestion, isCorrect: boolean, answeredAt: number): Answer {
  const chosenIndex = (question.correctIndex + (isCorrect ? 0 : 1)) % 4;
  return { questionId: question.id, chosenIndex, correct: isCorrect, flagged: false, answeredAt };
}

function* cycleQuestions(random: RandomSource): Generator<BankQuestion, never> {
  const questions = shuffle(QUESTIONS, random);
  for (;;) yield* questions;
}

/** The history of a learner who improves over time and is weakest in sterilization. */
export function createSampleHistory({
  answerCount,
  seed,
  nowMs,
  dayCount = 14,
  mockInterval = Infinity,
}: SampleHistoryOptions): { sessions: Session[]; answers: AnswerGroup[] } {
  const random = createSeededRandom(seed);
  const questionCycle = cycleQuestions(random);
  const sessions: Session[] = [];
  const answerGroups: AnswerGroup[] = [];

  for (let createdCount = 0; createdCount < answerCount;) {
    const isMock = (sessions.length + 1) % mockInterval === 0;
    const progress = createdCount / answerCount;
    const startedAt = Math.round(nowMs - (1 + (dayCount - 1) * (1 - progress)) * MS_PER_DAY);
    const answers = Array.from({ length: isMock ? 150 : 10 }, (_item, index) => {
      const question = questionCycle.next().value;
      const accuracy = 0.66 + 0.2 * progress - (question.domainId === 'sterilization' ? 0.15 : 0);
      return createAnswer(question, random() < accuracy, startedAt + index * MS_PER_ANSWER);
    });
    const id = createId(random);
    sessions.push({
      id,
      ...(isMock
        ? { kind: 'mock', mode: 'test', title: 'Mock Exam', timeLimitSec: 10_800 }
        : { kind: 'quick', mode: 'study', title: 'Quick Quiz' }),
      questionIds: answers.map(({ questionId }) => questionId),
      startedAt,
      endedAt: startedAt + answers.length * MS_PER_ANSWER,
      state: 'submitted',
      correctCount: answers.filter(({ correct }) => correct).length,
      studyDays: [getStudyDay(startedAt, 0)],
    });
    answerGroups.push(encodeAnswerGroup(id, startedAt, answers));
    createdCount += answers.length;
  }
  return { sessions, answers: answerGroups };
}
