import type { Content } from './loadContent';
import { tokenizeText } from './text';

/** Stems whose token sets reach this Jaccard similarity are near-duplicates. */
const SIMILARITY_THRESHOLD = 0.8;

/** Compares every pair of stems. An image is part of its stem, so different images never match. */
export function checkDuplicateStems({ questions }: Content): string[] {
  const stems = questions.map(({ id, stem, imageRef }) => ({
    id,
    imageRef,
    tokens: new Set(tokenizeText(stem)),
  }));
  const failures: string[] = [];
  for (const [index, first] of stems.entries()) {
    for (const second of stems.slice(index + 1)) {
      if (first.imageRef !== second.imageRef) continue;
      const similarity = computeJaccardSimilarity(first.tokens, second.tokens);
      if (similarity >= SIMILARITY_THRESHOLD) {
        failures.push(
          `questions ${first.id} and ${second.id}: near-duplicate stems, similarity ${similarity.toFixed(2)}`,
        );
      }
    }
  }
  return failures;
}

function computeJaccardSimilarity(first: Set<string>, second: Set<string>): number {
  let sharedCount = 0;
  for (const token of first) {
    if (second.has(token)) sharedCount += 1;
  }
  return sharedCount / (first.size + second.size - sharedCount);
}
