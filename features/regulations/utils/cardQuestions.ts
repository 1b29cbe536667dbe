import { QUESTIONS, type BankQuestion } from '@/content';
import { groupBy } from '@/shared/utils/groupBy';

const questionsByCardId = groupBy(QUESTIONS, ({ cardId }) => cardId);

export function getCardQuestions(cardId: string): readonly BankQuestion[] {
  return questionsByCardId.get(cardId) ?? [];
}
