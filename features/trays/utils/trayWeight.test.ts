import fc from 'fast-check';

import { INSTRUMENTS } from '@/content';

import { CONTAINER_IDS } from '../types';
import {
  CONTAINERS,
  formatWeight,
  getExcessGrams,
  getGrossGrams,
  getTotalGrams,
} from './trayWeight';

const PROPERTY_OPTIONS = { seed: 11_340 };

const linesArbitrary = fc.uniqueArray(
  fc.record({ instrument: fc.constantFrom(...INSTRUMENTS), qty: fc.integer({ min: 1, max: 99 }) }),
  { selector: ({ instrument }) => instrument.id },
);
const itemsArbitrary = linesArbitrary.map((lines) =>
  lines.map(({ instrument, qty }) => ({ instrumentId: instrument.id, qty })),
);

it('totals the weights of the individual instruments', () => {
  const property = fc.property(linesArbitrary, (lines) => {
    const items = lines.map(({ instrument, qty }) => ({ instrumentId: instrument.id, qty }));
    const weights = lines.flatMap(({ instrument, qty }) => Array(qty).fill(instrument.weightGrams));
    expect(getTotalGrams(items)).toBe(weights.reduce((sum, grams) => sum + grams, 0));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives the same total for any split and order of the items', () => {
  const property = fc.property(itemsArbitrary, fc.nat(10), (items, splitIndex) => {
    const leadingItems = items.slice(0, splitIndex);
    const trailingItems = items.slice(splitIndex).reverse();
    expect(getTotalGrams(trailingItems) + getTotalGrams(leadingItems)).toBe(getTotalGrams(items));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('adds the container once to the gross weight', () => {
  const containerArbitrary = fc.constantFrom(...CONTAINER_IDS);
  const property = fc.property(itemsArbitrary, containerArbitrary, (items, containerId) => {
    const addedGrams = getGrossGrams({ items, containerId }) - getTotalGrams(items);
    expect(addedGrams).toBe(CONTAINERS[containerId].grams);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('never formats a positive weight as zero', () => {
  const unitsArbitrary = fc.constantFrom('metric', 'us');
  const property = fc.property(
    fc.integer({ min: 1, max: 20_000 }),
    unitsArbitrary,
    (grams, units) => {
      expect(parseFloat(formatWeight(grams, units))).toBeGreaterThan(0);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives a removed instrument no weight', () => {
  expect(getTotalGrams([{ instrumentId: 'removed', qty: 3 }])).toBe(0);
});

it.each([
  [0, 0],
  [11_340, 0],
  [11_341, 1],
])('finds that %i g has an excess of %i g', (grossGrams, expectedGrams) => {
  expect(getExcessGrams(grossGrams)).toBe(expectedGrams);
});

it.each([
  [0, '0 kg', '0 lb'],
  [1, '1 g', '0.1 oz'],
  [999, '999 g', '2.2 lb'],
  [11_340, '11.3 kg', '25 lb'],
  [12_000, '12 kg', '26.5 lb'],
])('formats %i g as %s and %s', (grams, expectedMetric, expectedUs) => {
  expect(formatWeight(grams, 'metric')).toBe(expectedMetric);
  expect(formatWeight(grams, 'us')).toBe(expectedUs);
});
