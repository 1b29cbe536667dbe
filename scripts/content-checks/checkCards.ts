import type { Content } from './loadContent';
import { containsPhrase } from './text';
import { checkReferences, checkUniqueValues } from './validators';

/** Each parameter is also a flashcard, with `title` and `label` as prompt and `value` as answer. */
export function checkCards({ cards, sources }: Content): string[] {
  return cards.flatMap(({ id, title, parameters, sourceId }) => [
    ...checkReferences(`card ${id} sourceId`, [sourceId], sources),
    ...checkUniqueValues(
      `card ${id} parameter labels`,
      parameters.map(({ label }) => label.toLowerCase()),
    ),
    ...parameters
      .filter(({ label, value }) => containsPhrase(label, value) || containsPhrase(title, value))
      .map(({ label }) => `card ${id} parameter "${label}": title or label contains the value`),
  ]);
}
