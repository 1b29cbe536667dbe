import { checkCards } from './checkCards';
import type { Card } from './loadContent';
import { createCard, createContent } from './testFixtures';

const checkCard = (overrides: Partial<Card>) =>
  checkCards(createContent({ cards: [createCard(overrides)] }));

it('accepts a valid card', () => {
  expect(checkCard({})).toEqual([]);
});

it('reports an unknown source', () => {
  expect(checkCard({ sourceId: 'x' })).toEqual(['card gravity sourceId: unknown id "x"']);
});

it('reports a repeated label', () => {
  const parameters = [
    { label: 'Time', value: '3' },
    { label: 'time', value: '4' },
  ];
  expect(checkCard({ parameters })).toEqual(['card gravity parameter labels: duplicate "time"']);
});

it.each([
  { label: 'Exposure of 30 minutes', value: '30 minutes' },
  { label: 'Air removal', value: 'Gravity' },
])('reports a prompt that contains $value', (parameter) => {
  expect(checkCard({ parameters: [parameter] })).toEqual([
    expect.stringContaining('contains the value'),
  ]);
});
