import { FlashList } from '@shopify/flash-list';

import { sessionsCollection } from '@/features/history';
import { ListSeparator, RowGroup, Screen, useListPadding } from '@/shared/components/ui';
import { useValueWhileFocused } from '@/shared/hooks/useValueWhileFocused';

import { FirstQuizPrompt } from '../components/FirstQuizPrompt';
import { SessionRow } from '../components/SessionRow';

export function SessionHistoryScreen() {
  const sessions = useValueWhileFocused(sessionsCollection);
  const listPadding = useListPadding();
  return (
    <Screen title="Session history" isScrollable={false}>
      <FlashList
        data={[...sessions].reverse()}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={ListSeparator}
        ListEmptyComponent={FirstQuizPrompt}
        contentContainerStyle={listPadding}
        renderItem={({ item: session }) => (
          <RowGroup>
            <SessionRow session={session} />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
