import { checkTerms } from './checkTerms';
import { createContent, createTerm } from './testFixtures';

it('reports a definition that contains its term', () => {
  const terms = [createTerm({ definition: 'A BI holds spores.' })];
  expect(checkTerms(createContent({ terms }))).toEqual([
    'term bi definition: contains the term "BI"',
  ]);
});

it('accepts the term as a substring of another word', () => {
  const terms = [createTerm({ definition: 'A biological test.' })];
  expect(checkTerms(createContent({ terms }))).toEqual([]);
});

it('reports two terms with one name', () => {
  const terms = [createTerm(), createTerm({ id: 'spore-test' })];
  expect(checkTerms(createContent({ terms }))).toEqual(['term names: duplicate "bi"']);
});
