import { useMemo } from 'react';

import { answersCollection, getStreak, sessionsCollection } from '@/features/history';
import { useStudyDay } from '@/features/preferences';
import { useValueWhileFocused } from '@/shared/hooks/useValueWhileFocused';

import { activeSessionCollection } from '../stores/activeSessionStore';
import { getStatistics, getStudyDays, type Statistics } from '../utils/statistics';

export function useStatistics(): Statistics {
  const answerGroups = useValueWhileFocused(answersCollection);
  const activeSession = useValueWhileFocused(activeSessionCollection);
  return useMemo(() => getStatistics(answerGroups, activeSession), [answerGroups, activeSession]);
}

export function useStreak(): number {
  const sessions = useValueWhileFocused(sessionsCollection);
  const activeSession = useValueWhileFocused(activeSessionCollection);
  return getStreak(getStudyDays(sessions, activeSession), useStudyDay());
}
