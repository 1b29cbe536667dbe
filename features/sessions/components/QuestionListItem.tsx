import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';

import { findDomain, type Question } from '@/content';
import { AppText, Caption, Column, Icon, PressableCard, Row } from '@/shared/components/ui';

interface QuestionListItemProps {
  question: Question;
  /** Follows the domain name in the caption. */
  detail?: string;
  isLocked?: boolean;
  onPress: () => void;
}

export function QuestionListItem({ question, detail, isLocked, onPress }: QuestionListItemProps) {
  // Every instrument question has the same stem, so the instrument's name identifies it.
  const text = question.instrumentId ? question.options[question.correctIndex] : question.stem;
  const caption = [findDomain(question.domainId)?.shortName, detail].filter(Boolean).join(' · ');
  return (
    <PressableCard aria-label={`${text} ${caption}${isLocked ? ', locked' : ''}`} onPress={onPress}>
      <Row>
        <Column grow gap="xs">
          <AppText numberOfLines={3}>{text}</AppText>
          <Caption>{caption}</Caption>
        </Column>
        <Icon icon={isLocked ? Lock : ChevronRight} color="onSurfaceVariant" />
      </Row>
    </PressableCard>
  );
}
