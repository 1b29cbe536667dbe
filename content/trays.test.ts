import { getTotalGrams, WEIGHT_LIMIT_GRAMS } from '@/features/trays/utils/trayWeight';

import { findInstrument } from '.';
import { FOLD_SIDES, TRAY_TEMPLATES, WRAP_METHODS, WRAP_TECHNIQUES } from './trays';

it('has at least 10 templates with distinct ids of at most 8 characters', () => {
  const ids = TRAY_TEMPLATES.map(({ id }) => id);
  expect(ids.length).toBeGreaterThanOrEqual(10);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.filter((id) => id.length > 8)).toEqual([]);
});

describe.each(TRAY_TEMPLATES)('template $id', ({ items, wrapMethod, coverInstrumentId }) => {
  const instrumentIds = items.map(({ instrumentId }) => instrumentId);

  it('lists existing instruments, each once', () => {
    expect(instrumentIds.filter((id) => !findInstrument(id))).toEqual([]);
    expect(new Set(instrumentIds).size).toBe(items.length);
  });

  it('has valid quantities, wrap method and cover', () => {
    expect(items.filter(({ qty }) => !Number.isInteger(qty) || qty < 1 || qty > 99)).toEqual([]);
    expect(WRAP_METHODS).toContain(wrapMethod);
    expect(instrumentIds).toContain(coverInstrumentId);
  });

  it('is under the weight limit', () => {
    expect(getTotalGrams(items)).toBeLessThan(WEIGHT_LIMIT_GRAMS);
  });
});

describe.each(WRAP_METHODS)('%s fold', (method) => {
  const { steps } = WRAP_TECHNIQUES[method];

  it('lists one step per side, in a valid order', () => {
    expect(steps.map(({ side }) => side).sort()).toEqual([...FOLD_SIDES].sort());
    steps.forEach(({ validIndexes }, index) => expect(validIndexes).toContain(index));
  });

  it('has no number or ordinal on a step card', () => {
    steps.forEach(({ title, instruction }) => {
      expect(`${title} ${instruction}`).not.toMatch(/\d|first|second|third|last|next|then/i);
    });
  });
});
