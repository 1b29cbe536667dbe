import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import { Button, ListRow, Notice, RowGroup, Sheet } from '@/shared/components/ui';

import { goToQuestion, submitSession } from '../stores/activeSessionStore';
import type { ActiveSession } from '../types';
import { countResponses } from '../utils/sessionSummary';
import { getUnlockedCount } from '../utils/sessionTransitions';
import { QuestionGrid, type GridFilter } from './QuestionGrid';

export type OverviewPage = 'grid' | 'summary';

interface SubmitSummaryProps {
  session: ActiveSession;
  onShowGrid: (filter: GridFilter) => void;
}

function SubmitSummary({ session, onShowGrid }: SubmitSummaryProps) {
  const { answeredCount, unansweredCount, flaggedCount } = countResponses(session);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={CircleCheck}
          tone="selection"
          title={`${answeredCount} answered`}
          onPress={() => onShowGrid('all')}
        />
        <ListRow
          icon={CircleDashed}
          tone={unansweredCount > 0 ? 'error' : 'selection'}
          title={`${unansweredCount} unanswered`}
          onPress={() => onShowGrid('unanswered')}
        />
        <ListRow
          icon={Flag}
          tone="warning"
          title={`${flaggedCount} flagged`}
          onPress={() => onShowGrid('flagged')}
        />
      </RowGroup>
      {unansweredCount > 0 && (
        <Notice
          tone="warning"
          message="Unanswered questions count as wrong. A guess costs you nothing."
        />
      )}
      <Notice message="You can’t change an answer after you submit." />
    </>
  );
}

interface SessionOverviewSheetProps {
  session: ActiveSession;
  initialPage: OverviewPage;
  onClose: () => void;
}

/** The question grid and the submit summary, as two pages of one sheet. */
export function SessionOverviewSheet({ session, initialPage, onClose }: SessionOverviewSheetProps) {
  const [page, setPage] = useState(initialPage);
  const [filter, setFilter] = useState<GridFilter>('all');
  const isGrid = page === 'grid';
  return (
    <Sheet
      title={isGrid ? 'All questions' : 'Ready to submit?'}
      onClose={onClose}
      isScrollable={!isGrid}
      // One Button serves both pages, so a double tap on the first cannot reach the second.
      footer={
        <Button
          tone="selection"
          label={isGrid ? 'Review and submit' : 'Submit'}
          onPress={isGrid ? () => setPage('summary') : submitSession}
        />
      }
    >
      {isGrid ? (
        <QuestionGrid
          session={session}
          filter={filter}
          onFilterChange={setFilter}
          onSelect={(index) => {
            onClose();
            if (index < getUnlockedCount(session)) goToQuestion(index);
            else router.push('/paywall');
          }}
        />
      ) : (
        <SubmitSummary
          session={session}
          onShowGrid={(nextFilter) => {
            setFilter(nextFilter);
            setPage('grid');
          }}
        />
      )}
    </Sheet>
  );
}
