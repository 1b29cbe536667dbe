import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { memo, useCallback, useDeferredValue, useState } from 'react';

import { Glossary } from '@/features/glossary';
import { CardLibrary } from '@/features/regulations';
import {
  Button,
  IconButton,
  SearchField,
  SegmentedControl,
  TabScreen,
  type Choice,
} from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

type Segment = 'cards' | 'glossary';

const SEGMENT_CHOICES: Choice<Segment>[] = [
  { value: 'cards', label: 'Cards' },
  { value: 'glossary', label: 'Glossary' },
];

/** Memoized, so that a keystroke renders the list only for the deferred query. */
const SEGMENT_CONTENTS = { cards: memo(CardLibrary), glossary: memo(Glossary) };

function FlashcardsButton() {
  const { isLargeText } = useTheme();
  const buttonProps = {
    icon: Layers,
    label: 'Flashcards',
    onPress: () => router.push('/flashcards'),
  };
  return isLargeText ? (
    <IconButton color="primary" {...buttonProps} />
  ) : (
    <Button variant="text" {...buttonProps} />
  );
}

/** Both segments share the query, so a search can be repeated in the other with one tap. */
export function ReferenceScreen() {
  const { isLargeText } = useTheme();
  const [segment, setSegment] = useState<Segment>('cards');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const clearQuery = useCallback(() => setQuery(''), []);
  const SegmentContent = SEGMENT_CONTENTS[segment];
  return (
    <TabScreen title="Reference" headerRight={<FlashcardsButton />} isScrollable={false}>
      <SegmentedControl
        label="Reference section"
        choices={SEGMENT_CHOICES}
        value={segment}
        onChange={setSegment}
      />
      <SearchField
        label={isLargeText ? 'Search' : `Search ${segment}`}
        value={query}
        onChangeText={setQuery}
      />
      <SegmentContent query={deferredQuery} onClearQuery={clearQuery} />
    </TabScreen>
  );
}
