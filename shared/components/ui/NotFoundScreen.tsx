import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={SearchX}
        title="We couldn’t find that"
        message="The link is out of date, or the item was deleted."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
