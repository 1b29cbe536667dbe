import { router } from 'expo-router';

import { useSetting } from '@/features/preferences';
import {
  activeSessionCollection,
  countResponses,
  finishSessionEarly,
  openSession,
} from '@/features/sessions';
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
    const session = activeSessionCollection.getValue();
    if (session?.kind === 'plan') {
      const isCurrent =
        countResponses(session).unansweredCount === plan.targetCount - plan.doneCount;
      if (isCurrent) return router.push('/session');
      // The plan is from another day or daily maximum. Finishing it keeps its answers.
      finishSessionEarly();
    }
    openSession(({ random }) => createPlanRequest(plan, priorityInput, random));
  }

  return { plan, openPlan };
}
