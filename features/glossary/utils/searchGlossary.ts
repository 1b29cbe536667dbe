import type { Term } from '@/content/types';
import { createSearch } from '@/shared/utils/searchText';

/** Ranks an exact term or acronym first, then matches in other names, then in definitions. */
export const searchGlossary = createSearch<Term>(
  ({ term, expansion, aliases = [], definition }) => ({
    names: [term, expansion, ...aliases],
    description: definition,
  }),
);
