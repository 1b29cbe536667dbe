import { getSubtopicQuestions } from '@/content';
import type { SessionRequest } from '@/features/sessions/types';
import { shuffle, type RandomSource } from '@/shared/utils/random';

import type { DailyPlan } from './dailyPlan';
import { getSectionPriority, type PriorityInput } from './sectionPriority';

interface SubtopicQueue {
  weight: number;
  unseenIds: string[];
  isCovered: boolean;
}

function createQueues(input: PriorityInput, random: RandomSource): SubtopicQueue[] {
  return input.outline.sections.flatMap((section) => {
    const weight = getSectionPriority(section, input) / section.subtopics.length;
    return section.subtopics.map((subtopicId) => {
      const ids = getSubtopicQuestions([subtopicId]).map(({ id }) => id);
      const unseenIds = ids.filter((id) => !input.records.has(id));
      return {
        weight,
        unseenIds: shuffle(unseenIds, random),
        isCovered: unseenIds.length < ids.length,
      };
    });
  });
}

function drawByWeight(queues: SubtopicQueue[], random: RandomSource): SubtopicQueue | undefined {
  let remainingWeight = random() * queues.reduce((sum, { weight }) => sum + weight, 0);
  for (const queue of queues) {
    remainingWeight -= queue.weight;
    if (remainingWeight < 0) return queue;
  }
  return queues[queues.length - 1];
}

/** Draws by section priority. Every other draw opens a new subtopic while any is left. */
export function selectUnseenQuestions(
  count: number,
  input: PriorityInput,
  random: RandomSource,
): string[] {
  const queues = createQueues(input, random);
  const ids: string[] = [];
  while (ids.length < count) {
    const openQueues = queues.filter(({ unseenIds }) => unseenIds.length > 0);
    const uncoveredQueues = openQueues.filter(({ isCovered }) => !isCovered);
    const isCoverageDraw = ids.length % 2 === 0 && uncoveredQueues.length > 0;
    const queue = drawByWeight(isCoverageDraw ? uncoveredQueues : openQueues, random);
    const id = queue?.unseenIds.pop();
    if (!queue || !id) break;
    queue.isCovered = true;
    ids.push(id);
  }
  return ids;
}

export function createPlanRequest(
  plan: DailyPlan,
  input: PriorityInput,
  random: RandomSource,
): SessionRequest {
  const questionIds = [
    ...plan.reviewIds,
    ...selectUnseenQuestions(plan.unseenCount, input, random),
  ];
  return { kind: 'plan', mode: 'study', title: 'Daily plan', questionIds };
}
