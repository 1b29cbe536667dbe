import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DatePickerContext, useSetting, type DatePickerComponent } from '@/features/preferences';
import { BillingProvider, type Billing } from '@/features/subscription';
import { DialogHost, ToastHost } from '@/shared/components/ui';
import { useClockUpdates } from '@/shared/hooks/useClock';
import { ThemeProvider, useTheme } from '@/shared/theme';

import { StartupGate } from './StartupGate';
import { WriteFailureBanner } from './WriteFailureBanner';

/** What differs between the production entry and the dev entry. */
export interface AppDependencies {
  billing: Billing;
  DatePicker: DatePickerComponent;
}

function SystemBars() {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}

export function AppProviders({
  billing,
  DatePicker,
  children,
}: PropsWithChildren<AppDependencies>) {
  const datePickerContext = useMemo(() => ({ DatePicker }), [DatePicker]);
  useClockUpdates();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider mode={useSetting('themeMode')} textScale={useSetting('textScale')}>
          <SystemBars />
          <StartupGate>
            <WriteFailureBanner />
            <BillingProvider billing={billing}>
              <DatePickerContext value={datePickerContext}>{children}</DatePickerContext>
            </BillingProvider>
            <DialogHost />
            <ToastHost />
          </StartupGate>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
