import { BI_RULES, CYCLE_PARAMS, CYCLE_SOURCES } from '@/content/cycles';

import type { CycleInput } from '../types';

export interface MinuteRange {
  min: number;
  max: number;
}

/** A null range has no confirmed value, so the IFU decides it. */
export interface CycleResult {
  exposure: MinuteRange | null;
  dry: MinuteRange | null;
  /** Exposure plus drying, without conditioning and exhaust. */
  total: MinuteRange | null;
  biRequirement: string;
  source: string | null;
  note?: string;
}

function createRange(min: number | null, max: number | null): MinuteRange | null {
  return min === null || max === null ? null : { min, max };
}

/** Returns null for a combination that has no row in the cycle table. */
export function lookUpCycle(input: CycleInput): CycleResult | null {
  const row = CYCLE_PARAMS.find(
    ({ cycleType, loadType, tempC, isPorous }) =>
      cycleType === input.cycleType &&
      loadType === input.loadType &&
      tempC === input.tempC &&
      (isPorous === undefined || isPorous === input.isPorous),
  );
  if (!row) return null;

  const exposure = createRange(row.exposureMin, row.exposureMin);
  const dry = createRange(row.dryMinMin, row.dryMaxMin);
  return {
    exposure,
    dry,
    total: exposure && dry && { min: exposure.min + dry.min, max: exposure.max + dry.max },
    biRequirement: BI_RULES[row.biRule][input.hasImplant ? 'implant' : 'routine'],
    source: row.source && CYCLE_SOURCES[row.source],
    note: row.note,
  };
}
