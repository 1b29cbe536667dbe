import { INSTRUMENTS } from '@/content';
import { isWithinSizeLimit, serializeValue } from '@/shared/services/storage/envelope';
import { MAX_NAME_LENGTH, MAX_SAVED_ITEM_COUNT } from '@/shared/utils/savedItems';
import { CORRECT_DRAFT, createItems, createTestTray } from '@/tests/support/trays';

import { myTraySchema } from '../types';
import { createMyTray, getQuantity, reduceDraft, restoreDraft } from './trayDraft';
import { getTotalGrams } from './trayWeight';

it('appends a new instrument with a quantity of 1', () => {
  const { items } = reduceDraft(CORRECT_DRAFT, { type: 'addInstrument', instrumentId: 'metz' });
  expect(items).toEqual([...CORRECT_DRAFT.items, { instrumentId: 'metz', qty: 1 }]);
});

it('raises the quantity of an instrument that is added again', () => {
  const { items } = reduceDraft(CORRECT_DRAFT, { type: 'addInstrument', instrumentId: 'kelly' });
  expect(items.map(({ qty }) => qty)).toEqual([3, 4, 1]);
});

it.each([
  [0, 1],
  [100, 99],
])('clamps a quantity of %i to %i', (qty, expectedQuantity) => {
  const { items } = reduceDraft(CORRECT_DRAFT, { type: 'setQuantity', instrumentId: 'kelly', qty });
  expect(getQuantity(items, 'kelly')).toBe(expectedQuantity);
});

it('stores totalGrams without the container', () => {
  expect(createTestTray({ containerId: 'basket', externalPosition: null })).toMatchObject({
    totalGrams: getTotalGrams(CORRECT_DRAFT.items),
    containerGrams: 900,
    indicatorsPlaced: { internal: true, external: false },
  });
});

it('restores a stored tray without its removed instruments', () => {
  const tray = createTestTray({
    items: [{ instrumentId: 'removed', qty: 2 }, ...CORRECT_DRAFT.items],
  });
  expect(restoreDraft(myTraySchema.parse(tray))).toEqual(CORRECT_DRAFT);
});

it('rejects a stored tray that repeats a fold', () => {
  const tray = createTestTray({ foldOrder: ['near', 'near', 'left', 'far'] });
  expect(myTraySchema.safeParse(tray).success).toBe(false);
});

it('fits the largest possible list of trays in one storage value', () => {
  const largestTray = createMyTray(
    {
      ...CORRECT_DRAFT,
      templateId: 'laparosc',
      containerId: 'perforated',
      items: createItems(INSTRUMENTS.length, 99),
    },
    // JSON escapes a control character to 6 bytes, the most for any character.
    { id: '12345678', name: '\u0001'.repeat(MAX_NAME_LENGTH), updatedAt: Date.UTC(2100, 0) },
  );
  const trays = Array(MAX_SAVED_ITEM_COUNT).fill(largestTray);
  expect(isWithinSizeLimit(serializeValue(trays))).toBe(true);
});
