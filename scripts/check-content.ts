import { formatSummary } from './content-checks/formatSummary';
import { loadContent } from './content-checks/loadContent';
import { runContentChecks } from './content-checks/runContentChecks';

const { content, loadFailures } = loadContent(process.cwd());
const failures = [...loadFailures, ...runContentChecks(content)];

console.log(formatSummary(content));

if (failures.length > 0) {
  console.error(`\nContent check failures: ${failures.length}`);
  console.error(failures.map((failure) => `- ${failure}`).join('\n'));
  process.exitCode = 1;
} else {
  console.log('\nAll content checks passed.');
}
