import { StyleSheet } from 'react-native';

import { AppText, Caption, Card, Column, Divider, Heading } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { spacing } from '@/shared/theme';

import type { Flashcard } from '../utils/flashcards';

interface FlashcardFaceProps {
  flashcard: Flashcard;
  isRevealed: boolean;
}

export function FlashcardFace({ flashcard, isRevealed }: FlashcardFaceProps) {
  const { topic, prompt, answerTitle, answer } = flashcard;
  const visibleTexts = isRevealed ? [answerTitle, answer] : [topic, prompt];
  useAnnouncement(visibleTexts.filter(Boolean).join('. '));
  return (
    <Card style={styles.card}>
      <Column gap="sm">
        <Caption weight="medium" color="selection" align="center">
          {topic}
        </Caption>
        <Heading variant="headline" align="center">
          {prompt}
        </Heading>
      </Column>
      {isRevealed && (
        <>
          <Divider />
          <Column gap="sm">
            {answerTitle ? (
              <AppText variant="stem" weight="semibold" align="center">
                {answerTitle}
              </AppText>
            ) : null}
            <AppText variant="stem" weight="regular" align="center">
              {answer}
            </AppText>
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
