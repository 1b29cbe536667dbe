import { router } from 'expo-router';

import { answersCollection } from '@/features/history';
import { getAccess } from '@/features/subscription';
import { showDialog } from '@/shared/components/ui';

import {
  activeSessionCollection,
  discardSession,
  startSession,
} from '../stores/activeSessionStore';
import type { SessionRequest } from '../types';
import type { RequestContext } from '../utils/sessionRequests';
import { getStatistics } from '../utils/statistics';
import { showSessionScreen, type SessionNavigation } from './sessionNavigation';

/**
 * Starts the requested session and shows it, after asking about a session that is in progress.
 * A request with no question that the learner can open leads to the Paywall. With `replace`, the
 * session takes the position of the current screen, as it does for a setup screen.
 */
export function openSession(
  createRequest: (context: RequestContext) => SessionRequest,
  navigation: SessionNavigation = 'push',
): void {
  const request = createRequest({
    ...getStatistics(answersCollection.getValue(), activeSessionCollection.getValue()),
    access: getAccess(),
    random: Math.random,
  });
  if (request.questionIds.length === (request.lockedCount ?? 0)) {
    router.push('/paywall');
    return;
  }

  const showSession = () => showSessionScreen(navigation);
  const activeSession = activeSessionCollection.getValue();
  if (!activeSession) {
    startSession(request);
    showSession();
    return;
  }

  showDialog({
    title: 'You have a session in progress',
    message: `Resume “${activeSession.title}”, or discard it and start a new one. Discarding deletes that session and its answers.`,
    actions: [
      { label: 'Resume', onPress: showSession },
      {
        label: 'Discard and start new',
        variant: 'outlined',
        tone: 'error',
        onPress: () => {
          discardSession();
          startSession(request);
          showSession();
        },
      },
    ],
  });
}
