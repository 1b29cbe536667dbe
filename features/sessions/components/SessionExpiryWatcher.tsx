import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { showDialog } from '@/shared/components/ui';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';

import { activeSessionCollection, expireSessionIfDue } from '../stores/activeSessionStore';

const CHECK_INTERVAL_MS = 1000;

/** Expires a mock exam at launch, on foreground and while the learner is on another screen. */
export function SessionExpiryWatcher() {
  const isOnSessionScreen = usePathname() === '/session';
  const isTimed = activeSessionCollection.useSelector(
    (session) => session?.timeLimitSec !== undefined,
  );

  function checkExpiry() {
    const session = activeSessionCollection.getValue();
    expireSessionIfDue();
    const nextSession = activeSessionCollection.getValue();
    if (!session || nextSession === session || isOnSessionScreen) return;
    // The session is still active only if the history is full, which the session screen resolves.
    const href = nextSession ? '/session' : `/results/${session.id}`;
    showDialog({
      title: 'Time is up',
      message: 'Your mock exam ended and was scored. Unanswered questions count as wrong.',
      dismissLabel: 'Later',
      actions: [{ label: 'See results', onPress: () => router.push(href) }],
    });
  }

  useForegroundEffect(checkExpiry);
  const checkExpiryOnTick = useEffectEvent(checkExpiry);
  useEffect(() => {
    if (!isTimed) return;
    const intervalId = setInterval(() => checkExpiryOnTick(), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isTimed]);
  return null;
}
