import { CARDS } from '@/content/reference';
import type { RegulationCard } from '@/content/types';

import { searchCards } from './searchCards';

const CARD: RegulationCard = {
  id: 'cooling',
  body: 'standards',
  title: 'Cooling',
  points: ['Keep the cart away from vents.'],
  parameters: [{ label: 'Minimum time', value: '30 minutes' }],
  examTip: 'Do not touch hot packs.',
  free: true,
  sourceId: 'aami-st79',
};

it.each(['cooling', 'vents', 'minimum', '30 minutes', 'hot packs'])(
  'finds a card by %j',
  (query) => {
    expect(searchCards([CARD], query)).toEqual([CARD]);
  },
);

it('ranks every card first for its own title', () => {
  expect(CARDS.filter((card) => searchCards(CARDS, card.title)[0] !== card)).toEqual([]);
});
