import { Tabs } from 'expo-router/js-tabs';

import { OnboardingScreen } from '@/features/onboarding';
import { useSetting } from '@/features/preferences';

import { CapsuleTabBar, TABS } from './CapsuleTabBar';

export function TabLayout() {
  if (!useSetting('onboarded')) return <OnboardingScreen />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <CapsuleTabBar {...props} />}>
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
