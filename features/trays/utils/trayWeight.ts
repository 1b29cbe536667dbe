import { findInstrument } from '@/content';
import type { TrayItem } from '@/content/trays';
import type { Units } from '@/features/preferences/types';
import { formatCount } from '@/shared/utils/formatCount';

import type { ContainerId, TrayDraft } from '../types';

/** 25 lb, container included. */
export const WEIGHT_LIMIT_GRAMS = 11_340;

const GRAMS_PER_KILOGRAM = 1000;
const GRAMS_PER_POUND = 453.59237;
const GRAMS_PER_OUNCE = GRAMS_PER_POUND / 16;

/** Example weights. Every container here is wrapped, so a rigid container is not among them. */
export const CONTAINERS: Record<ContainerId, { name: string; grams: number }> = {
  none: { name: 'No container', grams: 0 },
  basket: { name: 'Wire basket', grams: 900 },
  perforated: { name: 'Perforated tray', grams: 1800 },
  case: { name: 'Instrument case', grams: 3600 },
};

type TrayLoad = Pick<TrayDraft, 'items' | 'containerId'>;

export function countInstruments(items: readonly TrayItem[]): number {
  return items.reduce((count, { qty }) => count + qty, 0);
}

export function getTotalGrams(items: readonly TrayItem[]): number {
  return items.reduce(
    (grams, { instrumentId, qty }) =>
      grams + (findInstrument(instrumentId)?.weightGrams ?? 0) * qty,
    0,
  );
}

/** The weight to which the limit applies: instruments plus container. */
export function getGrossGrams({ items, containerId }: TrayLoad): number {
  return getTotalGrams(items) + CONTAINERS[containerId].grams;
}

export function getExcessGrams(grossGrams: number): number {
  return Math.max(0, grossGrams - WEIGHT_LIMIT_GRAMS);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Uses g or oz below 1 kg or 1 lb. A positive weight never rounds to zero. */
export function formatWeight(grams: number, units: Units): string {
  if (grams === 0) return units === 'metric' ? '0 kg' : '0 lb';
  if (units === 'metric') {
    return grams < GRAMS_PER_KILOGRAM
      ? `${grams} g`
      : `${roundToTenth(grams / GRAMS_PER_KILOGRAM)} kg`;
  }
  return grams < GRAMS_PER_POUND
    ? `${Math.max(0.1, roundToTenth(grams / GRAMS_PER_OUNCE))} oz`
    : `${roundToTenth(grams / GRAMS_PER_POUND)} lb`;
}

/** Returns, for example, "58 instruments · 6.4 kg". */
export function formatTraySummary(load: TrayLoad, units: Units): string {
  const countText = formatCount(countInstruments(load.items), 'instrument');
  return `${countText} · ${formatWeight(getGrossGrams(load), units)}`;
}
