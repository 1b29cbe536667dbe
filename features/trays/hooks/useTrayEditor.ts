import { useReducer, useState } from 'react';

import type { TrayTemplate } from '@/content/trays';
import { useUnsavedChangesPrompt } from '@/shared/hooks/useUnsavedChangesPrompt';
import { createId } from '@/shared/utils/random';

import { trayStore } from '../stores/trayStore';
import type { MyTray } from '../types';
import { createDraft, createMyTray, reduceDraft, restoreDraft } from '../utils/trayDraft';

/** With neither property, the tray starts blank. */
export interface TraySource {
  savedTray?: MyTray;
  template?: TrayTemplate;
}

/** Holds the draft, saves it, and guards the screen while it differs from the saved state. */
export function useTrayEditor({ savedTray, template }: TraySource) {
  const [baseline, setBaseline] = useState(() => ({
    id: savedTray?.id ?? createId(Math.random),
    name: savedTray?.name ?? template?.name ?? 'New tray',
    draft: savedTray ? restoreDraft(savedTray) : createDraft(template, Math.random),
  }));
  const [draft, dispatch] = useReducer(reduceDraft, baseline.draft);
  useUnsavedChangesPrompt(JSON.stringify(draft) !== JSON.stringify(baseline.draft));

  function saveTray(name: string) {
    const { id } = baseline;
    const isSaved = trayStore.saveItem(createMyTray(draft, { id, name, updatedAt: Date.now() }));
    if (isSaved) setBaseline({ id, name, draft });
  }

  const removedInstrumentCount = savedTray
    ? savedTray.items.length - restoreDraft(savedTray).items.length
    : 0;
  const isStored = trayStore.collection.useSelector((trays) =>
    trays.some(({ id }) => id === baseline.id),
  );
  return { name: baseline.name, isStored, draft, dispatch, saveTray, removedInstrumentCount };
}
