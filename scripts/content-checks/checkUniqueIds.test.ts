import { checkUniqueIds } from './checkUniqueIds';
import { createCard, createContent, createInstrument, createTerm } from './testFixtures';

it('reports a repeated id once', () => {
  const cards = [createCard(), createCard(), createCard()];
  expect(checkUniqueIds(createContent({ cards }))).toEqual(['card ids: duplicate "gravity"']);
});

it('reports an id shared by a question and an instrument', () => {
  const instruments = [createInstrument({ id: 'st-1' })];
  expect(checkUniqueIds(createContent({ instruments }))).toEqual([
    'question and instrument ids: duplicate "st-1"',
  ]);
});

it('accepts an id shared by a card and a term', () => {
  expect(checkUniqueIds(createContent({ terms: [createTerm({ id: 'gravity' })] }))).toEqual([]);
});
