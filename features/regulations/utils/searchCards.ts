import { getSourceCitation, type RegulationCard } from '@/content';
import { createSearch } from '@/shared/utils/searchText';

export const searchCards = createSearch<RegulationCard>(
  ({ title, points, parameters, examTip, sourceId }) => ({
    names: [title],
    description: [
      ...points,
      ...parameters.map(({ label, value }) => `${label} ${value}`),
      examTip,
      getSourceCitation(sourceId),
    ].join(' '),
  }),
);
