import cards from './cards.json';
import { createLookup } from './createLookup';
import sources from './sources.json';
import terms from './terms.json';
import type { RegulationCard, Source, Term } from './types';

export const CARDS = cards as readonly RegulationCard[];
export const TERMS: readonly Term[] = terms;

export const findCard = createLookup(CARDS);
export const findTerm = createLookup(TERMS);

const findSource = createLookup<Source>(sources);

/** Returns "Publisher, Title". */
export function getSourceCitation(sourceId: string | undefined): string | undefined {
  const source = findSource(sourceId);
  return source && `${source.publisher}, ${source.title}`;
}
