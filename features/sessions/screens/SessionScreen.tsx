import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';

import { findQuestion } from '@/content';
import { sessionsCollection } from '@/features/history';
import { Paywall, useAccess } from '@/features/subscription';
import { Screen } from '@/shared/components/ui';
import { navigateBack } from '@/shared/services/navigation';

import { ActiveQuestion } from '../components/ActiveQuestion';
import { HistoryFullScreen } from '../components/HistoryFullScreen';
import { offerFreeResults } from '../services/sessionDialogs';
import { registerSessionScreen } from '../services/sessionNavigation';
import { activeSessionCollection, unlockSessionIfEntitled } from '../stores/activeSessionStore';
import { getUnlockedCount } from '../utils/sessionTransitions';

/** Leaves for the results of a session that ended, or goes back from one that was discarded. */
function useSessionExit(sessionId: string | undefined, isActive: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (isActive) return;
      const isFinished = sessionsCollection.getValue().some(({ id }) => id === sessionId);
      if (isFinished) router.replace(`/results/${sessionId}`);
      else navigateBack();
    }, [sessionId, isActive]),
  );
}

export function SessionScreen() {
  const activeSession = activeSessionCollection.useValue();
  // Outlives `activeSession`, so that the screen is not blank while it leaves for the results.
  const [session, setSession] = useState(activeSession);
  if (activeSession && activeSession !== session) setSession(activeSession);
  const isActive = activeSession !== null;
  useSessionExit(session?.id, isActive);
  useEffect(() => registerSessionScreen(), []);
  const { hasFullAccess } = useAccess();
  useLayoutEffect(() => {
    if (hasFullAccess) unlockSessionIfEntitled();
  }, [hasFullAccess, session?.id]);

  const question = findQuestion(session?.questionIds[session.currentIndex]);
  if (!session) return <Screen />;
  if (session.state !== 'inProgress') return <HistoryFullScreen />;
  if (!question) throw new Error(`Session ${session.id} has no question at its currentIndex`);
  if (session.currentIndex >= getUnlockedCount(session) && !hasFullAccess) {
    return <Paywall onClose={() => offerFreeResults(session)} />;
  }
  return <ActiveQuestion session={session} question={question} isLeaving={!isActive} />;
}
