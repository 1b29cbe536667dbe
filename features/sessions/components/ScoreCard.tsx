import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import {
  getScorePercent,
  getScoreTone,
  getSessionScore,
  isPassingScore,
  PASSING_PERCENT,
  type Session,
} from '@/features/history';
import { AppText, Badge, Caption, Card, Column, ProgressRing, Row } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useTheme } from '@/shared/theme';
import { formatDate } from '@/shared/utils/calendar';

import { formatDuration } from '../utils/timer';

function describeEnding({ state, kind, startedAt, endedAt }: Session): string {
  if (state === 'expired') return 'Time ran out';
  if (kind === 'mock') return `Finished in ${formatDuration(endedAt - startedAt)}`;
  return formatDate(endedAt, 'dateTime');
}

export function ScoreCard({ session }: { session: Session }) {
  const { isLargeText } = useTheme();
  const score = getSessionScore(session);
  const percent = getScorePercent(score);
  const isPass = isPassingScore(score);
  const outcome = isPass ? 'Pass' : 'Fail';
  const Layout = isLargeText ? Column : Row;
  useAnnouncement(`Score ${percent}%. ${outcome}`);
  return (
    <Card>
      <Layout gap="lg">
        <ProgressRing
          size={120}
          fraction={percent / 100}
          color={isPass ? 'success' : 'tertiary'}
          accessibilityLabel={`Score ${percent}%`}
        >
          <AppText variant="headline">{percent}%</AppText>
        </ProgressRing>
        <Column grow={!isLargeText} gap="sm">
          <Badge label={outcome} tone={getScoreTone(score)} icon={isPass ? Check : X} />
          <Column>
            <AppText variant="subtitle">
              {score.correctCount} of {score.questionCount} correct
            </AppText>
            <Caption>Practice target {PASSING_PERCENT}%</Caption>
            <Caption>{describeEnding(session)}</Caption>
          </Column>
        </Column>
      </Layout>
    </Card>
  );
}
