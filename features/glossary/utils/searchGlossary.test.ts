import fc from 'fast-check';

import { TERMS } from '@/content/reference';
import type { Term } from '@/content/types';

import { searchGlossary } from './searchGlossary';

const PROPERTY_OPTIONS = { seed: 28, numRuns: 200 };
const termArbitrary = fc.constantFrom(...TERMS);

function searchIds(query: string): string[] {
  return searchGlossary(TERMS, query).map(({ id }) => id);
}

it.each(['hld', 'High-level disinfection', 'highlevel disinfection', 'high level disinfectant'])(
  'ranks HLD first for %j',
  (query) => {
    expect(searchIds(query)[0]).toBe('hld');
  },
);

it('ranks every term first for its own name', () => {
  expect(TERMS.filter(({ id, term }) => searchIds(term)[0] !== id)).toEqual([]);
});

it('finds every term by its expansion and by each alias', () => {
  const unmatchedNames = TERMS.flatMap(({ id, expansion, aliases }) =>
    [expansion, ...aliases].filter((name) => !searchIds(name).includes(id)),
  );
  expect(unmatchedNames).toEqual([]);
});

it('accepts a term without aliases', () => {
  const term = {
    id: 'a',
    term: 'Lumen',
    expansion: '',
    definition: 'A channel.',
    examContext: '',
  } as Term;
  expect(searchGlossary([term], 'channel')).toEqual([term]);
});

it('returns no term for a query that occurs nowhere', () => {
  expect(searchIds('zzz')).toEqual([]);
});

it('finds a term by any substring of its definition', () => {
  const property = fc.property(termArbitrary, fc.nat(), fc.nat(30), (term, offset, length) => {
    const start = offset % term.definition.length;
    expect(searchIds(term.definition.slice(start, start + length))).toContain(term.id);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('ignores case, accents and surrounding spaces', () => {
  const property = fc.property(termArbitrary, ({ term }) => {
    expect(searchIds(`  ${term.replace(/e/g, 'é').toUpperCase()}\t`)).toEqual(searchIds(term));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('ranks a term first wherever a hyphen is inserted in its name', () => {
  const property = fc.property(termArbitrary, fc.nat(), ({ id, term }, offset) => {
    const index = offset % term.length;
    expect(searchIds(`${term.slice(0, index)}-${term.slice(index)}`)[0]).toBe(id);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('returns each term at most once for any query', () => {
  const queryArbitrary = fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' }));
  const property = fc.property(queryArbitrary, (query) => {
    const ids = searchIds(query);
    expect(new Set(ids).size).toBe(ids.length);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ['lumens', 'Lumen'],
  ['peel pouches', 'Peel pouch'],
  ['Autoclaves', 'Steam sterilizer'],
])('finds the bundled term for the plural "%s"', (query, expectedTerm) => {
  expect(searchGlossary(TERMS, query)[0]?.term).toBe(expectedTerm);
});
