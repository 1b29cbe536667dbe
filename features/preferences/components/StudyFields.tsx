import { Column, ControlRow, Stepper, type Choice } from '@/shared/components/ui';

import { updateSettings, useSetting } from '../stores/settingsStore';
import { DAILY_LIMIT_RANGE, type Units } from '../types';
import { ChoiceField } from './ChoiceField';

const UNIT_CHOICES: Choice<Units>[] = [
  { value: 'metric', label: 'Metric (°C, mL)' },
  { value: 'us', label: 'US (°F, oz)' },
];

function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function StudyFields() {
  return (
    <Column gap="lg">
      <ChoiceField
        label="Units"
        choices={UNIT_CHOICES}
        value={useSetting('units')}
        onChange={(units) => updateSettings({ units })}
      />
      <ControlRow title="Day starts at" description="Work nights? Pick an hour when you sleep.">
        <Stepper
          label="day start hour"
          min={0}
          max={23}
          value={useSetting('dayStartHour')}
          formatValue={formatHour}
          onChange={(dayStartHour) => updateSettings({ dayStartHour })}
        />
      </ControlRow>
      <ControlRow title="Daily maximum" description="Caps the daily plan, part of full access.">
        <Stepper
          label="daily maximum"
          {...DAILY_LIMIT_RANGE}
          value={useSetting('dailyQuestionLimit')}
          onChange={(dailyQuestionLimit) => updateSettings({ dailyQuestionLimit })}
        />
      </ControlRow>
    </Column>
  );
}
