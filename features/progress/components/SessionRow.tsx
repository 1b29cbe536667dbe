import { router } from 'expo-router';

import { getScorePercent, getScoreTone, getSessionScore, type Session } from '@/features/history';
import { Badge, Column, ListRow } from '@/shared/components/ui';
import { formatDate } from '@/shared/utils/calendar';

export function SessionRow({ session }: { session: Session }) {
  const score = getSessionScore(session);
  const percent = `${getScorePercent(score)}%`;
  const subtitle = `${formatDate(session.endedAt, 'dateTime')} · ${score.correctCount} of ${score.questionCount}`;
  return (
    <ListRow
      title={session.title}
      subtitle={subtitle}
      accessibilityLabel={`${session.title}, ${subtitle}, ${percent}`}
      onPress={() => router.push(`/results/${session.id}`)}
      trailing={
        <Column>
          <Badge label={percent} tone={getScoreTone(score)} maxScale={1.3} />
        </Column>
      }
    />
  );
}
