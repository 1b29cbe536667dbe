import type { OutlineId } from '@/content';
import { getLocalDayNumber, parseDayNumber, type IsoDate } from '@/shared/utils/calendar';

import type { TargetExam } from '../types';

export const TARGET_EXAMS: Record<TargetExam, { name: string; outlineId: OutlineId }> = {
  association: { name: 'CRCST', outlineId: 'crcst' },
  board: { name: 'CSPDT', outlineId: 'cspdt' },
  undecided: { name: 'Your exam', outlineId: 'domains' },
};

/** Returns 0 on the exam day, and null when there is no date or it has passed. */
export function getDaysUntilExam(examDate: IsoDate | null, nowMs: number): number | null {
  if (examDate === null) return null;
  const dayCount = parseDayNumber(examDate) - getLocalDayNumber(nowMs);
  return dayCount < 0 ? null : dayCount;
}
