import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SessionExpiryWatcher } from '@/features/sessions';
import { subscribeScheduleToHistory } from '@/features/study-plan';
import { useTheme } from '@/shared/theme';

/** Puts the tabs under a screen that a deep link opens. */
export const ROOT_ROUTE_SETTINGS = { anchor: '(tabs)' };

export function RootLayout() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  useEffect(() => subscribeScheduleToHistory(), []);
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen name="(tabs)" />
        {/* A swipe meant as "previous question" must not leave a timed exam. */}
        <Stack.Screen name="session" options={{ gestureEnabled: false }} />
      </Stack>
      <SessionExpiryWatcher />
    </>
  );
}
