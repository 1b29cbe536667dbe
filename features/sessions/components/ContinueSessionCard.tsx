import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { ListCard, ProgressBar } from '@/shared/components/ui';
import { useValueWhileFocused } from '@/shared/hooks/useValueWhileFocused';

import { activeSessionCollection } from '../stores/activeSessionStore';
import { countResponses } from '../utils/sessionSummary';

export function ContinueSessionCard() {
  const session = useValueWhileFocused(activeSessionCollection);
  if (!session) return null;
  const { title, currentIndex, questionIds, timeLimitSec, state } = session;
  const isClockRunning = timeLimitSec !== undefined && state === 'inProgress';
  const position = `${currentIndex + 1} of ${questionIds.length}`;
  return (
    <ListCard
      icon={RotateCcw}
      tone="selection"
      title="Continue session"
      subtitle={`${title} · ${position}${isClockRunning ? ' · clock running' : ''}`}
      onPress={() => router.push('/session')}
    >
      <ProgressBar fraction={countResponses(session).answeredCount / questionIds.length} />
    </ListCard>
  );
}
