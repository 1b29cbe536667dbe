import { showDialog, type ButtonProps } from '@/shared/components/ui';
import { navigateBack } from '@/shared/services/navigation';
import { formatCount } from '@/shared/utils/formatCount';

import {
  discardSession,
  finishSessionEarly,
  goToQuestion,
  submitSession,
} from '../stores/activeSessionStore';
import type { ActiveSession } from '../types';
import { countResponses } from '../utils/sessionSummary';
import { getUnlockedCount } from '../utils/sessionTransitions';

export function showLeaveDialog(session: ActiveSession): void {
  const isMock = session.kind === 'mock';
  const { answeredCount } = countResponses(session);
  const finishAction: ButtonProps = {
    label: `Finish with ${formatCount(answeredCount, 'answer')}`,
    variant: 'outlined',
    tone: 'selection',
    onPress: finishSessionEarly,
  };
  showDialog({
    title: isMock ? 'Leave the exam?' : 'Leave this session?',
    message: `Your place is saved${isMock ? ', but the clock keeps running' : ''}. Discarding deletes the session and its answers.`,
    dismissLabel: 'Keep going',
    actions: [
      { label: 'Save and leave', tone: 'selection', onPress: navigateBack },
      ...(!isMock && answeredCount > 0 ? [finishAction] : []),
      { label: 'Discard session', variant: 'outlined', tone: 'error', onPress: discardSession },
    ],
  });
}

/** Follows a Paywall that was closed at a locked question. */
export function offerFreeResults(session: ActiveSession): void {
  const unlockedCount = getUnlockedCount(session);
  const { unansweredCount, flaggedCount } = countResponses(session);
  const openCounts =
    unansweredCount + flaggedCount > 0
      ? ` You have ${unansweredCount} unanswered and ${flaggedCount} flagged.`
      : '';
  goToQuestion(unlockedCount - 1);
  showDialog({
    title: 'That’s the free sample',
    message: `See how you did on the ${formatCount(unlockedCount, 'free question')}.${openCounts}`,
    dismissLabel: 'Not now',
    actions: [
      { label: `See results out of ${unlockedCount}`, tone: 'selection', onPress: submitSession },
    ],
  });
}
