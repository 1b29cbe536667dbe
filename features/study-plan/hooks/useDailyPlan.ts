import { router } from 'expo-router';

import { useSetting } from '@/features/preferences';
import { activeSessionCollection, openSession } from '@/features/sessions';
import { useValueWhileFocused } from '@/shared/hooks/useValueWhileFocused';

import { questionScheduleCollection } from '../stores/scheduleStore';
import { getDailyPlan, type DailyPlan } from '../utils/dailyPlan';
import { createPlanRequest } from '../utils/planRequest';
import { usePlanDays, usePriorityInput } from './usePlanInputs';

export function useDailyPlan(): { plan: DailyPlan; openPlan: () => void } {
  const priorityInput = usePriorityInput();
  const plan = getDailyPlan({
    ...usePlanDays(),
    records: priorityInput.records,
    cards: useValueWhileFocused(questionScheduleCollection).cards,
    dayStartHour: useSetting('dayStartHour'),
    dailyQuestionLimit: useSetting('dailyQuestionLimit'),
  });

  function openPlan() {
    if (activeSessionCollection.getValue()?.kind === 'plan') router.push('/session');
    else openSession(({ random }) => createPlanRequest(plan, priorityInput, random));
  }

  return { plan, openPlan };
}
