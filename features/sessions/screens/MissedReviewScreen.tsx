import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';

import { useSessionAnswers } from '@/features/history';
import {
  Button,
  Column,
  IconButton,
  NotFoundScreen,
  Notice,
  ProgressBar,
  Row,
  Screen,
} from '@/shared/components/ui';
import { navigateBack } from '@/shared/services/navigation';

import { DomainBadge, QuestionActions } from '../components/QuestionActions';
import { QuestionView } from '../components/QuestionView';
import { getOptionOrder } from '../utils/optionOrder';
import { listMissedQuestions } from '../utils/results';

export function MissedReviewScreen() {
  const params = useLocalSearchParams<{ sessionId: string; index?: string }>();
  const missedQuestions = listMissedQuestions(useSessionAnswers(params.sessionId));
  const [index, setIndex] = useState(Number(params.index ?? 0));
  const missedQuestion = missedQuestions[index];
  if (!missedQuestion) return <NotFoundScreen />;

  const { question, answer } = missedQuestion;
  const isLast = index === missedQuestions.length - 1;
  const footer = (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label="Previous question"
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Column grow>
        <Button
          tone="selection"
          label={isLast ? 'Back to results' : 'Next question'}
          onPress={isLast ? navigateBack : () => setIndex(index + 1)}
        />
      </Column>
    </Row>
  );
  return (
    <Screen
      title={`Missed ${index + 1} of ${missedQuestions.length}`}
      headerRight={<QuestionActions question={question} />}
      subheader={<ProgressBar fraction={(index + 1) / missedQuestions.length} />}
      footer={footer}
      scrollKey={index}
    >
      <DomainBadge question={question} />
      {answer.chosenIndex === null && <Notice tone="warning" message="You left this one blank." />}
      <QuestionView
        isRevealed
        key={question.id}
        question={question}
        optionOrder={getOptionOrder(params.sessionId, question.id)}
        chosenIndex={answer.chosenIndex}
      />
    </Screen>
  );
}
