/** Prints the results of the readiness and plan simulations. An optional argument sets the seed. */
import { simulatePlan } from './simulation/simulatePlan';
import { simulateReadiness } from './simulation/simulateReadiness';

const seed = process.argv[2] ?? 'traywise';

console.table([simulateReadiness(seed, 1000)]);
console.table(
  [10, 40, 80, 150].map((dailyQuestionLimit) => ({
    dailyQuestionLimit,
    ...simulatePlan({ seed, dailyQuestionLimit }),
  })),
);
