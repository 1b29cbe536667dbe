import type { Instrument } from '@/content';
import { createSearch } from '@/shared/utils/searchText';

export const searchInstruments = createSearch<Instrument>(({ name, aliases }) => ({
  names: [name, ...aliases],
}));
