import { findInstrument } from '@/content';
import type { TrayItem, TrayTemplate } from '@/content/trays';
import { clamp } from '@/shared/utils/clamp';
import type { RandomSource } from '@/shared/utils/random';

import { QUANTITY_RANGE, type MyTray, type TrayDraft } from '../types';
import { shuffleFolds } from './foldOrder';
import { moveItem } from './sortableLayout';
import { CONTAINERS, getTotalGrams } from './trayWeight';

export type DraftAction =
  | { type: 'addInstrument' | 'removeInstrument'; instrumentId: string }
  | { type: 'setQuantity'; instrumentId: string; qty: number }
  | { type: 'moveInstrument' | 'moveFold'; fromIndex: number; toIndex: number }
  | { type: 'setFields'; fields: Partial<Omit<TrayDraft, 'items'>> };

/** Without `template`, the draft is blank. */
export function createDraft(template: TrayTemplate | undefined, random: RandomSource): TrayDraft {
  const wrapMethod = template?.wrapMethod ?? 'envelope';
  return {
    templateId: template?.id,
    items: template?.items ?? [],
    containerId: 'none',
    wrapMethod,
    foldOrder: shuffleFolds(wrapMethod, random),
    internalPosition: null,
    externalPosition: null,
  };
}

/** Omits the items whose instrument is no longer in the content. */
export function restoreDraft(tray: MyTray): TrayDraft {
  return {
    templateId: tray.templateId,
    items: tray.items.filter(({ instrumentId }) => findInstrument(instrumentId)),
    containerId: tray.containerId,
    wrapMethod: tray.wrapMethod,
    foldOrder: tray.foldOrder,
    internalPosition: tray.internalPosition,
    externalPosition: tray.externalPosition,
  };
}

export function createMyTray(
  draft: TrayDraft,
  metadata: Pick<MyTray, 'id' | 'name' | 'updatedAt'>,
): MyTray {
  return {
    ...draft,
    ...metadata,
    indicatorsPlaced: {
      internal: draft.internalPosition !== null,
      external: draft.externalPosition !== null,
    },
    totalGrams: getTotalGrams(draft.items),
    containerGrams: CONTAINERS[draft.containerId].grams,
  };
}

export function getQuantity(items: readonly TrayItem[], instrumentId: string): number {
  return items.find((item) => item.instrumentId === instrumentId)?.qty ?? 0;
}

/** Other items keep their identity, so that their memoized rows do not render again. */
function setQuantity(draft: TrayDraft, instrumentId: string, qty: number): TrayDraft {
  const newItem = { instrumentId, qty: clamp(qty, QUANTITY_RANGE.min, QUANTITY_RANGE.max) };
  const items =
    getQuantity(draft.items, instrumentId) === 0
      ? [...draft.items, newItem]
      : draft.items.map((item) => (item.instrumentId === instrumentId ? newItem : item));
  return { ...draft, items };
}

export function reduceDraft(draft: TrayDraft, action: DraftAction): TrayDraft {
  switch (action.type) {
    case 'addInstrument': {
      const qty = getQuantity(draft.items, action.instrumentId) + 1;
      return setQuantity(draft, action.instrumentId, qty);
    }
    case 'setQuantity':
      return setQuantity(draft, action.instrumentId, action.qty);
    case 'removeInstrument': {
      const items = draft.items.filter((item) => item.instrumentId !== action.instrumentId);
      return { ...draft, items };
    }
    case 'moveInstrument':
      return { ...draft, items: moveItem(draft.items, action.fromIndex, action.toIndex) };
    case 'moveFold':
      return { ...draft, foldOrder: moveItem(draft.foldOrder, action.fromIndex, action.toIndex) };
    case 'setFields':
      return { ...draft, ...action.fields };
  }
}
