import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { showDialog } from '@/shared/components/ui';

/** Asks before the screen is left, by any route, while `hasUnsavedChanges` is true. */
export function useUnsavedChangesPrompt(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    showDialog({
      title: 'Leave without saving?',
      message: 'Your changes will be lost.',
      dismissLabel: 'Keep editing',
      actions: [
        {
          label: 'Discard changes',
          tone: 'error',
          onPress: () => navigation.dispatch(data.action),
        },
      ],
    }),
  );
}
