import type { Units } from '@/features/preferences/types';

export const TEMPERATURE_SYMBOLS: Record<Units, string> = { metric: '°C', us: '°F' };

/** Rounds to one decimal, for display. */
export function convertFromCelsius(temperatureC: number, units: Units): number {
  const temperature = units === 'us' ? (temperatureC * 9) / 5 + 32 : temperatureC;
  return Math.round(temperature * 10) / 10;
}

export function convertToCelsius(temperature: number, units: Units): number {
  return units === 'us' ? ((temperature - 32) * 5) / 9 : temperature;
}
