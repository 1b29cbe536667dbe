import type { Instrument, InstrumentCategory } from '@/content';
import type { Units } from '@/features/preferences/types';

const MM_PER_INCH = 25.4;
const GRAMS_PER_OUNCE = 28.3495;
const QUARTER_FRACTIONS = ['', '¼', '½', '¾'];

export const CATEGORY_NAMES: Record<InstrumentCategory, string> = {
  hemostats: 'Hemostats',
  graspers: 'Graspers',
  thumbForceps: 'Thumb forceps',
  scissors: 'Scissors',
  needleHolders: 'Needle holders',
  scalpels: 'Scalpel handles',
  handRetractors: 'Hand-held retractors',
  selfRetractors: 'Self-retaining retractors',
  suction: 'Suction tips',
  orthopedic: 'Orthopedic',
  spine: 'Spine',
  gynecologic: 'Gynecologic',
  vascular: 'Vascular',
  ent: 'ENT',
  laparoscopic: 'Laparoscopic',
  general: 'Probes',
};

/** US lengths round to a quarter of an inch, as catalogs list them. */
export function formatLength(lengthMm: number, units: Units): string {
  if (units === 'metric') return `${lengthMm / 10}\u00a0cm`;
  const quarterCount = Math.round((lengthMm / MM_PER_INCH) * 4);
  return `${Math.floor(quarterCount / 4)}${QUARTER_FRACTIONS[quarterCount % 4]}\u00a0in`;
}

export function formatEstimatedWeight(weightGrams: number, units: Units): string {
  const weight =
    units === 'metric' ? `${weightGrams} g` : `${(weightGrams / GRAMS_PER_OUNCE).toFixed(1)} oz`;
  return `About ${weight} (estimate)`;
}

/** Returns, for example, "Curved, 5½ in". */
export function formatInstrumentSize({ notes, lengthMm }: Instrument, units: Units): string {
  return [notes, formatLength(lengthMm, units)].filter(Boolean).join(', ');
}
