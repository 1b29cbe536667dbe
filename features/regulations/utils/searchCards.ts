import type { RegulationCard } from '@/content/types';
import { createSearch } from '@/shared/utils/searchText';

export const searchCards = createSearch<RegulationCard>(
  ({ title, points, parameters, examTip }) => ({
    names: [title],
    description: [
      ...points,
      ...parameters.map(({ label, value }) => `${label} ${value}`),
      examTip,
    ].join(' '),
  }),
);
