import { useState } from 'react';

import { TargetExamField, useSetting } from '@/features/preferences';
import { AccessGate } from '@/features/subscription';
import { AppText, Button, Card, Screen, Section, SwitchRow } from '@/shared/components/ui';
import { navigateBack } from '@/shared/services/navigation';

import { usePriorityInput } from '../hooks/usePlanInputs';
import { setSectionMarked } from '../stores/sectionMarkStore';
import { getMarkStatus, MARK_EVIDENCE_COUNT, type MarkStatus } from '../utils/sectionPriority';

const STATUS_DESCRIPTIONS: Record<MarkStatus, string | undefined> = {
  unmarked: undefined,
  favored: 'Your plan favors this section',
  cleared: 'Your new answers look strong, so it is back to normal',
};

function RetakeForm() {
  const input = usePriorityInput();
  const [asksForExam] = useState(useSetting('targetExam') === 'undecided');
  return (
    <Screen title="Retaking the exam" footer={<Button label="Done" onPress={navigateBack} />}>
      <AppText color="onSurfaceVariant">
        Turn on the sections that your score report called weak. Your daily plan favors each one
        until you reach the practice target on at least {MARK_EVIDENCE_COUNT} new questions in it.
      </AppText>
      {asksForExam && (
        <Section title="Which exam was it?">
          <TargetExamField />
        </Section>
      )}
      <Section title={input.outline.name}>
        <Card>
          {input.outline.sections.map((section) => {
            const status = getMarkStatus(section, input);
            return (
              <SwitchRow
                key={section.name}
                title={section.name}
                description={STATUS_DESCRIPTIONS[status]}
                value={status !== 'unmarked'}
                onChange={(isMarked) => setSectionMarked(input.outline.id, section.name, isMarked)}
              />
            );
          })}
        </Card>
      </Section>
    </Screen>
  );
}

export function RetakeScreen() {
  return (
    <AccessGate>
      <RetakeForm />
    </AccessGate>
  );
}
