import { findInstrument } from '@/content';
import { findTrayTemplate } from '@/content/trays';
import type { Units } from '@/features/preferences/types';

import type { BuilderStep, ExternalPosition, InternalPosition, TrayDraft } from '../types';
import { findMisorderedSteps } from './foldOrder';
import { getQuantity } from './trayDraft';
import { formatWeight, getExcessGrams, getGrossGrams, WEIGHT_LIMIT_GRAMS } from './trayWeight';

export interface Finding {
  id: 'count' | 'weight' | 'folds' | 'internal' | 'external' | 'countSheet';
  title: string;
  reason: string;
  details?: string[];
  /** The step in which the learner can correct it. */
  step: BuilderStep;
}

interface TrayCheck {
  /** The tray passes when this is empty, whatever `advice` holds. */
  failures: Finding[];
  advice: Finding[];
}

const INTERNAL_POSITION_ADVICE: Record<InternalPosition, string | null> = {
  center: null,
  corner:
    'Opposite corners are usual in a rigid container. In a wrapped set, steam usually reaches the center last.',
  handle:
    'Steam reaches the handle early, so an indicator there says little about the instruments. Use the center.',
};

const EXTERNAL_POSITION_ADVICE: Record<ExternalPosition, string | null> = {
  closure: null,
  edge: 'Tape along the edge leaves the last fold loose. Run it across the closing fold.',
  corner:
    'Tape on a corner holds nothing shut and is easy to miss. Run it across the closing fold.',
};

function checkCount({ items }: TrayDraft): Finding | null {
  if (items.length > 0) return null;
  const reason = 'The count is 0. Add at least one instrument.';
  return { id: 'count', step: 'assemble', title: 'The tray is empty', reason };
}

function checkWeight(draft: TrayDraft, units: Units): Finding | null {
  const grossGrams = getGrossGrams(draft);
  const excessGrams = getExcessGrams(grossGrams);
  if (excessGrams === 0) return null;
  const excess = formatWeight(excessGrams, units);
  const limit = formatWeight(WEIGHT_LIMIT_GRAMS, units);
  const reason = `It is ${excess} over the ${limit} limit. Heavy sets dry poorly and are unsafe to lift, so split this one in two.`;
  return { id: 'weight', step: 'assemble', title: 'The tray is too heavy', reason };
}

function checkFolds({ wrapMethod, foldOrder }: TrayDraft): Finding | null {
  const misorderedSteps = findMisorderedSteps(wrapMethod, foldOrder);
  if (misorderedSteps.length === 0) return null;
  return {
    id: 'folds',
    step: 'wrap',
    title: 'The folds are out of order',
    reason: 'A pack opens in the reverse of its folds, so the order keeps the contents sterile.',
    details: [...new Set(misorderedSteps.map(({ reason }) => reason))],
  };
}

function checkInternalPresence({ internalPosition }: TrayDraft): Finding | null {
  if (internalPosition) return null;
  const reason = 'Every package needs one inside, to show that the sterilant reached the contents.';
  return { id: 'internal', step: 'indicators', title: 'No internal indicator', reason };
}

function checkExternalPresence({ externalPosition }: TrayDraft): Finding | null {
  if (externalPosition) return null;
  const reason =
    'Without indicator tape, nobody can tell a processed pack from an unprocessed one.';
  return { id: 'external', step: 'indicators', title: 'No external indicator', reason };
}

function checkCountSheet({ items, templateId }: TrayDraft): Finding | null {
  const template = findTrayTemplate(templateId);
  if (!template) return null;
  const instrumentIds = new Set([...template.items, ...items].map((item) => item.instrumentId));
  const details = [...instrumentIds].flatMap((instrumentId) => {
    const difference = getQuantity(items, instrumentId) - getQuantity(template.items, instrumentId);
    if (difference === 0) return [];
    const name = findInstrument(instrumentId)?.name;
    return `${name}: ${Math.abs(difference)} ${difference < 0 ? 'missing' : 'extra'}`;
  });
  if (details.length === 0) return null;
  const reason = `This differs from the ${template.name} template. At work, match the count sheet and record any shortage.`;
  return { id: 'countSheet', step: 'assemble', title: 'Count sheet differences', reason, details };
}

function checkInternalPosition({ internalPosition }: TrayDraft): Finding | null {
  const reason = internalPosition && INTERNAL_POSITION_ADVICE[internalPosition];
  if (!reason) return null;
  return { id: 'internal', step: 'indicators', title: 'Move the internal indicator', reason };
}

function checkExternalPosition({ externalPosition }: TrayDraft): Finding | null {
  const reason = externalPosition && EXTERNAL_POSITION_ADVICE[externalPosition];
  if (!reason) return null;
  return { id: 'external', step: 'indicators', title: 'Move the indicator tape', reason };
}

export function checkTray(draft: TrayDraft, units: Units): TrayCheck {
  const failures = [
    checkCount(draft),
    checkWeight(draft, units),
    checkFolds(draft),
    checkInternalPresence(draft),
    checkExternalPresence(draft),
  ];
  const advice = [
    checkCountSheet(draft),
    checkInternalPosition(draft),
    checkExternalPosition(draft),
  ];
  return {
    failures: failures.filter((finding) => finding !== null),
    advice: advice.filter((finding) => finding !== null),
  };
}
