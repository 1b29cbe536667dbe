import Gauge from 'lucide-react-native/icons/gauge';

import { getOutline } from '@/content';
import { ScoreBar, type Answer, type Session } from '@/features/history';
import {
  AdaptiveRow,
  AppText,
  Caption,
  Card,
  Column,
  Heading,
  ListCard,
} from '@/shared/components/ui';

import { getPaceSec, getSectionScores } from '../utils/results';
import { SECONDS_PER_MOCK_QUESTION } from '../utils/sessionRequests';
import { formatDuration } from '../utils/timer';

/** A slower pace is shown in minutes or hours. */
const MAX_PACE_IN_SECONDS = 180;

interface BreakdownProps {
  session: Session;
  answers: readonly Answer[];
}

export function SectionScoresCard({ session, answers }: BreakdownProps) {
  const outline = getOutline(session.outlineId);
  const sectionScores = getSectionScores(answers, outline);
  if (sectionScores.length === 0) return null;
  return (
    <Card>
      <Heading>{outline.id === 'domains' ? 'By domain' : `By section: ${outline.name}`}</Heading>
      {sectionScores.map(({ name, score }) => (
        <Column
          key={name}
          gap="sm"
          accessible
          aria-label={`${name}: ${score.correctCount} of ${score.questionCount} correct`}
        >
          <AdaptiveRow justify="space-between">
            <AppText>{name}</AppText>
            <Caption style={{ flexShrink: 0 }}>
              {score.correctCount}/{score.questionCount}
            </Caption>
          </AdaptiveRow>
          <ScoreBar score={score} showsTarget />
        </Column>
      ))}
    </Card>
  );
}

export function PaceCard({ session, answers }: BreakdownProps) {
  const paceSec = session.kind === 'mock' ? getPaceSec(session, answers) : null;
  if (paceSec === null) return null;
  const isOnPace = paceSec <= SECONDS_PER_MOCK_QUESTION;
  return (
    <ListCard
      icon={Gauge}
      tone={isOnPace ? 'success' : 'warning'}
      title={`${paceSec < MAX_PACE_IN_SECONDS ? `${paceSec} s` : formatDuration(paceSec * 1000)} a question`}
      subtitle={`${isOnPace ? 'Within' : 'Slower than'} the ${SECONDS_PER_MOCK_QUESTION} s that the exam allows`}
    />
  );
}
