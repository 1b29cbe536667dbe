import {
  FOLD_SIDES,
  WRAP_TECHNIQUES,
  type FoldSide,
  type WrapMethod,
  type FoldStep,
} from '@/content/trays';
import { shuffle, type RandomSource } from '@/shared/utils/random';

export function getCorrectFoldOrder(method: WrapMethod): FoldSide[] {
  return WRAP_TECHNIQUES[method].steps.map(({ side }) => side);
}

export function getOrderedSteps(method: WrapMethod, foldOrder: readonly FoldSide[]): FoldStep[] {
  const { steps } = WRAP_TECHNIQUES[method];
  return foldOrder.flatMap((side) => steps.filter((step) => step.side === side));
}

export function findMisorderedSteps(
  method: WrapMethod,
  foldOrder: readonly FoldSide[],
): FoldStep[] {
  return WRAP_TECHNIQUES[method].steps.filter(
    ({ side, validIndexes }) => !validIndexes.includes(foldOrder.indexOf(side)),
  );
}

/** Never returns a correct order: the reverse of a correct order is incorrect in both methods. */
export function shuffleFolds(method: WrapMethod, random: RandomSource): FoldSide[] {
  const foldOrder = shuffle(FOLD_SIDES, random);
  return findMisorderedSteps(method, foldOrder).length > 0 ? foldOrder : foldOrder.reverse();
}
