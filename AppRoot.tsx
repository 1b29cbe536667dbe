import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders, type AppDependencies } from './shell/AppProviders';

void preventAutoHideAsync();

export function AppRoot(dependencies: AppDependencies) {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />
    </AppProviders>
  );
}
