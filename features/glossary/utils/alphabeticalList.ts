import type { Term } from '@/content/types';
import { groupBy } from '@/shared/utils/groupBy';
import { normalizeSearchText } from '@/shared/utils/searchText';

const NON_LETTER_HEADING = '#';

/** A row without a `term` is the heading of its letter. */
export interface GlossaryRow {
  letter: string;
  term?: Term;
}

interface AlphabeticalList {
  rows: GlossaryRow[];
  letters: string[];
  /** The index in `rows` of each letter's heading, in the order of `letters`. */
  headingIndices: number[];
}

function compareCodeUnits(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Ignores case, accents and a leading hyphen, so "-ectomy" sorts under E. */
export function sortTerms(terms: readonly Term[]): Term[] {
  return terms
    .map((term) => ({ term, sortKey: normalizeSearchText(term.term) }))
    .sort((left, right) => compareCodeUnits(left.sortKey, right.sortKey))
    .map(({ term }) => term);
}

function getInitialLetter({ term }: Term): string {
  return /^[a-z]/.exec(normalizeSearchText(term))?.[0].toUpperCase() ?? NON_LETTER_HEADING;
}

export function createAlphabeticalList(sortedTerms: readonly Term[]): AlphabeticalList {
  const termsByLetter = groupBy(sortedTerms, getInitialLetter);
  const rows = [...termsByLetter].flatMap(([letter, terms]): GlossaryRow[] => [
    { letter },
    ...terms.map((term) => ({ letter, term })),
  ]);
  return {
    rows,
    letters: [...termsByLetter.keys()],
    headingIndices: rows.flatMap(({ term }, index) => (term ? [] : [index])),
  };
}
