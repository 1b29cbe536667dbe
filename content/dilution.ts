import chemicalSafety from './chemicalSafety.json';
import dilutionProducts from './dilutionProducts.json';
import sdsSections from './sdsSections.json';

export const PRODUCT_CATEGORY_NAMES = {
  cleaner: 'Cleaners and detergents',
  surface: 'Surface disinfectants',
  highLevel: 'High-level disinfectants',
};

export const SAFETY_PROFILES = chemicalSafety.profiles;
export const FIRST_AID_STEPS: readonly string[] = chemicalSafety.firstAid;

/** A null or empty label value is unknown, and the learner is sent to the label for it. */
export interface DilutionProduct {
  id: string;
  name: string;
  /** Both part counts are null for a ready-to-use product. */
  concentrateParts: number | null;
  waterParts: number | null;
  contactMin: number | null;
  isHLD: boolean;
  temperatureC: number | null;
  minimumConcentration: string;
  reuseDays: number | null;
  safetyNotes: string;
  /** The remaining fields belong to bundled products only. */
  category?: keyof typeof PRODUCT_CATEGORY_NAMES;
  safetyProfileId?: keyof typeof SAFETY_PROFILES;
  /** Upper bounds, for an entry that stands for several labels. */
  contactMaxMin?: number;
  temperatureMaxC?: number;
  reuseMaxDays?: number;
}

export interface SdsSection {
  number: number;
  title: string;
  summary: string;
  /** Whether OSHA enforces the section's content. */
  isEnforced: boolean;
}

export const BUNDLED_PRODUCTS = dilutionProducts as readonly DilutionProduct[];
export const SDS_SECTIONS: readonly SdsSection[] = sdsSections;
