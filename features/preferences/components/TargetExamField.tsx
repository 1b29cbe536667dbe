import { RadioCardGroup, type RadioCardChoice } from '@/shared/components/ui';

import { updateSettings, useSetting } from '../stores/settingsStore';
import type { TargetExam } from '../types';

const CHOICES: RadioCardChoice<TargetExam>[] = [
  { value: 'association', label: 'CRCST', description: 'From the association, HSPA' },
  { value: 'board', label: 'CSPDT', description: 'From the board, CBSPD' },
  { value: 'undecided', label: 'Not sure yet', description: 'Study what both exams cover' },
];

export function TargetExamField() {
  return (
    <RadioCardGroup
      label="Target exam"
      choices={CHOICES}
      value={useSetting('targetExam')}
      onChange={(targetExam) => updateSettings({ targetExam })}
    />
  );
}
