import { checkInstruments } from './checkInstruments';
import { createContent, createInstrument } from './testFixtures';

function checkSimilarIds(similarInstrumentIds: string[]) {
  const instruments = [
    createInstrument({ similarInstrumentIds }),
    createInstrument({ id: 'crile', similarInstrumentIds: ['kelly'] }),
  ];
  return checkInstruments(createContent({ instruments }));
}

it('accepts a reference to another instrument', () => {
  expect(checkSimilarIds(['crile'])).toEqual([]);
});

it.each([
  [['x'], 'unknown id "x"'],
  [['crile', 'crile'], 'duplicate "crile"'],
  [['kelly'], 'contains its own id'],
])('reports the references %j', (ids, expected) => {
  expect(checkSimilarIds(ids)).toEqual([`instrument kelly similarInstrumentIds: ${expected}`]);
});
