import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { AccessGate, canOpenItem } from '@/features/subscription';
import {
  Button,
  Column,
  EmptyState,
  NotFoundScreen,
  ProgressBar,
  Row,
  Screen,
} from '@/shared/components/ui';
import { navigateBack } from '@/shared/services/navigation';
import { formatCount } from '@/shared/utils/formatCount';

import { FlashcardFace } from '../components/FlashcardFace';
import { usePlanDays } from '../hooks/usePlanInputs';
import { flashcardScheduleCollection, rateFlashcard } from '../stores/scheduleStore';
import {
  advanceRound,
  DECKS,
  getDeckQueue,
  selectRound,
  type Deck,
  type Flashcard,
} from '../utils/flashcards';
import type { PlanDays } from '../utils/scheduler';

function createRound(deck: Deck, days: PlanDays): Flashcard[] {
  return selectRound(getDeckQueue(deck, flashcardScheduleCollection.getValue(), days), Math.random);
}

interface RoundEndProps {
  deck: Deck;
  roundSize: number;
  onNextRound: () => void;
}

function RoundEnd({ deck, roundSize, onNextRound }: RoundEndProps) {
  const queue = getDeckQueue(deck, flashcardScheduleCollection.useValue(), usePlanDays());
  const hasMore = queue.dueFlashcards.length + queue.unseenFlashcards.length > 0;
  const summary = roundSize > 0 ? `You got through ${formatCount(roundSize, 'card')}. ` : '';
  return (
    <Screen
      title={deck.name}
      backIcon="close"
      footer={<Button tone="selection" label="Done" onPress={navigateBack} />}
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={hasMore ? 'Round complete' : 'All caught up'}
        message={summary + (hasMore ? 'More are waiting.' : 'Nothing else is due today.')}
        action={
          hasMore
            ? {
                label: 'Another round',
                variant: 'outlined',
                tone: 'selection',
                onPress: onNextRound,
              }
            : undefined
        }
      />
    </Screen>
  );
}

function FlashcardRound({ deck, onNextRound }: Omit<RoundEndProps, 'roundSize'>) {
  const days = usePlanDays();
  const [round, setRound] = useState(() => createRound(deck, days));
  const [roundSize] = useState(round.length);
  const [isRevealed, setIsRevealed] = useState(false);
  const flashcard = round[0];
  if (!flashcard) return <RoundEnd deck={deck} roundSize={roundSize} onNextRound={onNextRound} />;

  const submitRating = (isRecalled: boolean) => {
    rateFlashcard(flashcard.id, isRecalled, days.today);
    setRound(advanceRound(round, isRecalled));
    setIsRevealed(false);
  };

  const footer = isRevealed ? (
    <Row>
      <Column grow>
        <Button
          tone="selection"
          variant="outlined"
          label="Again"
          onPress={() => submitRating(false)}
        />
      </Column>
      <Column grow>
        <Button tone="selection" label="Got it" onPress={() => submitRating(true)} />
      </Column>
    </Row>
  ) : (
    <Button tone="selection" label="Reveal" onPress={() => setIsRevealed(true)} />
  );
  return (
    <Screen
      title={`${round.length} to go`}
      backIcon="close"
      subheader={<ProgressBar fraction={1 - round.length / roundSize} />}
      footer={footer}
      scrollKey={flashcard.id}
    >
      <FlashcardFace flashcard={flashcard} isRevealed={isRevealed} />
    </Screen>
  );
}

export function FlashcardRoundScreen() {
  const { deckId } = useLocalSearchParams<{ deckId: string }>();
  const [roundIndex, setRoundIndex] = useState(0);
  const deck = DECKS.find(({ id }) => id === deckId);
  if (!deck) return <NotFoundScreen />;
  return (
    <AccessGate key={deck.id} isAllowed={(access) => canOpenItem(access, deck)}>
      <FlashcardRound
        key={roundIndex}
        deck={deck}
        onNextRound={() => setRoundIndex(roundIndex + 1)}
      />
    </AccessGate>
  );
}
