import type { Term } from '@/content/types';
import { createSearch } from '@/shared/utils/searchText';

const searchTerms = createSearch<Term>(({ term, expansion, aliases = [], definition }) => ({
  names: [term, expansion, ...aliases],
  description: definition,
}));

/** Ranks an exact term or acronym first, then matches in other names, then in definitions. */
export function searchGlossary(terms: readonly Term[], query: string): Term[] {
  return searchTerms(terms, query);
}
