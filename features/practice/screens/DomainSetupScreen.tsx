import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { findDomain, getSubtopicName, getSubtopicQuestions, type Domain } from '@/content';
import {
  getAccuracy,
  getScorePercent,
  type QuestionRecords,
  type SessionMode,
} from '@/features/history';
import { createPracticeRequest, openSession, useStatistics } from '@/features/sessions';
import { canOpenItem, useAccess } from '@/features/subscription';
import {
  Button,
  Caption,
  Card,
  Column,
  ControlRow,
  ListCard,
  NotFoundScreen,
  RadioCardGroup,
  Screen,
  Section,
  SegmentedControl,
  Stepper,
  type Choice,
} from '@/shared/components/ui';
import { formatCount } from '@/shared/utils/formatCount';

const QUESTION_COUNT_RANGE = { min: 5, max: 50, step: 5 };
const DEFAULT_QUESTION_COUNT = 20;

const MODE_CHOICES: Choice<SessionMode>[] = [
  { value: 'study', label: 'Study' },
  { value: 'test', label: 'Test' },
];

const MODE_DESCRIPTIONS: Record<SessionMode, string> = {
  study: 'See the answer and the reason after each question.',
  test: 'Change answers freely, and see feedback at the end.',
};

function describeSubtopics(subtopicIds: readonly string[], records: QuestionRecords): string {
  const questionCount = formatCount(getSubtopicQuestions(subtopicIds).length, 'question');
  const score = getAccuracy(records, subtopicIds);
  if (score.questionCount === 0) return questionCount;
  return `${questionCount} · ${getScorePercent(score)}% correct`;
}

function DomainSetup({ domain }: { domain: Domain }) {
  const { records } = useStatistics();
  const access = useAccess();
  const [subtopicId, setSubtopicId] = useState<string | null>(null);
  const [questionCount, setQuestionCount] = useState(DEFAULT_QUESTION_COUNT);
  const [mode, setMode] = useState<SessionMode>('study');
  const pool = getSubtopicQuestions(subtopicId ? [subtopicId] : domain.subtopics);
  const openCount = pool.filter((question) => canOpenItem(access, question)).length;
  const title = subtopicId ? getSubtopicName(subtopicId) : domain.shortName;

  const startPractice = () =>
    openSession(
      (context) => createPracticeRequest({ title, pool, questionCount, mode }, context),
      'replace',
    );

  const footer = (
    <>
      {pool.length < questionCount && (
        <Caption align="center">
          This subtopic has only {formatCount(pool.length, 'question')}.
        </Caption>
      )}
      <Button
        icon={openCount === 0 ? Lock : undefined}
        label={`Start ${formatCount(Math.min(questionCount, pool.length), 'question')}`}
        onPress={startPractice}
      />
    </>
  );

  return (
    <Screen title={domain.shortName} footer={footer}>
      <Card>
        <ControlRow title="Questions">
          <Stepper
            label="question count"
            {...QUESTION_COUNT_RANGE}
            value={questionCount}
            onChange={setQuestionCount}
          />
        </ControlRow>
        <Column gap="sm">
          <SegmentedControl label="Mode" choices={MODE_CHOICES} value={mode} onChange={setMode} />
          <Caption>{MODE_DESCRIPTIONS[mode]}</Caption>
        </Column>
      </Card>
      {openCount < pool.length && (
        <ListCard
          isLocked
          title={`${openCount} of ${pool.length} free`}
          subtitle="Full access opens the rest"
          onPress={() => router.push('/paywall')}
        />
      )}
      <Section title="Subtopic">
        <RadioCardGroup
          label="Subtopic"
          value={subtopicId}
          onChange={setSubtopicId}
          choices={[
            {
              value: null,
              label: 'All subtopics',
              description: describeSubtopics(domain.subtopics, records),
            },
            ...domain.subtopics.map((id) => ({
              value: id,
              label: getSubtopicName(id),
              description: describeSubtopics([id], records),
            })),
          ]}
        />
      </Section>
    </Screen>
  );
}

export function DomainSetupScreen() {
  const domain = findDomain(useLocalSearchParams<{ domainId: string }>().domainId);
  return domain ? <DomainSetup key={domain.id} domain={domain} /> : <NotFoundScreen />;
}
