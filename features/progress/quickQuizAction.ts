import { createQuickQuizRequest, openSession } from '@/features/sessions';
import type { ButtonProps } from '@/shared/components/ui';

/** The next action of every empty state in Progress. */
export const QUICK_QUIZ_ACTION: ButtonProps = {
  label: 'Start a Quick Quiz',
  onPress: () => openSession(createQuickQuizRequest),
};
