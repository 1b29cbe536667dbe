import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { EmptyState, Screen } from '@/shared/components/ui';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title="Something went wrong"
        message="Your progress is saved on this phone. Try again to carry on."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}
