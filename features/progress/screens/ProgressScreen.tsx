import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';

import { getDomainAccuracies, getReviewBank, sessionsCollection } from '@/features/history';
import { useStatistics } from '@/features/sessions';
import { Button, ListRow, RowGroup, Section, TabScreen } from '@/shared/components/ui';
import { useValueWhileFocused } from '@/shared/hooks/useValueWhileFocused';
import { formatCount } from '@/shared/utils/formatCount';

import { DomainAccuracyChart } from '../components/DomainAccuracyChart';
import { FirstQuizPrompt } from '../components/FirstQuizPrompt';
import { MockTrendChart } from '../components/MockTrendChart';
import { ReadinessSection } from '../components/ReadinessSection';
import { SessionRow } from '../components/SessionRow';
import { useBookmarkedQuestions } from '../hooks/useBookmarkedQuestions';

const RECENT_SESSION_COUNT = 3;

export function ProgressScreen() {
  const sessions = useValueWhileFocused(sessionsCollection);
  const { records } = useStatistics();
  const bookmarkCount = useBookmarkedQuestions().length;
  const accuracies = getDomainAccuracies(records);
  const answerCount = accuracies.reduce((sum, { score }) => sum + score.questionCount, 0);
  const hasProgress = sessions.length > 0 || answerCount > 0;
  const summary = `${formatCount(answerCount, 'answer')} · ${formatCount(sessions.length, 'finished session')}`;
  const recentSessions = sessions.slice(-RECENT_SESSION_COUNT).reverse();

  const savedQuestionLinks = (
    <RowGroup>
      <ListRow
        icon={RotateCcw}
        title="Missed questions"
        subtitle={`${getReviewBank(records).length} to review`}
        onPress={() => router.push('/missed-questions')}
      />
      <ListRow
        icon={Star}
        tone="warning"
        title="Bookmarks"
        subtitle={`${bookmarkCount} saved`}
        onPress={() => router.push('/bookmarks')}
      />
    </RowGroup>
  );

  return (
    <TabScreen title="Progress" subtitle={hasProgress ? summary : undefined}>
      {hasProgress ? (
        <>
          {savedQuestionLinks}
          <ReadinessSection />
          <DomainAccuracyChart accuracies={accuracies} />
          <MockTrendChart sessions={sessions} />
        </>
      ) : (
        <>
          <FirstQuizPrompt />
          {savedQuestionLinks}
        </>
      )}
      {sessions.length > 0 && (
        <Section
          title="Session history"
          action={
            <Button
              variant="text"
              label="See all"
              accessibilityLabel="See all sessions"
              onPress={() => router.push('/history')}
            />
          }
        >
          <RowGroup>
            {recentSessions.map((session) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </RowGroup>
        </Section>
      )}
    </TabScreen>
  );
}
