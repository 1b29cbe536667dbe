import type { Content } from './loadContent';
import { containsPhrase } from './text';
import { checkUniqueValues } from './validators';

/** Each term is also a flashcard, so its name must be unique and absent from its definition. */
export function checkTerms({ terms }: Content): string[] {
  return [
    ...checkUniqueValues(
      'term names',
      terms.map(({ term }) => term.toLowerCase()),
    ),
    ...terms
      .filter(({ term, definition }) => containsPhrase(definition, term))
      .map(({ id, term }) => `term ${id} definition: contains the term "${term}"`),
  ];
}
