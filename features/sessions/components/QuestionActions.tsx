import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { findDomain, type Question } from '@/content';
import { toggleBookmark, useIsBookmarked } from '@/features/history';
import { DisplayFields } from '@/features/preferences';
import { Badge, Button, Dialog, IconButton, Row } from '@/shared/components/ui';

function BookmarkButton({ questionId }: { questionId: string }) {
  const isBookmarked = useIsBookmarked(questionId);
  return (
    <IconButton
      icon={Star}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
      color={isBookmarked ? 'tertiary' : 'onSurface'}
      isFilled={isBookmarked}
      onPress={() => toggleBookmark(questionId)}
    />
  );
}

/** The display options and the bookmark star. An instrument question has no star. */
export function QuestionActions({ question }: { question: Question }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  return (
    <Row>
      <IconButton
        icon={ALargeSmall}
        label="Text size and theme"
        onPress={() => setIsDialogOpen(true)}
      />
      {question.domainId && <BookmarkButton questionId={question.id} />}
      {isDialogOpen && (
        <Dialog title="Display" onClose={closeDialog}>
          <DisplayFields />
          <Button tone="selection" label="Done" onPress={closeDialog} />
        </Dialog>
      )}
    </Row>
  );
}

export function DomainBadge({ question }: { question: Question }) {
  const domain = findDomain(question.domainId);
  return domain && <Badge tone="selection" label={domain.shortName} />;
}
