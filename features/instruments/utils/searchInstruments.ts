import type { Instrument } from '@/content';
import { createSearch } from '@/shared/utils/searchText';

import { CATEGORY_NAMES } from './instrumentLabels';

export const searchInstruments = createSearch<Instrument>(({ name, aliases, category }) => ({
  names: [name, ...aliases],
  description: CATEGORY_NAMES[category],
}));
