import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';

import { Button, Column, IconButton, Row, type ButtonProps } from '@/shared/components/ui';

import { goToQuestion, submitSession } from '../stores/activeSessionStore';
import type { ActiveSession } from '../types';
import { getUnlockedCount } from '../utils/sessionTransitions';
import type { OverviewPage } from './SessionOverviewSheet';

interface SessionFooterProps {
  session: ActiveSession;
  onOpenOverview: (page: OverviewPage) => void;
}

function getPrimaryAction({ session, onOpenOverview }: SessionFooterProps): ButtonProps {
  const nextIndex = session.currentIndex + 1;
  if (nextIndex < session.questionIds.length) {
    return {
      label: session.kind === 'visual' ? 'Next instrument' : 'Next question',
      icon: nextIndex >= getUnlockedCount(session) ? Lock : undefined,
      onPress: () => goToQuestion(nextIndex),
    };
  }
  if (session.mode === 'study') return { label: 'See results', onPress: submitSession };
  return { label: 'Finish', onPress: () => onOpenOverview('summary') };
}

export function SessionFooter(props: SessionFooterProps) {
  const { mode, currentIndex, responses } = props.session;
  const isAwaitingAnswer = mode === 'study' && !responses[currentIndex]?.choice;
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label="Previous question"
        disabled={currentIndex === 0}
        onPress={() => goToQuestion(currentIndex - 1)}
      />
      {mode === 'test' && (
        <IconButton
          icon={LayoutGrid}
          label="All questions"
          onPress={() => props.onOpenOverview('grid')}
        />
      )}
      <Column grow>
        <Button tone="selection" isDisabled={isAwaitingAnswer} {...getPrimaryAction(props)} />
      </Column>
    </Row>
  );
}
