import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BankQuestion } from '@/content';
import {
  createReviewRequest,
  openSession,
  QuestionListItem,
  REVIEW_QUESTION_COUNT,
  useStatistics,
} from '@/features/sessions';
import { canReviewQuestion, useAccess } from '@/features/subscription';
import { Button, ListSeparator, Screen } from '@/shared/components/ui';
import { spacing } from '@/shared/theme';
import { formatCount } from '@/shared/utils/formatCount';

interface SavedQuestionsScreenProps {
  title: string;
  questions: readonly BankQuestion[];
  emptyState: ReactElement;
  getDetail?: (question: BankQuestion) => string;
}

/** A list of questions with a button that practices them. */
export function SavedQuestionsScreen(props: SavedQuestionsScreenProps) {
  const { title, questions, emptyState, getDetail } = props;
  const access = useAccess();
  const { seenQuestionIds } = useStatistics();
  if (questions.length === 0) return <Screen title={title}>{emptyState}</Screen>;

  const isOpen = (question: BankQuestion) => canReviewQuestion(access, question, seenQuestionIds);
  const practiceCount = Math.min(questions.filter(isOpen).length, REVIEW_QUESTION_COUNT);
  const footer = (
    <Button
      label={
        practiceCount > 0 ? `Practice ${formatCount(practiceCount, 'question')}` : 'Get full access'
      }
      onPress={() => openSession((context) => createReviewRequest(title, questions, context))}
    />
  );
  return (
    <Screen title={title} isScrollable={false} footer={footer}>
      <FlashList
        data={questions}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={styles.list}
        renderItem={({ item: question }) => (
          <QuestionListItem
            question={question}
            detail={getDetail?.(question)}
            isLocked={!isOpen(question)}
            onPress={() => router.push(`/questions/${question.id}`)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: spacing.lg } });
