import { INSTRUMENTS } from '@/content/instruments';
import type { TrayItem } from '@/content/trays';
import type { MyTray, TrayDraft } from '@/features/trays/types';
import { createMyTray } from '@/features/trays/utils/trayDraft';

/** A draft that passes the check with no advice. */
export const CORRECT_DRAFT: TrayDraft = {
  items: [
    { instrumentId: 'kelly', qty: 2 },
    { instrumentId: 'crile', qty: 4 },
    { instrumentId: 'allis', qty: 1 },
  ],
  containerId: 'none',
  wrapMethod: 'envelope',
  foldOrder: ['near', 'left', 'right', 'far'],
  internalPosition: 'center',
  externalPosition: 'closure',
};

export function createTestTray(changes: Partial<TrayDraft> = {}, id = 'tray1'): MyTray {
  return createMyTray({ ...CORRECT_DRAFT, ...changes }, { id, name: 'Clinic set', updatedAt: 0 });
}

export function createItems(itemCount: number, qty = 1): TrayItem[] {
  return INSTRUMENTS.slice(0, itemCount).map(({ id }) => ({ instrumentId: id, qty }));
}

/** Returns items that weigh exactly `totalGrams`, heaviest first, by dynamic programming. */
export function createItemsWeighing(totalGrams: number): TrayItem[] {
  const instruments = [...INSTRUMENTS].sort((left, right) => right.weightGrams - left.weightGrams);
  const idsByGrams: (string[] | undefined)[] = [[]];
  for (let grams = 1; grams <= totalGrams; grams += 1) {
    const heaviest = instruments.find(({ weightGrams }) => idsByGrams[grams - weightGrams]);
    idsByGrams[grams] = heaviest && [
      heaviest.id,
      ...(idsByGrams[grams - heaviest.weightGrams] ?? []),
    ];
  }
  const ids = idsByGrams[totalGrams];
  if (!ids) throw new RangeError(`No set of instruments has totalGrams ${totalGrams}`);
  return [...new Set(ids)].map((instrumentId) => ({
    instrumentId,
    qty: ids.filter((id) => id === instrumentId).length,
  }));
}
