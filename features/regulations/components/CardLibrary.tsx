import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView } from 'react-native';

import { CARDS } from '@/content';
import { EmptyState, useTabBarPadding } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { formatCount } from '@/shared/utils/formatCount';
import { normalizeSearchText } from '@/shared/utils/searchText';

import { CARD_GROUPS } from '../cardGroups';
import { searchCards } from '../utils/searchCards';
import { CardRows } from './CardRows';
import { GroupedCards } from './GroupedCards';

interface CardLibraryProps {
  query: string;
  onClearQuery: () => void;
}

function CardSearchResults({ query, onClearQuery }: CardLibraryProps) {
  const cards = searchCards(CARDS, query);
  useAnnouncement(`${formatCount(cards.length, 'card')} found`);
  return cards.length > 0 ? (
    <CardRows cards={cards} getSubtitle={({ body }) => CARD_GROUPS[body].name} />
  ) : (
    <EmptyState
      icon={SearchX}
      title="No matching cards"
      message="Try a shorter word, or look it up in the glossary."
      action={{ label: 'Show all cards', variant: 'outlined', onPress: onClearQuery }}
    />
  );
}

/** The cards by group, or the search results while `query` is not blank. */
export function CardLibrary({ query, onClearQuery }: CardLibraryProps) {
  const searchText = normalizeSearchText(query);
  return (
    <ScrollView
      key={searchText}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={useTabBarPadding()}
    >
      {searchText ? (
        <CardSearchResults query={query} onClearQuery={onClearQuery} />
      ) : (
        <GroupedCards />
      )}
    </ScrollView>
  );
}
