import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { findCard, type Question } from '@/content';
import { CardDetails, getCardQuestions } from '@/features/regulations';
import { createPracticeRequest, openSession } from '@/features/sessions';
import { AccessGate, canOpenItem, useAccess } from '@/features/subscription';
import { Button, Caption, NotFoundScreen, Screen } from '@/shared/components/ui';
import { formatCount } from '@/shared/utils/formatCount';

const MAX_QUESTION_COUNT = 20;

function PracticeButton({ title, pool }: { title: string; pool: readonly Question[] }) {
  const access = useAccess();
  const questionCount = Math.min(pool.length, MAX_QUESTION_COUNT);
  const openCount = pool.filter((question) => canOpenItem(access, question)).length;
  const startPractice = () =>
    openSession((context) =>
      createPracticeRequest({ title, pool, questionCount, mode: 'study' }, context),
    );
  return (
    <>
      {openCount < questionCount && (
        <Caption align="center" maxScale={1.4}>
          {openCount === 0 ? 'Needs full access' : `${openCount} of ${questionCount} free`}
        </Caption>
      )}
      <Button
        icon={openCount === 0 ? Lock : undefined}
        label={`Practice ${formatCount(questionCount, 'question')}`}
        onPress={startPractice}
      />
    </>
  );
}

export function CardScreen() {
  const card = findCard(useLocalSearchParams<{ cardId: string }>().cardId);
  if (!card) return <NotFoundScreen />;
  const pool = getCardQuestions(card.id);
  return (
    <AccessGate key={card.id} isAllowed={(access) => canOpenItem(access, card)}>
      <Screen
        title="Reference card"
        footer={pool.length > 0 && <PracticeButton title={card.title} pool={pool} />}
      >
        <CardDetails card={card} />
      </Screen>
    </AccessGate>
  );
}
