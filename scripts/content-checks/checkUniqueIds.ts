import type { Content } from './loadContent';
import { checkUniqueValues } from './validators';

export function checkUniqueIds(content: Content): string[] {
  const { subtopics, domains, outlines, sources, cards, terms, questions, instruments } = content;
  const recordsByNamespace: Record<string, { id: string }[]> = {
    subtopic: subtopics,
    domain: domains,
    outline: outlines,
    source: sources,
    card: cards,
    term: terms,
    'question and instrument': [...questions, ...instruments],
  };
  return Object.entries(recordsByNamespace).flatMap(([namespace, records]) =>
    checkUniqueValues(
      `${namespace} ids`,
      records.map((record) => record.id),
    ),
  );
}
