import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Package from 'lucide-react-native/icons/package';

import { getSubtopicQuestions, type DomainId } from '@/content';
import { getScorePercent, getScoreTone, ScoreBar, type DomainAccuracy } from '@/features/history';
import {
  AdaptiveRow,
  AppText,
  Caption,
  Column,
  IconTile,
  PressableCard,
  Row,
} from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';
import { formatCount } from '@/shared/utils/formatCount';

const DOMAIN_ICONS: Record<DomainId, LucideIcon> = {
  decontamination: Droplets,
  packaging: Package,
  sterilization: Flame,
  equipment: HeartPulse,
  storage: Boxes,
  documentation: ClipboardList,
  relations: MessagesSquare,
};

export function DomainCard({ domain, score }: DomainAccuracy) {
  const { isLargeText } = useTheme();
  const questionCount = formatCount(getSubtopicQuestions(domain.subtopics).length, 'question');
  const details = `${domain.weightPct}% of exam · ${questionCount}`;
  const isStarted = score.questionCount > 0;
  const percent = `${getScorePercent(score)}%`;
  return (
    <PressableCard
      aria-label={`${domain.shortName}, ${details}, ${isStarted ? `${percent} correct` : 'not started'}`}
      onPress={() => router.push(`/domains/${domain.id}`)}
    >
      <Row gap="md">
        {!isLargeText && <IconTile icon={DOMAIN_ICONS[domain.id]} />}
        <Column grow gap="sm">
          <Column>
            <AdaptiveRow justify="space-between" align="flex-start">
              <AppText variant="subtitle">{domain.shortName}</AppText>
              {isStarted && (
                <AppText weight="medium" color={getScoreTone(score)} style={{ flexShrink: 0 }}>
                  {percent}
                </AppText>
              )}
            </AdaptiveRow>
            <Caption>{details}</Caption>
          </Column>
          <ScoreBar score={score} />
        </Column>
      </Row>
    </PressableCard>
  );
}
