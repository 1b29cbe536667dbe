import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Platform, type AppStateStatus, type Role } from 'react-native';

import { createFakeBilling, type FakeBillingOptions, type FakeStore } from '@/dev/billing.fake';
import type { StoredState } from '@/dev/storedValues';
import { NativeDatePicker } from '@/features/preferences';
import { AppProviders } from '@/shell/AppProviders';
import { TAB_ROLE } from '@/shell/CapsuleTabBar';

import { seedStorage } from './seedStorage';

export { screen, TAB_ROLE };

/** Longer than the double-tap interval. */
const PRESS_INTERVAL_MS = 350;

export interface LaunchOptions extends FakeBillingOptions {
  url?: string;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on whatever the device's storage holds. */
export async function launchApp({ url = '/', ...billingOptions }: LaunchOptions = {}) {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const { billing, store } = createFakeBilling({ platform, ...billingOptions });
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders billing={billing} DatePicker={NativeDatePicker}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime(PRESS_INTERVAL_MS);
  await advanceTime(PRESS_INTERVAL_MS);
  return store;
}

/** Launches past onboarding. Pass `scenario: 'subscribed'` for full access. */
export function launchOnboardedApp(options: LaunchOptions & StoredState = {}): Promise<FakeStore> {
  seedStorage(options);
  return launchApp(options);
}

export async function restartApp(options?: LaunchOptions): Promise<FakeStore> {
  screen.unmount();
  return launchApp(options);
}

/** Presses the control with this role and accessible name, as a screen reader user would. */
export async function press(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(PRESS_INTERVAL_MS);
}

/** Starts on the Settings screen. */
export async function confirmProgressReset(): Promise<void> {
  await press(/^Reset progress/);
  await press('Delete my progress');
}

export function pressTab(name: string): Promise<void> {
  return press(name, TAB_ROLE);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(PRESS_INTERVAL_MS);
}

export async function returnToForeground(): Promise<void> {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([eventName], index) => eventName === 'change' && isSubscribed(index))
    .map(([, listener]) => listener as (status: AppStateStatus) => void);
  act(() => listeners.forEach((listener) => listener('active')));
  await advanceTime(PRESS_INTERVAL_MS);
}

function isSubscribed(callIndex: number): boolean {
  const subscription = jest.mocked(AppState.addEventListener).mock.results[callIndex]?.value;
  return jest.mocked(subscription.remove).mock.calls.length === 0;
}
