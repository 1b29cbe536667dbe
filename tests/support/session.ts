import { findQuestion, type Question } from '@/content';
import { activeSessionCollection, type ActiveSession } from '@/features/sessions';
import { getOptionOrder, OPTION_LETTERS } from '@/features/sessions/utils/optionOrder';

import { press } from './app';

type Outcome = 'correct' | 'wrong';

export const MOCK_EXAM_DURATION_MS = 3 * 60 * 60 * 1000;

export function getActiveSession(): ActiveSession {
  const session = activeSessionCollection.getValue();
  if (!session) throw new Error('No session is active');
  return session;
}

export function getQuestionAt(index = getActiveSession().currentIndex): Question {
  const question = findQuestion(getActiveSession().questionIds[index]);
  if (!question) throw new Error(`The active session has no question at index ${index}`);
  return question;
}

export function getOptionIndex({ correctIndex }: Question, outcome: Outcome): number {
  return outcome === 'correct' ? correctIndex : (correctIndex + 1) % 4;
}

export async function chooseOption(outcome: Outcome): Promise<void> {
  const question = getQuestionAt();
  const optionOrder = getOptionOrder(getActiveSession().id, question.id);
  const letter = OPTION_LETTERS[optionOrder.indexOf(getOptionIndex(question, outcome))];
  await press(new RegExp(`^${letter}\\. `), 'radio');
}

/** Answers through the screen, pressing Next between questions but not after the last. */
export async function answerQuestions(outcomes: readonly Outcome[]): Promise<void> {
  for (const [index, outcome] of outcomes.entries()) {
    if (index > 0) await press(/^Next /);
    await chooseOption(outcome);
  }
}

export function repeatOutcome(outcome: Outcome, count: number): Outcome[] {
  return Array.from({ length: count }, () => outcome);
}

export async function startMockExam(): Promise<void> {
  await press(/^Mock Exam/);
  await press('Start exam');
}

export async function submitFromGrid(): Promise<void> {
  await press('All questions');
  await press('Review and submit');
  await press('Submit');
}

/** Finishes through the leave dialog, whose button states `answerCount`. */
export async function finishSessionEarly(answerCount: number): Promise<void> {
  await press('Close');
  await press(`Finish with ${answerCount} ${answerCount === 1 ? 'answer' : 'answers'}`);
}
