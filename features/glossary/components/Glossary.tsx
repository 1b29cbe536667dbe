import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';

import { TERMS } from '@/content';
import { EmptyState, SearchResultList, useTabBarPadding } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { formatCount } from '@/shared/utils/formatCount';
import { normalizeSearchText } from '@/shared/utils/searchText';

import { sortTerms } from '../utils/alphabeticalList';
import { searchGlossary } from '../utils/searchGlossary';
import { AlphabeticalTermList } from './AlphabeticalTermList';
import { ExpandedTermCard, TermCard } from './TermCards';

interface GlossaryProps {
  query: string;
  onClearQuery: () => void;
}

/** The A–Z list, or the search results while `query` is not blank. */
export function Glossary({ query, onClearQuery }: GlossaryProps) {
  const tabBarPadding = useTabBarPadding();
  const sortedTerms = useMemo(() => sortTerms(TERMS), []);
  const results = normalizeSearchText(query) ? searchGlossary(sortedTerms, query) : null;
  useAnnouncement(results && `${formatCount(results.length, 'term')} found`);

  if (!results) return <AlphabeticalTermList sortedTerms={sortedTerms} />;
  return (
    <SearchResultList
      query={query}
      data={results}
      renderItem={({ item, index }) =>
        index === 0 ? <ExpandedTermCard term={item} /> : <TermCard term={item} />
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No matching terms"
          message="Check the spelling, or try an acronym or a shorter word."
          action={{ label: 'Show all terms', variant: 'outlined', onPress: onClearQuery }}
        />
      }
      contentContainerStyle={tabBarPadding}
    />
  );
}
