import type { Content } from './loadContent';
import { countQuestions, listOutlines } from './outlines';

/** Formats the record totals and the question count of each domain and outline section. */
export function formatSummary(content: Content): string {
  const { questions, cards, terms, instruments } = content;
  const totalRows = [
    formatRow(questions.length, 'questions'),
    formatRow(questions.filter((question) => question.isScenario).length, 'scenario questions'),
    formatRow(questions.filter((question) => question.imageRef).length, 'image questions'),
    formatRow(cards.length, 'cards'),
    formatRow(terms.length, 'terms'),
    formatRow(instruments.length, 'instruments'),
  ];
  const outlineRows = listOutlines(content).flatMap(({ name, sections }) => [
    '',
    name,
    ...sections.map((section) =>
      formatRow(
        countQuestions(questions, section.subtopics),
        `${section.name} (${section.weightPct}%)`,
      ),
    ),
  ]);
  return ['Totals', ...totalRows, ...outlineRows].join('\n');
}

function formatRow(count: number, label: string): string {
  return `${String(count).padStart(6)}  ${label}`;
}
