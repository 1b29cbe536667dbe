import { CYCLE_PARAMS, CYCLE_TEMPERATURES_C, CYCLE_TYPES, LOAD_TYPES } from '@/content/cycles';
import { nameSchema } from '@/shared/utils/savedItems';

import type { CycleInput } from '../types';
import { describeCycleInput, formatCycleTemperature, formatMinuteRange } from './cycleLabels';
import { lookUpCycle } from './lookUpCycle';

const CDC = 'CDC';
const FDA = 'FDA 510(k)';
const IUSS = 'Immediate-use';

/** Cycle, load, °C, exposure, dry, total and source. Null marks a value with no source. */
const SOURCE_ROWS = [
  ['gravity', 'wrapped', 121, '30', '15–30', '45–60', CDC],
  ['gravity', 'wrapped', 132, '15', '15–30', '30–45', CDC],
  ['gravity', 'wrapped', 135, '10', '30', '40', FDA],
  ['gravity', 'textiles', 121, '30', '15', '45', CDC],
  ['gravity', 'textiles', 132, '25', '15', '40', CDC],
  ['gravity', 'textiles', 135, null, null, null, null],
  ['gravity', 'nonporous', 132, '3', null, null, IUSS],
  ['gravity', 'nonporous', 135, '3', null, null, IUSS],
  ['gravity', 'porous', 132, '10', null, null, IUSS],
  ['gravity', 'porous', 135, '10', null, null, FDA],
  ['prevacuum', 'wrapped', 132, '4', '20–30', '24–34', CDC],
  ['prevacuum', 'wrapped', 135, '3', '16', '19', FDA],
  ['prevacuum', 'textiles', 132, '4', '5–20', '9–24', CDC],
  ['prevacuum', 'textiles', 135, null, null, null, null],
  ['prevacuum', 'nonporous', 132, '3', null, null, IUSS],
  ['prevacuum', 'nonporous', 135, null, null, null, null],
  ['prevacuum', 'porous', 132, '4', null, null, IUSS],
  ['prevacuum', 'porous', 135, null, null, null, null],
  ['prevacuum', 'container', 132, '4', '15–30', '19–34', FDA],
] as const;

type SourceRow = (typeof SOURCE_ROWS)[number];

function createInput([cycleType, load, tempC]: SourceRow): CycleInput {
  const loadType = load === 'porous' || load === 'nonporous' ? 'unwrapped' : load;
  return { cycleType, loadType, tempC, isPorous: load === 'porous', hasImplant: false };
}

const ALL_INPUTS: CycleInput[] = CYCLE_TYPES.flatMap((cycleType) =>
  LOAD_TYPES.flatMap((loadType) =>
    CYCLE_TEMPERATURES_C.flatMap((tempC) =>
      [false, true].map((isPorous) => ({ cycleType, loadType, tempC, isPorous, hasImplant: true })),
    ),
  ),
);

for (const row of SOURCE_ROWS) {
  const [cycleType, load, tempC, exposure, dry, total, source] = row;
  it(`matches the source for ${cycleType}, ${load}, ${tempC} °C`, () => {
    const result = lookUpCycle(createInput(row));
    const ranges = [result?.exposure, result?.dry, result?.total];
    expect(ranges.map((range) => range && formatMinuteRange(range))).toEqual([
      exposure,
      dry,
      total,
    ]);
    expect(result?.source).toEqual(source && expect.stringContaining(source));
  });
}

it('has a source row for every bundled row', () => {
  expect(CYCLE_PARAMS).toHaveLength(SOURCE_ROWS.length);
});

it('returns null for every combination outside the source rows', () => {
  const describeCombination = (input: CycleInput) =>
    describeCycleInput({ ...input, hasImplant: false }, 'metric');
  expect(new Set(ALL_INPUTS.filter(lookUpCycle).map(describeCombination))).toEqual(
    new Set(SOURCE_ROWS.map(createInput).map(describeCombination)),
  );
});

it('requires a biological indicator in the load only when it has an implant', () => {
  for (const input of SOURCE_ROWS.map(createInput)) {
    expect(lookUpCycle(input)?.biRequirement).toMatch(/^At least weekly/);
    expect(lookUpCycle({ ...input, hasImplant: true })?.biRequirement).toMatch(/^Required/);
  }
});

it('formats the temperatures as fixed Fahrenheit pairs', () => {
  const labels = CYCLE_TEMPERATURES_C.map((tempC) => formatCycleTemperature(tempC, 'us'));
  expect(labels).toEqual(['250 °F', '270 °F', '275 °F']);
});

it('describes every input with a valid preset name', () => {
  const names = ALL_INPUTS.map((input) => describeCycleInput(input, 'us'));
  expect(names.filter((name) => !nameSchema.safeParse(name).success)).toEqual([]);
});
