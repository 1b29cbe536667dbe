import type { Page } from '@playwright/test';

import { findQuestion, type Question } from '@/content';
import type { ActiveSession } from '@/features/sessions/types';
import { getOptionOrder } from '@/features/sessions/utils/optionOrder';

import { press } from './browser';

async function readActiveSession(page: Page): Promise<ActiveSession> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('activeSession') ?? '').data);
}

export async function chooseOption(page: Page, outcome: 'correct' | 'wrong'): Promise<Question> {
  const { id, questionIds, currentIndex } = await readActiveSession(page);
  const question = findQuestion(questionIds[currentIndex]);
  if (!question) throw new Error(`The active session has no question at index ${currentIndex}`);
  const optionIndex = (question.correctIndex + (outcome === 'correct' ? 0 : 1)) % 4;
  await page
    .getByRole('radiogroup', { name: 'Answer options' })
    .getByRole('radio')
    .nth(getOptionOrder(id, question.id).indexOf(optionIndex))
    .click();
  return question;
}

/** Answers `count` questions, every fifth one wrongly, and presses Next between them. */
export async function answerQuestions(page: Page, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    if (index > 0) await press(page, /^Next /);
    await chooseOption(page, index % 5 === 4 ? 'wrong' : 'correct');
  }
}
