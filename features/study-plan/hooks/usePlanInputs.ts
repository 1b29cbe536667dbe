import { getOutline } from '@/content';
import { TARGET_EXAMS, useSetting, useStudyDay } from '@/features/preferences';
import { useStatistics } from '@/features/sessions';
import { parseDayNumber } from '@/shared/utils/calendar';

import { sectionMarksCollection } from '../stores/sectionMarkStore';
import type { PlanDays } from '../utils/scheduler';
import type { PriorityInput } from '../utils/sectionPriority';

export function usePlanDays(): PlanDays {
  const today = useStudyDay();
  const examDate = useSetting('examDate');
  const examDay = examDate === null ? null : parseDayNumber(examDate);
  return { today, examDay: examDay !== null && examDay >= today ? examDay : null };
}

export function usePriorityInput(): PriorityInput {
  return {
    outline: getOutline(TARGET_EXAMS[useSetting('targetExam')].outlineId),
    records: useStatistics().records,
    marks: sectionMarksCollection.useValue(),
  };
}
