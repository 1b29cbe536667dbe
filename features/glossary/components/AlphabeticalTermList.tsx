import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Term } from '@/content';
import { Heading, useTabBarPadding } from '@/shared/components/ui';
import { createStyleHook, spacing } from '@/shared/theme';

import { createAlphabeticalList, type GlossaryRow } from '../utils/alphabeticalList';
import { LetterIndex } from './LetterIndex';
import { CompactTermCard } from './TermCards';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

function GlossaryListItem({ row }: { row: GlossaryRow }) {
  const styles = useStyles();
  return row.term ? (
    <View style={styles.term}>
      <CompactTermCard term={row.term} />
    </View>
  ) : (
    <View style={styles.heading}>
      <Heading variant="title" color="primary" maxScale={1.2}>
        {row.letter}
      </Heading>
    </View>
  );
}

const renderRow = ({ item }: { item: GlossaryRow }) => <GlossaryListItem row={item} />;
const getRowKey = ({ letter, term }: GlossaryRow) => term?.id ?? letter;
const getRowType = ({ term }: GlossaryRow) => (term ? 'term' : 'heading');

export function AlphabeticalTermList({ sortedTerms }: { sortedTerms: readonly Term[] }) {
  const styles = useStyles();
  const tabBarPadding = useTabBarPadding();
  const listRef = useRef<FlashListRef<GlossaryRow>>(null);
  const [letterIndex, setLetterIndex] = useState(0);
  const { rows, letters, headingIndices } = useMemo(
    () => createAlphabeticalList(sortedTerms),
    [sortedTerms],
  );

  function scrollToLetter(index: number) {
    setLetterIndex(index);
    void listRef.current?.scrollToIndex({ index: headingIndices[index] ?? 0, animated: false });
  }

  function trackVisibleLetter({ viewableItems }: { viewableItems: ViewToken<GlossaryRow>[] }) {
    const firstRow = viewableItems[0]?.item;
    if (firstRow) setLetterIndex(letters.indexOf(firstRow.letter));
  }

  return (
    <View style={styles.container}>
      <View style={[styles.letterIndex, tabBarPadding]}>
        <LetterIndex letters={letters} selectedIndex={letterIndex} onSelect={scrollToLetter} />
      </View>
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          stickyHeaderIndices={headingIndices}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={trackVisibleLetter}
          showsVerticalScrollIndicator={false}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tabBarPadding}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Reversed, so that a screen reader reaches the letter index before the terms.
  container: { flex: 1, flexDirection: 'row-reverse', marginRight: -spacing.lg },
  letterIndex: { zIndex: 1 },
  list: { flex: 1, overflow: 'hidden' },
  heading: { padding: spacing.xs, backgroundColor: colors.background },
  term: { paddingBottom: spacing.sm },
}));
