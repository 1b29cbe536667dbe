import fc from 'fast-check';

import { createSearch, normalizeSearchText, type SearchFields } from './searchText';

const search = createSearch<SearchFields>((fields) => fields);

function searchNames(names: string[], query: string): (string | undefined)[] {
  const items = names.map((name) => ({ names: [name] }));
  return search(items, query).map((item) => item.names[0]);
}

describe('normalizeSearchText', () => {
  it.each([
    ['  High-Level\tDisinfection ', 'high level disinfection'],
    ['Péan', 'pean'],
    ['Bowie\u2013Dick', 'bowie dick'],
    ['surgeon’s “card”', 'surgeon\'s "card"'],
    ['C. difficile (spore)', 'c. difficile (spore)'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it('is idempotent', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const normalizedText = normalizeSearchText(text);
      expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
    });
    fc.assert(property, { seed: 28, numRuns: 500 });
  });
});

describe('createSearch', () => {
  it.each(['', '   ', '-'])('returns every item for the blank query %j', (query) => {
    expect(searchNames(['Spore', 'Lumen'], query)).toEqual(['Spore', 'Lumen']);
  });

  it.each(['prevac', 'pre-vac', 'pre vac'])('matches every hyphenation of %j', (query) => {
    const names = ['Prevacuum', 'Pre-vacuum', 'Cycle (pre-vacuum)', 'Gravity/prevacuum'];
    expect(searchNames(names, query)).toEqual(names);
  });

  it('matches the words of a name in any order', () => {
    expect(searchNames(['Kelly forceps', 'Mayo scissors'], 'forc kel')).toEqual(['Kelly forceps']);
  });

  it('does not join the end of one word to the start of the next', () => {
    expect(searchNames(['Wash load'], 'hl')).toEqual([]);
  });

  it.each(['.*', '[', '\\', '(?', 's+'])('treats %j as text', (query) => {
    expect(searchNames(['Spore', `Spore ${query}`], query)).toEqual([`Spore ${query}`]);
  });

  it('ranks exact names, prefixes, words, substrings and then descriptions', () => {
    const expected = [
      { names: ['Pack'] },
      { names: ['Bundle', 'pack'] },
      { names: ['Packing slip'] },
      { names: ['Wrapper', 'packaging'] },
      { names: ['Wet pack'] },
      { names: ['Backpack'] },
      { names: ['Cart'], description: 'Holds packs.' },
      { names: ['Breakout area'], description: 'For unpacking.' },
    ];
    expect(search([...expected].reverse(), 'pack')).toEqual(expected);
  });
});
