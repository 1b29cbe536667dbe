import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import Gauge from 'lucide-react-native/icons/gauge';

import { canOpenItem, useAccess } from '@/features/subscription';
import { AppText, ListCard, ProgressBar, Screen } from '@/shared/components/ui';
import { useValueWhileFocused } from '@/shared/hooks/useValueWhileFocused';

import { usePlanDays } from '../hooks/usePlanInputs';
import { flashcardScheduleCollection } from '../stores/scheduleStore';
import { DECKS, FLASHCARD_ROUND_SIZE, getDeckQueue } from '../utils/flashcards';

export function FlashcardDecksScreen() {
  const access = useAccess();
  const days = usePlanDays();
  const cards = useValueWhileFocused(flashcardScheduleCollection);
  return (
    <Screen title="Flashcards">
      <AppText color="onSurfaceVariant">
        Rounds of {FLASHCARD_ROUND_SIZE}. Cards you know come back later, and cards you miss come
        back sooner.
      </AppText>
      {DECKS.map((deck) => {
        const { dueFlashcards, unseenFlashcards } = getDeckQueue(deck, cards, days);
        return (
          <ListCard
            key={deck.id}
            icon={deck.id === 'terms' ? BookA : Gauge}
            title={deck.name}
            subtitle={`${dueFlashcards.length} due · ${unseenFlashcards.length} new`}
            isLocked={!canOpenItem(access, deck)}
            onPress={() => router.push(`/flashcards/${deck.id}`)}
          >
            <ProgressBar
              color="primary"
              fraction={1 - unseenFlashcards.length / deck.flashcards.length}
            />
          </ListCard>
        );
      })}
    </Screen>
  );
}
