import type { Content, Question } from './loadContent';
import { checkReferences, checkUniqueValues } from './validators';

const BANNED_OPTION_PATTERNS = [
  /\b(all|none|both|neither|any) of (the )?(above|below)\b/i,
  /^(all|none|both|neither) of these\b/i,
  /^(true|false)\.?$/i,
  /\b([Oo]ption|[Aa]nswer|[Cc]hoice)s? [A-D]\b/,
  /^((Both|Either|Neither|Only) )?[A-D](, [A-D])*,? (and|or|nor) [A-D]\b/,
];

export function checkQuestions(content: Content): string[] {
  return content.questions.flatMap((question) =>
    [
      ...checkLocation(question, content),
      ...checkLinks(question, content),
      ...checkOptions(question),
    ].map((failure) => `question ${question.id} ${failure}`),
  );
}

function checkLocation({ domainId, subtopic, filePath }: Question, { domains }: Content): string[] {
  const failures = checkReferences('domainId', [domainId], domains);
  const domain = domains.find(({ id }) => id === domainId);
  if (domain && !domain.subtopics.includes(subtopic)) {
    failures.push(`subtopic: "${subtopic}" is not in domain ${domainId}`);
  }
  const expectedPath = `content/questions/${domainId}/${subtopic}.json`;
  if (filePath !== expectedPath) {
    failures.push(`file: found in ${filePath}, expected ${expectedPath}`);
  }
  return failures;
}

function checkLinks(
  { cardId, termIds, sourceId, free }: Question,
  { cards, terms, sources }: Content,
): string[] {
  const failures = [
    ...checkReferences('cardId', cardId ? [cardId] : [], cards),
    ...checkReferences('termIds', termIds, terms),
    ...checkUniqueValues('termIds', termIds),
    ...checkReferences('sourceId', [sourceId], sources),
  ];
  if (!cardId && termIds.length === 0) {
    failures.push('links: expected a cardId or at least one of termIds');
  }
  if (free && cards.some((card) => card.id === cardId && !card.free)) {
    failures.push(`cardId: a free question links to locked card "${cardId}"`);
  }
  return failures;
}

function checkOptions({ options }: Question): string[] {
  const trimmedOptions = options.map((option) => option.trim());
  return [
    ...checkUniqueValues(
      'options',
      trimmedOptions.map((option) => option.toLowerCase()),
    ),
    ...trimmedOptions
      .filter((option) => BANNED_OPTION_PATTERNS.some((pattern) => pattern.test(option)))
      .map((option) => `options: banned option "${option}"`),
  ];
}
