import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end';
import Redo from 'lucide-react-native/icons/redo';

import { canUsePaidFeatures, useAccess } from '@/features/subscription';
import { ListRow, RowGroup } from '@/shared/components/ui';

export function MoreStudyOptions() {
  const hasPlan = canUsePaidFeatures(useAccess());
  return (
    <RowGroup>
      <ListRow
        icon={GalleryVerticalEnd}
        tone="selection"
        title="Flashcards"
        subtitle="Terms and key numbers"
        onPress={() => router.push('/flashcards')}
      />
      {hasPlan ? (
        <ListRow
          icon={Redo}
          title="Retaking the exam?"
          subtitle="Mark your weak sections"
          onPress={() => router.push('/retake')}
        />
      ) : (
        <ListRow
          isLocked
          icon={CalendarCheck}
          title="Daily plan"
          subtitle="What to study each day"
          onPress={() => router.push('/paywall')}
        />
      )}
    </RowGroup>
  );
}
