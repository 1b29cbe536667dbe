import { INSTRUMENTS } from '@/content';

import { searchInstruments } from './searchInstruments';

it('finds every instrument by its name and by each alias', () => {
  const unmatchedNames = INSTRUMENTS.flatMap((instrument) =>
    [instrument.name, ...instrument.aliases].filter(
      (name) => !searchInstruments(INSTRUMENTS, name).includes(instrument),
    ),
  );
  expect(unmatchedNames).toEqual([]);
});
