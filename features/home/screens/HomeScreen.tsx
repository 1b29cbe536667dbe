import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';

import {
  ContinueSessionCard,
  createQuickQuizRequest,
  openSession,
  QUICK_QUIZ_QUESTION_COUNT,
  useStreak,
} from '@/features/sessions';
import { canStartMockExam, useAccess } from '@/features/subscription';
import { AdaptiveRow, Badge, Column, IconButton, Row, TabScreen } from '@/shared/components/ui';
import { useClock } from '@/shared/hooks/useClock';
import { formatDate } from '@/shared/utils/calendar';
import { formatCount } from '@/shared/utils/formatCount';

import { ActionTile } from '../components/ActionTile';
import { MainCard } from '../components/MainCard';
import { MoreStudyOptions } from '../components/MoreStudyOptions';
import { WeakAreaCard } from '../components/WeakAreaCard';
import { getGreeting } from '../utils/greeting';

function HeaderActions() {
  const streakLabel = formatCount(useStreak(), 'day');
  return (
    <Row>
      <Column accessible aria-label={`Streak: ${streakLabel}`}>
        <Badge tone="warning" icon={Flame} label={streakLabel} maxScale={1.4} />
      </Column>
      <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
    </Row>
  );
}

export function HomeScreen() {
  const dateLabel = useClock(({ nowMs }) => formatDate(nowMs, 'weekday'));
  const greeting = useClock(({ nowMs }) => getGreeting(new Date(nowMs).getHours()));
  const isMockExamLocked = !canStartMockExam(useAccess());
  return (
    <TabScreen overline={dateLabel} title={greeting} headerRight={<HeaderActions />}>
      <MainCard />
      <ContinueSessionCard />
      <AdaptiveRow gap="md" align="stretch">
        <ActionTile
          icon={Zap}
          title="Quick Quiz"
          subtitle={formatCount(QUICK_QUIZ_QUESTION_COUNT, 'question')}
          onPress={() => openSession(createQuickQuizRequest)}
        />
        <ActionTile
          icon={Timer}
          title="Mock Exam"
          subtitle="150 in 3 hours"
          isLocked={isMockExamLocked}
          onPress={() => router.push('/mock-exam')}
        />
      </AdaptiveRow>
      <WeakAreaCard />
      <MoreStudyOptions />
    </TabScreen>
  );
}
