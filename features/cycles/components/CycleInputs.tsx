import { CYCLE_TEMPERATURES_C, CYCLE_TYPES, LOAD_TYPES } from '@/content/cycles';
import type { Units } from '@/features/preferences';
import { Card, ChipGroup, SegmentedControl, SwitchRow } from '@/shared/components/ui';

import type { CycleInput } from '../types';
import { CYCLE_TYPE_LABELS, formatCycleTemperature, LOAD_TYPE_LABELS } from '../utils/cycleLabels';

interface CycleInputsProps {
  input: CycleInput;
  units: Units;
  onChange: (changes: Partial<CycleInput>) => void;
}

export function CycleInputs({ input, units, onChange }: CycleInputsProps) {
  return (
    <>
      <SegmentedControl
        label="Cycle type"
        choices={CYCLE_TYPES.map((value) => ({ value, label: CYCLE_TYPE_LABELS[value] }))}
        value={input.cycleType}
        onChange={(cycleType) => onChange({ cycleType })}
      />
      <ChipGroup
        label="Load type"
        choices={LOAD_TYPES.map((value) => ({ value, label: LOAD_TYPE_LABELS[value] }))}
        value={input.loadType}
        onChange={(loadType) => onChange({ loadType })}
      />
      {input.loadType === 'unwrapped' && (
        <Card>
          <SwitchRow
            title="Porous or has lumens"
            description="Turn on for a mixed load too"
            value={input.isPorous}
            onChange={(isPorous) => onChange({ isPorous })}
          />
        </Card>
      )}
      <SegmentedControl
        label="Temperature"
        choices={CYCLE_TEMPERATURES_C.map((value) => ({
          value,
          label: formatCycleTemperature(value, units),
        }))}
        value={input.tempC}
        onChange={(tempC) => onChange({ tempC })}
      />
    </>
  );
}
