import { DOMAINS, findBankQuestion } from '@/content';
import type { Answer } from '@/features/history/types';
import { createSeededRandom, type RandomSource } from '@/shared/utils/random';

/** Parameters of a logistic (Rasch) model, in log-odds. */
const MEAN_ABILITY = 1;
const ABILITY_DEVIATION = 0.7;
const DOMAIN_DEVIATION = 0.4;
const SUBTOPIC_DEVIATION = 0.3;
const QUESTION_DEVIATION = 0.8;

interface SimulatedLearner {
  random: RandomSource;
  answerQuestions(questionIds: readonly string[], answeredAt: number): Answer[];
}

/** The Box-Muller transform. */
function drawNormal(random: RandomSource, deviation: number): number {
  return deviation * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

/** Ability varies by learner, domain and subtopic. A question's difficulty is the same for all. */
export function createSimulatedLearner(seed: string): SimulatedLearner {
  const random = createSeededRandom(seed);
  const ability = MEAN_ABILITY + drawNormal(random, ABILITY_DEVIATION);
  const abilitiesBySubtopic = new Map(
    DOMAINS.flatMap(({ subtopics }) => {
      const domainAbility = ability + drawNormal(random, DOMAIN_DEVIATION);
      return subtopics.map((id) => [id, domainAbility + drawNormal(random, SUBTOPIC_DEVIATION)]);
    }),
  );

  function answerQuestion(questionId: string, answeredAt: number): Answer {
    const subtopicAbility = abilitiesBySubtopic.get(findBankQuestion(questionId)?.subtopic ?? '');
    if (subtopicAbility === undefined) throw new Error(`Unknown questionId ${questionId}`);
    const difficulty = drawNormal(createSeededRandom(questionId), QUESTION_DEVIATION);
    const correct = random() < 1 / (1 + Math.exp(difficulty - subtopicAbility));
    return { questionId, chosenIndex: 0, correct, flagged: false, answeredAt };
  }

  return {
    random,
    answerQuestions: (questionIds, answeredAt) =>
      questionIds.map((questionId) => answerQuestion(questionId, answeredAt)),
  };
}
