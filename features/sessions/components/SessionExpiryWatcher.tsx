import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { dismissActionDialogs, showDialog } from '@/shared/components/ui';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';

import { activeSessionCollection, expireSessionIfDue } from '../stores/activeSessionStore';

const CHECK_INTERVAL_MS = 250;

function openResults(sessionId: string): void {
  // The session is still active only if the history is full, which the session screen resolves.
  const isActive = activeSessionCollection.getValue()?.id === sessionId;
  router.push(isActive ? '/session' : `/results/${sessionId}`);
}

/** Expires a mock exam at launch, on foreground and on each tick, whatever screen is showing. */
export function SessionExpiryWatcher() {
  const isOnSessionScreen = usePathname() === '/session';
  const isTimed = activeSessionCollection.useSelector(
    (session) => session?.timeLimitSec !== undefined,
  );

  const reportExpiry = useEffectEvent(() => {
    const session = activeSessionCollection.getValue();
    if (session?.state !== 'expired') return;
    dismissActionDialogs();
    if (isOnSessionScreen) return;
    showDialog({
      title: 'Time is up',
      message: 'Your mock exam ended and was scored. Unanswered questions count as wrong.',
      dismissLabel: 'Later',
      actions: [{ label: 'See results', onPress: () => openResults(session.id) }],
    });
  });

  // Subscribed before the first check, which can expire the session at launch.
  useEffect(() => activeSessionCollection.subscribe(() => reportExpiry()), []);
  useForegroundEffect(expireSessionIfDue);
  useEffect(() => {
    if (!isTimed) return;
    const intervalId = setInterval(expireSessionIfDue, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isTimed]);
  return null;
}
