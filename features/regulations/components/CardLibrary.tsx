import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView } from 'react-native';

import { CARDS } from '@/content';
import { EmptyState, RowGroup, SearchResultList, useTabBarPadding } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { formatCount } from '@/shared/utils/formatCount';
import { normalizeSearchText } from '@/shared/utils/searchText';

import { CARD_GROUPS } from '../cardGroups';
import { searchCards } from '../utils/searchCards';
import { CardRow } from './CardRow';
import { GroupedCards } from './GroupedCards';

interface CardLibraryProps {
  query: string;
  onClearQuery: () => void;
}

/** The cards by group, or the search results while `query` is not blank. */
export function CardLibrary({ query, onClearQuery }: CardLibraryProps) {
  const tabBarPadding = useTabBarPadding();
  const results = normalizeSearchText(query) ? searchCards(CARDS, query) : null;
  useAnnouncement(results && `${formatCount(results.length, 'card')} found`);

  if (!results) {
    return (
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={tabBarPadding}
      >
        <GroupedCards />
      </ScrollView>
    );
  }
  return (
    <SearchResultList
      query={query}
      data={results}
      contentContainerStyle={tabBarPadding}
      renderItem={({ item: card }) => (
        <RowGroup>
          <CardRow card={card} subtitle={CARD_GROUPS[card.body].name} />
        </RowGroup>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No matching cards"
          message="Try a shorter word, or look it up in the glossary."
          action={{ label: 'Show all cards', variant: 'outlined', onPress: onClearQuery }}
        />
      }
    />
  );
}
