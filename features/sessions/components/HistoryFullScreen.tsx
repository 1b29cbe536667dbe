import Database from 'lucide-react-native/icons/database';

import { Button, EmptyState, Screen } from '@/shared/components/ui';

import { deleteOldestHistoryAndFinish } from '../stores/activeSessionStore';

export function HistoryFullScreen() {
  return (
    <Screen
      title="Finish session"
      backIcon="close"
      footer={
        <Button label="Delete oldest history and finish" onPress={deleteOldestHistoryAndFinish} />
      }
    >
      <EmptyState
        icon={Database}
        tone="warning"
        title="Your history is full"
        message="This session’s answers are safe, but there is no room to add them. Deleting the oldest quarter of your sessions makes room."
      />
    </Screen>
  );
}
