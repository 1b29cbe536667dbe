import { router } from 'expo-router';
import { useState } from 'react';

import { getOutline, OUTLINES, type OutlineId } from '@/content';
import { PASSING_PERCENT } from '@/features/history';
import { TARGET_EXAMS, useSetting } from '@/features/preferences';
import {
  AccessGate,
  canStartMockExam,
  canUsePaidFeatures,
  useAccess,
} from '@/features/subscription';
import {
  AdaptiveRow,
  AppText,
  BulletList,
  Button,
  Caption,
  Card,
  Column,
  Notice,
  RadioCardGroup,
  Screen,
  Section,
} from '@/shared/components/ui';

import { openSession } from '../services/openSession';
import { allocateQuestions } from '../utils/selectQuestions';
import {
  createMockExamRequest,
  MOCK_QUESTION_COUNTS,
  SECONDS_PER_MOCK_QUESTION,
  type MockExamForm,
} from '../utils/sessionRequests';
import { formatDuration } from '../utils/timer';

const RULES = [
  'The clock keeps running if you leave the app.',
  'You can flag questions and change answers until you submit.',
  'Unanswered questions count as wrong.',
  'When time runs out, the exam is scored as it stands.',
];

const OUTLINE_DESCRIPTIONS: Record<OutlineId, string> = {
  domains: 'The same weights as the Practice tab',
  crcst: 'The association’s current sections',
  cspdt: 'The board’s current sections',
};

function FormSummary({ questionCount }: { questionCount: number }) {
  const figures = [
    { label: 'Questions', value: String(questionCount) },
    { label: 'Time', value: formatDuration(questionCount * SECONDS_PER_MOCK_QUESTION * 1000) },
    { label: 'Practice target', value: `${PASSING_PERCENT}%` },
  ];
  return (
    <Card isPrimary>
      <AdaptiveRow justify="space-between">
        {figures.map(({ label, value }) => (
          <Column key={label} accessible>
            <Caption weight="medium" color="onPrimaryVariant">
              {label}
            </Caption>
            <AppText variant="headline" color="onPrimary">
              {value}
            </AppText>
          </Column>
        ))}
      </AdaptiveRow>
    </Card>
  );
}

function SectionCounts({ outlineId, questionCount }: MockExamForm) {
  const outline = getOutline(outlineId);
  const counts = allocateQuestions(outline, questionCount);
  return (
    <Card>
      {outline.sections.map(({ name }, index) => (
        <AdaptiveRow key={name} accessible align="flex-start" justify="space-between">
          <AppText>{name}</AppText>
          <AppText weight="semibold" style={{ flexShrink: 0 }}>
            {counts[index]}
          </AppText>
        </AdaptiveRow>
      ))}
    </Card>
  );
}

function MockExamSetup() {
  const access = useAccess();
  const targetExam = useSetting('targetExam');
  const [outlineId, setOutlineId] = useState<OutlineId>('domains');
  const [questionCount, setQuestionCount] = useState(MOCK_QUESTION_COUNTS.full);
  const form = { outlineId, questionCount };
  const areFormsLocked = !canUsePaidFeatures(access);
  const isFreeForm = outlineId === 'domains' && questionCount === MOCK_QUESTION_COUNTS.full;
  const isLocked = !canStartMockExam(access) || (areFormsLocked && !isFreeForm);
  const targetOutlineId = targetExam === 'undecided' ? null : TARGET_EXAMS[targetExam].outlineId;

  const footer = isLocked ? (
    <Button label="Unlock this exam" onPress={() => router.push('/paywall')} />
  ) : (
    <Button
      label="Start exam"
      onPress={() => openSession((context) => createMockExamRequest(form, context), 'replace')}
    />
  );

  return (
    <Screen title="Mock Exam" footer={footer}>
      <FormSummary questionCount={questionCount} />
      {areFormsLocked && (
        <Notice message="Your first full mock exam is free. It counts once you finish it with at least one answer." />
      )}
      <Card>
        <BulletList items={RULES} />
      </Card>
      <Section title="Outline">
        <RadioCardGroup
          label="Outline"
          value={outlineId}
          onChange={setOutlineId}
          choices={OUTLINES.map(({ id, name }) => ({
            value: id,
            label: name,
            description: OUTLINE_DESCRIPTIONS[id],
            badge: id === targetOutlineId ? 'Your exam' : undefined,
            isLocked: areFormsLocked && id !== 'domains',
          }))}
        />
      </Section>
      <Section title="Length">
        <RadioCardGroup
          label="Length"
          value={questionCount}
          onChange={setQuestionCount}
          choices={[
            {
              value: MOCK_QUESTION_COUNTS.full,
              label: 'Full length',
              description: '150 questions in 3 hours',
            },
            {
              value: MOCK_QUESTION_COUNTS.short,
              label: 'Short form',
              description: '50 questions in 60 minutes',
              isLocked: areFormsLocked,
            },
          ]}
        />
      </Section>
      <Section title="Questions by section">
        <SectionCounts {...form} />
      </Section>
    </Screen>
  );
}

export function MockExamSetupScreen() {
  return (
    <AccessGate isAllowed={canStartMockExam}>
      <MockExamSetup />
    </AccessGate>
  );
}
