import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { InstrumentCategory } from '@/content';
import { useSetting } from '@/features/preferences';
import { openSession } from '@/features/sessions';
import { AccessGate } from '@/features/subscription';
import {
  Button,
  ChipGroup,
  Column,
  EmptyState,
  RowGroup,
  Screen,
  SearchField,
  SearchResultList,
  ToolDisclaimer,
  type Choice,
} from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { spacing } from '@/shared/theme';
import { formatCount } from '@/shared/utils/formatCount';

import { InstrumentRow } from '../components/InstrumentRow';
import { CATEGORY_NAMES, formatInstrumentSize } from '../utils/instrumentLabels';
import { searchInstruments } from '../utils/searchInstruments';
import { createVisualQuizRequest, listInstruments } from '../utils/visualQuiz';

const CATEGORY_CHOICES: Choice<InstrumentCategory | null>[] = [
  { value: null, label: 'All' },
  ...Object.entries(CATEGORY_NAMES).map(([value, label]) => ({
    value: value as InstrumentCategory,
    label,
  })),
];

function InstrumentList() {
  const units = useSetting('units');
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<InstrumentCategory | null>(null);
  const instruments = searchInstruments(listInstruments(category), query);
  useAnnouncement(query ? formatCount(instruments.length, 'instrument') : null);

  const filters = (
    <Column gap="md">
      <SearchField label="Search by name" value={query} onChangeText={setQuery} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.categories}
        contentContainerStyle={styles.categoryContent}
      >
        <ChipGroup
          wrap={false}
          label="Category"
          choices={CATEGORY_CHOICES}
          value={category}
          onChange={setCategory}
        />
      </ScrollView>
    </Column>
  );
  const emptyState = (
    <EmptyState
      icon={SearchX}
      title="No instruments found"
      message="Check the spelling, or try a shorter name."
      action={
        category === null
          ? { label: 'Show all instruments', onPress: () => setQuery('') }
          : { label: 'Search all categories', onPress: () => setCategory(null) }
      }
    />
  );
  const footer = (
    <Button
      label={category === null ? 'Start picture quiz' : `Quiz: ${CATEGORY_NAMES[category]}`}
      onPress={() => openSession((context) => createVisualQuizRequest(category, context))}
    />
  );

  return (
    <Screen title="Instrument ID" subheader={filters} footer={footer} isScrollable={false}>
      <SearchResultList
        key={category}
        query={query}
        data={instruments}
        ListEmptyComponent={emptyState}
        ListFooterComponent={ToolDisclaimer}
        contentContainerStyle={styles.list}
        renderItem={({ item: instrument }) => (
          <RowGroup>
            <InstrumentRow
              instrument={instrument}
              subtitle={formatInstrumentSize(instrument, units)}
              onPress={() => router.push(`/instruments/${instrument.id}`)}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}

export function InstrumentListScreen() {
  return (
    <AccessGate>
      <InstrumentList />
    </AccessGate>
  );
}

const styles = StyleSheet.create({
  categories: { marginHorizontal: -spacing.lg },
  categoryContent: { paddingHorizontal: spacing.lg },
  list: { paddingBottom: spacing.lg },
});
