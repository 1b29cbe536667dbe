import { useLocalSearchParams } from 'expo-router';

import { AccessGate } from '@/features/subscription';
import { NotFoundScreen } from '@/shared/components/ui';

import { TrayBuilder } from '../components/TrayBuilder';
import { trayStore } from '../stores/trayStore';

export function SavedTrayScreen() {
  const { trayId } = useLocalSearchParams<{ trayId: string }>();
  const tray = trayStore.collection.useSelector((trays) => trays.find(({ id }) => id === trayId));
  return (
    <AccessGate>
      {tray ? <TrayBuilder key={tray.id} savedTray={tray} /> : <NotFoundScreen />}
    </AccessGate>
  );
}
