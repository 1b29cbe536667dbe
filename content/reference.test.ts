import { groupBy } from '@/shared/utils/groupBy';

import { CARDS, getSourceCitation } from './reference';

it('has 3 free cards in each of the 4 groups', () => {
  const groups = groupBy(
    CARDS.filter(({ free }) => free),
    ({ body }) => body,
  );
  expect([...groups.values()].map(({ length }) => length)).toEqual([3, 3, 3, 3]);
});

it("cites a card's source by publisher and title", () => {
  expect(getSourceCitation(CARDS[0]?.sourceId)).toMatch(/^.+, .+$/);
});

it('cites nothing for an unknown source', () => {
  expect(getSourceCitation('removed')).toBeUndefined();
});
