export const VOLUME_UNITS = ['mL', 'L', 'oz', 'gal'] as const;

export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type ResultUnit = 'mL' | 'oz';

export interface Ratio {
  concentrateParts: number;
  waterParts: number;
}

export interface Volume {
  volume: number;
  volumeUnit: VolumeUnit;
}

export type DilutionInput = Ratio & Volume;

export interface DilutionResult {
  concentrateVolume: number;
  waterVolume: number;
  resultUnit: ResultUnit;
}
