import { createLookup } from './createLookup';
import trayTemplates from './trayTemplates.json';
import wrapSteps from './wrapSteps.json';

export const WRAP_METHODS = ['envelope', 'square'] as const;
export type WrapMethod = (typeof WRAP_METHODS)[number];

/** The sides of the wrap, relative to the person who folds it. */
export const FOLD_SIDES = ['near', 'left', 'right', 'far'] as const;
export type FoldSide = (typeof FOLD_SIDES)[number];

export interface TrayItem {
  instrumentId: string;
  qty: number;
}

export interface TrayTemplate {
  id: string;
  name: string;
  /** The item whose thumbnail represents the template. */
  coverInstrumentId: string;
  items: TrayItem[];
  wrapMethod: WrapMethod;
}

export interface FoldStep {
  side: FoldSide;
  title: string;
  instruction: string;
  /** The indexes that this step may have in a correct sequence. */
  validIndexes: number[];
  /** Shown when the step is at any other index. */
  reason: string;
}

export interface WrapTechnique {
  name: string;
  use: string;
  setup: string;
  /** In a correct order. */
  steps: FoldStep[];
}

export const TRAY_TEMPLATES = trayTemplates as TrayTemplate[];
export const findTrayTemplate = createLookup(TRAY_TEMPLATES);

export const WRAP_TECHNIQUES = wrapSteps as Record<WrapMethod, WrapTechnique>;
