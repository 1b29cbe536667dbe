import { useState } from 'react';

import { useSetting, type Units } from '@/features/preferences';
import { AccessGate } from '@/features/subscription';
import {
  Notice,
  Screen,
  SegmentedControl,
  ToolDisclaimer,
  type Choice,
} from '@/shared/components/ui';

import { CycleDetails } from '../components/CycleDetails';
import { CycleInputs } from '../components/CycleInputs';
import { CycleTimesCard } from '../components/CycleTimesCard';
import { PresetSection } from '../components/PresetSection';
import { cycleInputSchema, type CycleInput, type Preset } from '../types';
import { lookUpCycle } from '../utils/lookUpCycle';

const UNIT_CHOICES: Choice<Units>[] = [
  { value: 'metric', label: '°C' },
  { value: 'us', label: '°F' },
];

const DEFAULT_INPUT: CycleInput = {
  cycleType: 'prevacuum',
  loadType: 'wrapped',
  tempC: 132,
  isPorous: false,
  hasImplant: false,
};

function CycleCalculator() {
  const [units, setUnits] = useState(useSetting('units'));
  const [input, setInput] = useState(DEFAULT_INPUT);
  const [openPresetId, setOpenPresetId] = useState<string | null>(null);
  const [scrollKey, setScrollKey] = useState(0);
  const result = lookUpCycle(input);

  const updateInput = (changes: Partial<CycleInput>) => setInput({ ...input, ...changes });

  function openPreset(preset: Preset) {
    setInput(cycleInputSchema.parse(preset));
    setOpenPresetId(preset.id);
    setScrollKey(scrollKey + 1);
  }

  return (
    <Screen
      title="Cycle Calculator"
      scrollKey={scrollKey}
      headerRight={
        <SegmentedControl
          label="Temperature unit"
          choices={UNIT_CHOICES}
          value={units}
          onChange={setUnits}
        />
      }
    >
      <CycleInputs input={input} units={units} onChange={updateInput} />
      {result ? (
        <>
          <CycleTimesCard input={input} result={result} />
          <CycleDetails
            input={input}
            result={result}
            onImplantChange={(hasImplant) => updateInput({ hasImplant })}
          />
        </>
      ) : (
        <Notice isAnnounced tone="warning" message="Not a standard combination; follow the IFU." />
      )}
      <PresetSection input={input} units={units} openPresetId={openPresetId} onOpen={openPreset} />
      <ToolDisclaimer />
    </Screen>
  );
}

export function CycleCalculatorScreen() {
  return (
    <AccessGate>
      <CycleCalculator />
    </AccessGate>
  );
}
