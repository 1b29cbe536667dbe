import type { Term } from '@/content/types';

import { createAlphabeticalList, sortTerms } from './alphabeticalList';

function createTerms(names: string[]): Term[] {
  return names.map((term) => ({
    id: term,
    term,
    expansion: '',
    definition: '',
    examContext: '',
    aliases: [],
  }));
}

it('sorts without regard to case, accents or a leading hyphen', () => {
  const terms = sortTerms(createTerms(['PPE', 'pH', '-ectomy', 'Étui', 'Distal']));
  expect(terms.map(({ term }) => term)).toEqual(['Distal', '-ectomy', 'Étui', 'pH', 'PPE']);
});

it('puts one heading before the terms of each letter', () => {
  const { rows, letters, headingIndices } = createAlphabeticalList(
    createTerms(['510(k)', '-ectomy', 'EO', 'pH']),
  );

  expect(rows.map(({ letter, term }) => term?.term ?? letter)).toEqual([
    '#',
    '510(k)',
    'E',
    '-ectomy',
    'EO',
    'P',
    'pH',
  ]);
  expect(letters).toEqual(['#', 'E', 'P']);
  expect(headingIndices).toEqual([0, 2, 5]);
});
