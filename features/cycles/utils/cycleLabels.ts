import type { CycleTemperatureC, CycleType, LoadType } from '@/content/cycles';
import type { Units } from '@/features/preferences/types';

import type { CycleInput } from '../types';
import type { MinuteRange } from './lookUpCycle';

export const CYCLE_TYPE_LABELS: Record<CycleType, string> = {
  gravity: 'Gravity',
  prevacuum: 'Prevacuum',
};

export const LOAD_TYPE_LABELS: Record<LoadType, string> = {
  wrapped: 'Wrapped instruments',
  textiles: 'Textiles',
  unwrapped: 'Unwrapped',
  container: 'Rigid container',
};

/** Conventional pairs, not conversions: 121 °C converts to 249.8 °F. */
const FAHRENHEIT_BY_CELSIUS: Record<CycleTemperatureC, number> = { 121: 250, 132: 270, 135: 275 };

export function formatCycleTemperature(tempC: CycleTemperatureC, units: Units): string {
  return units === 'us' ? `${FAHRENHEIT_BY_CELSIUS[tempC]} °F` : `${tempC} °C`;
}

export function formatMinuteRange({ min, max }: MinuteRange, separator = '–'): string {
  return min === max ? String(min) : `${min}${separator}${max}`;
}

/** Names every input that affects the result. It fits the length limit of a preset's name. */
export function describeCycleInput(input: CycleInput, units: Units): string {
  return [
    `${CYCLE_TYPE_LABELS[input.cycleType]} ${formatCycleTemperature(input.tempC, units)}`,
    LOAD_TYPE_LABELS[input.loadType].toLowerCase(),
    input.loadType === 'unwrapped' && (input.isPorous ? 'porous or lumened' : 'nonporous'),
    input.hasImplant && 'implant',
  ]
    .filter(Boolean)
    .join(', ');
}
