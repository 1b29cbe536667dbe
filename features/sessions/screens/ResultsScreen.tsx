import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useFinishedSession, useSessionAnswers, type Session } from '@/features/history';
import {
  Button,
  Column,
  ListSeparator,
  NotFoundScreen,
  Notice,
  Screen,
  Section,
} from '@/shared/components/ui';
import { navigateBack } from '@/shared/services/navigation';
import { spacing } from '@/shared/theme';
import { formatCount } from '@/shared/utils/formatCount';

import { QuestionListItem } from '../components/QuestionListItem';
import { PaceCard, SectionScoresCard } from '../components/ResultBreakdown';
import { ScoreCard } from '../components/ScoreCard';
import { listMissedQuestions } from '../utils/results';

function Results({ session }: { session: Session }) {
  const answers = useSessionAnswers(session.id);
  const missedQuestions = listMissedQuestions(answers);
  const hasMisses = missedQuestions.length > 0;
  const openReview = (index: number) => router.push(`/results/${session.id}/review?index=${index}`);

  const header = (
    <Column gap="md" style={styles.padded}>
      <ScoreCard session={session} />
      {session.correctCount === session.questionIds.length && (
        <Notice tone="success" message="You got every question right." />
      )}
      <SectionScoresCard session={session} answers={answers} />
      <PaceCard session={session} answers={answers} />
      {hasMisses && <Section title="Missed questions" />}
    </Column>
  );
  const footer = hasMisses ? (
    <Button
      label={`Review ${formatCount(missedQuestions.length, 'missed question')}`}
      onPress={() => openReview(0)}
    />
  ) : (
    <Button label="Done" onPress={navigateBack} />
  );

  return (
    <Screen
      title={`${session.title} results`}
      backIcon="close"
      isScrollable={false}
      footer={footer}
    >
      <FlashList
        data={missedQuestions}
        keyExtractor={({ question }) => question.id}
        ListHeaderComponent={header}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={styles.padded}
        renderItem={({ item: { question, answer, questionNumber }, index }) => (
          <QuestionListItem
            question={question}
            detail={`Question ${questionNumber}${answer.chosenIndex === null ? ', unanswered' : ''}`}
            onPress={() => openReview(index)}
          />
        )}
      />
    </Screen>
  );
}

export function ResultsScreen() {
  const session = useFinishedSession(useLocalSearchParams<{ sessionId: string }>().sessionId);
  return session ? <Results session={session} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({ padded: { paddingBottom: spacing.md } });
