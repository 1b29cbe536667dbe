import { router, useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useState } from 'react';

import { findQuestion } from '@/content';
import { sessionsCollection } from '@/features/history';
import { Paywall, useAccess } from '@/features/subscription';
import { Screen } from '@/shared/components/ui';
import { navigateBack } from '@/shared/services/navigation';

import { ActiveQuestion } from '../components/ActiveQuestion';
import { HistoryFullScreen } from '../components/HistoryFullScreen';
import { offerFreeResults } from '../services/sessionDialogs';
import { activeSessionCollection, unlockSessionIfEntitled } from '../stores/activeSessionStore';
import { getUnlockedCount } from '../utils/sessionTransitions';

/** Leaves for the results of a session that ended, or goes back from one that was discarded. */
function SessionExit({ sessionId }: { sessionId: string | undefined }) {
  useFocusEffect(
    useCallback(() => {
      const isFinished = sessionsCollection.getValue().some(({ id }) => id === sessionId);
      if (isFinished) router.replace(`/results/${sessionId}`);
      else navigateBack();
    }, [sessionId]),
  );
  return <Screen />;
}

export function SessionScreen() {
  const session = activeSessionCollection.useValue();
  // The screen keeps the session it opened with, even if a screen above it starts another.
  const [sessionId] = useState(session?.id);
  const { hasFullAccess } = useAccess();
  useLayoutEffect(() => {
    if (hasFullAccess) unlockSessionIfEntitled();
  }, [hasFullAccess]);

  const question = findQuestion(session?.questionIds[session.currentIndex]);
  if (!session || session.id !== sessionId) return <SessionExit sessionId={sessionId} />;
  if (session.state !== 'inProgress') return <HistoryFullScreen />;
  if (!question) throw new Error(`Session ${session.id} has no question at its currentIndex`);
  if (session.currentIndex >= getUnlockedCount(session) && !hasFullAccess) {
    return <Paywall onClose={() => offerFreeResults(session)} />;
  }
  return <ActiveQuestion session={session} question={question} />;
}
