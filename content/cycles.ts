import cycleParams from './cycleParams.json';

export const CYCLE_TYPES = ['gravity', 'prevacuum'] as const;
export const LOAD_TYPES = ['wrapped', 'textiles', 'unwrapped', 'container'] as const;
export const CYCLE_TEMPERATURES_C = [121, 132, 135] as const;

export type CycleType = (typeof CYCLE_TYPES)[number];
export type LoadType = (typeof LOAD_TYPES)[number];
export type CycleTemperatureC = (typeof CYCLE_TEMPERATURES_C)[number];

export const CYCLE_SOURCES = {
  cdcTable:
    'Table 7 of the CDC Guideline for Disinfection and Sterilization in Healthcare Facilities',
  clearedLabels: 'FDA 510(k) summaries of sterilization products',
  immediateUseTables: 'Immediate-use cycle tables from Infection Control Today and Pacific BioLabs',
};

const ROUTINE_BI_RULE = 'At least weekly, preferably daily, and in every load with implants.';

export const BI_RULES = {
  terminal: {
    routine: ROUTINE_BI_RULE,
    implant:
      'Required in this load, in a challenge device with a Type 5 integrator. Hold the implant until the BI reads negative.',
  },
  immediateUse: {
    routine: ROUTINE_BI_RULE,
    implant:
      'Required in this load, with a Type 5 integrator. An implant goes through an immediate-use cycle only in a documented emergency.',
  },
};

/** Minimum times in minutes. A time is null when no source confirms it. */
export interface CycleParam {
  cycleType: CycleType;
  loadType: LoadType;
  /** Present only for unwrapped loads. True also for lumened and mixed loads. */
  isPorous?: boolean;
  tempC: CycleTemperatureC;
  exposureMin: number | null;
  dryMinMin: number | null;
  dryMaxMin: number | null;
  biRule: keyof typeof BI_RULES;
  source: keyof typeof CYCLE_SOURCES | null;
  note?: string;
}

export const CYCLE_PARAMS = cycleParams as readonly CycleParam[];
