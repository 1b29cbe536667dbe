import { useLocalSearchParams } from 'expo-router';

import { findBankQuestion } from '@/content';
import { AccessGate, canReviewQuestion } from '@/features/subscription';
import { AppText, NotFoundScreen, Notice, Screen } from '@/shared/components/ui';

import { DomainBadge, QuestionActions } from '../components/QuestionActions';
import { QuestionView } from '../components/QuestionView';
import { useStatistics } from '../hooks/useStatistics';
import { activeSessionCollection } from '../stores/activeSessionStore';

const CONTENT_ORDER = [0, 1, 2, 3];

/** One question with its answer, opened from the bookmarks or the review bank. */
export function QuestionDetailScreen() {
  const question = findBankQuestion(useLocalSearchParams<{ questionId: string }>().questionId);
  const { seenQuestionIds } = useStatistics();
  const activeSession = activeSessionCollection.useValue();
  if (!question) return <NotFoundScreen />;
  const isInActiveTest =
    activeSession?.mode === 'test' && activeSession.questionIds.includes(question.id);
  return (
    <AccessGate
      key={question.id}
      isAllowed={(access) => canReviewQuestion(access, question, seenQuestionIds)}
    >
      <Screen title="Question" headerRight={<QuestionActions question={question} />}>
        <DomainBadge question={question} />
        {isInActiveTest ? (
          <>
            <AppText variant="stem">{question.stem}</AppText>
            <Notice message="This question is in the test you are taking. Its answer opens when you finish." />
          </>
        ) : (
          <QuestionView
            isRevealed
            question={question}
            optionOrder={CONTENT_ORDER}
            chosenIndex={null}
          />
        )}
      </Screen>
    </AccessGate>
  );
}
