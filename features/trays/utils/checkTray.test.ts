import { CORRECT_DRAFT, createItemsWeighing } from '@/tests/support/trays';

import type { TrayDraft } from '../types';
import { checkTray } from './checkTray';
import { createDraft } from './trayDraft';
import { CONTAINERS } from './trayWeight';

const checkChanges = (changes: Partial<TrayDraft>) =>
  checkTray({ ...CORRECT_DRAFT, ...changes }, 'metric');

it('finds nothing in a correct tray', () => {
  expect(checkChanges({})).toEqual({ failures: [], advice: [] });
});

it('lists every failure of a blank tray with the step that corrects it', () => {
  const { failures } = checkTray(createDraft(undefined, Math.random), 'metric');
  expect(failures.map(({ id, step }) => `${id} ${step}`)).toEqual([
    'count assemble',
    'folds wrap',
    'internal indicators',
    'external indicators',
  ]);
});

it('passes exactly 11,340 g', () => {
  expect(checkChanges({ items: createItemsWeighing(11_340) }).failures).toEqual([]);
});

it('fails 11,341 g and states the excess', () => {
  const { failures } = checkChanges({ items: createItemsWeighing(11_341) });
  expect(failures).toMatchObject([{ id: 'weight', reason: expect.stringContaining(' 1 g over') }]);
});

it('counts the container toward the limit', () => {
  const items = createItemsWeighing(11_341 - CONTAINERS.basket.grams);
  expect(checkChanges({ items, containerId: 'basket' }).failures).toMatchObject([{ id: 'weight' }]);
});

it('explains only the folds that are out of order', () => {
  const [failure] = checkChanges({ foldOrder: ['far', 'left', 'right', 'near'] }).failures;
  expect(failure?.details).toEqual([
    expect.stringContaining('near corner goes first'),
    expect.stringContaining('far corner goes last'),
  ]);
});

it('reports count sheet differences as advice', () => {
  const { failures, advice } = checkChanges({ templateId: 'lacerat' });
  expect(failures).toEqual([]);
  expect(advice[0]?.details).toEqual(
    expect.arrayContaining(['Iris scissors: 1 missing', 'Kelly forceps: 2 extra']),
  );
});

it('reports poor indicator positions as advice', () => {
  const { failures, advice } = checkChanges({
    internalPosition: 'handle',
    externalPosition: 'edge',
  });
  expect(failures).toEqual([]);
  expect(advice.map(({ id }) => id)).toEqual(['internal', 'external']);
});

it('ignores the count sheet of a removed template', () => {
  expect(checkChanges({ templateId: 'removed' }).advice).toEqual([]);
});
