import { clamp } from '@/shared/utils/clamp';

const MIN_LABEL_HEIGHT = 13;

interface LetterIndexLayout {
  height: number;
  letterCount: number;
}

/** Letters divide `height` equally. An `offsetY` outside the control gives the nearest letter. */
export function getLetterIndexAt(
  offsetY: number,
  { height, letterCount }: LetterIndexLayout,
): number {
  if (height <= 0) return 0;
  return clamp(Math.floor((offsetY / height) * letterCount), 0, letterCount - 1);
}

/** Returns n such that labeling every nth letter keeps the labels from overlapping. */
export function getLabelInterval({ height, letterCount }: LetterIndexLayout): number {
  return height > 0 ? Math.ceil((letterCount * MIN_LABEL_HEIGHT) / height) : 1;
}
