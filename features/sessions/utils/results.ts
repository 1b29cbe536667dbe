import { findBankQuestion, findQuestion, type Outline, type Question } from '@/content';
import type { Answer, Session } from '@/features/history/types';
import type { Score } from '@/features/history/utils/score';

export interface SectionScore {
  name: string;
  score: Score;
}

/** Omits sections with no question. An unanswered question counts as wrong. */
export function getSectionScores(answers: readonly Answer[], outline: Outline): SectionScore[] {
  return outline.sections
    .map(({ name, subtopics }) => {
      const sectionAnswers = answers.filter(({ questionId }) =>
        subtopics.includes(findBankQuestion(questionId)?.subtopic ?? ''),
      );
      const correctCount = sectionAnswers.filter(({ correct }) => correct).length;
      return { name, score: { correctCount, questionCount: sectionAnswers.length } };
    })
    .filter(({ score }) => score.questionCount > 0);
}

export interface MissedQuestion {
  question: Question;
  answer: Answer;
  /** The 1-based position in the session. */
  questionNumber: number;
}

/** Lists wrong and unanswered questions, except those since removed from the content. */
export function listMissedQuestions(answers: readonly Answer[]): MissedQuestion[] {
  return answers.flatMap((answer, index) => {
    const question = answer.correct ? undefined : findQuestion(answer.questionId);
    return question ? [{ question, answer, questionNumber: index + 1 }] : [];
  });
}

/** Returns the seconds per answered question, or null when nothing was answered. */
export function getPaceSec(session: Session, answers: readonly Answer[]): number | null {
  const answeredCount = answers.filter(({ chosenIndex }) => chosenIndex !== null).length;
  if (answeredCount === 0) return null;
  return Math.round((session.endedAt - session.startedAt) / 1000 / answeredCount);
}
