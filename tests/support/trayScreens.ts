import type { TrayDraft } from '@/features/trays/types';

import { launchOnboardedApp, screen } from './app';
import { createTestTray } from './trays';

export function launchWithTrays(url: string, myTrays: unknown[] = []) {
  return launchOnboardedApp({ url, scenario: 'subscribed', collections: { myTrays } });
}

export function launchWithOpenTray(changes: Partial<TrayDraft> = {}) {
  return launchWithTrays('/trays/tray1', [createTestTray(changes)]);
}

export const getDragHandles = () =>
  screen.getAllByRole('button', { name: /^Reorder .*, position/ });

/** The first word of each row's label, from top to bottom. */
export const getRowOrder = () =>
  getDragHandles().map((handle) => handle.props['aria-label'].split(' ')[1]);
