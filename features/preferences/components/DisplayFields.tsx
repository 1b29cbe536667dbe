import { Column, ControlRow, Stepper, type Choice } from '@/shared/components/ui';
import { MAX_FONT_SCALE, type ThemeMode } from '@/shared/theme';

import { updateSettings, useSetting } from '../stores/settingsStore';
import { ChoiceField } from './ChoiceField';

const THEME_CHOICES: Choice<ThemeMode>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplayFields() {
  return (
    <Column gap="lg">
      <ChoiceField
        label="Theme"
        choices={THEME_CHOICES}
        value={useSetting('themeMode')}
        onChange={(themeMode) => updateSettings({ themeMode })}
      />
      <ControlRow title="Text size">
        <Stepper
          label="text size"
          min={100}
          max={MAX_FONT_SCALE * 100}
          step={20}
          value={Math.round(useSetting('textScale') * 100)}
          formatValue={(percent) => `${percent}%`}
          onChange={(percent) => updateSettings({ textScale: percent / 100 })}
        />
      </ControlRow>
    </Column>
  );
}
