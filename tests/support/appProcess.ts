import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { StoredState } from '@/dev/storedValues';

import { device } from './device';
import { seedStorage } from './seedStorage';
import { NOW_MS } from './studyFixtures';

const FEATURES_DIRECTORY = path.join(__dirname, '../../features');

/** Stateless and slow to load, so every process shares one instance. */
const SHARED_MODULES = ['@/content', 'luxon', 'react', 'ts-fsrs', 'zod/v3'];

/** The barrels export these, and no store needs them. */
const UNLOADED_MODULES = [
  'expo-router',
  '@/shared/components/ui',
  '@/shared/hooks/useForegroundEffect',
  '@/features/subscription/services/createStoreBilling',
  ...readdirSync(FEATURES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\b(components|hooks|screens)[\\/].+\.tsx?$/.test(filePath))
    .map((filePath) => path.join(FEATURES_DIRECTORY, filePath)),
];

SHARED_MODULES.forEach((moduleName) => {
  const moduleExports: unknown = jest.requireActual(moduleName);
  jest.doMock(moduleName, () => moduleExports);
});
UNLOADED_MODULES.forEach((moduleName) => jest.doMock(moduleName, () => ({})));

export type AppProcess = typeof import('@/shell/startApp') &
  typeof import('@/shared/services/storage') &
  typeof import('@/features/history') &
  typeof import('@/features/preferences') &
  typeof import('@/features/study-plan') &
  typeof import('@/features/study-plan/stores/scheduleStore') &
  typeof import('@/features/study-plan/stores/sectionMarkStore') &
  typeof import('@/features/sessions/stores/activeSessionStore') &
  typeof import('@/features/settings/services/resetProgress') &
  typeof import('@/features/subscription/stores/entitlementStore');

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

/** Lets every write run that no delay or fault holds back. */
export function settleWrites(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Loads the real stores, not yet hydrated, into a fresh module registry. */
export function loadProcess(): AppProcess {
  jest.resetModules();
  return {
    ...jest.requireActual('@/shell/startApp'),
    ...jest.requireActual('@/shared/services/storage'),
    ...jest.requireActual('@/features/history'),
    ...jest.requireActual('@/features/preferences'),
    ...jest.requireActual('@/features/study-plan'),
    ...jest.requireActual('@/features/study-plan/stores/scheduleStore'),
    ...jest.requireActual('@/features/study-plan/stores/sectionMarkStore'),
    ...jest.requireActual('@/features/sessions/stores/activeSessionStore'),
    ...jest.requireActual('@/features/settings/services/resetProgress'),
    ...jest.requireActual('@/features/subscription/stores/entitlementStore'),
  };
}

/** Starts the app without its screens, on the device's storage plus `storedState`. */
export async function startProcess(storedState?: StoredState): Promise<AppProcess> {
  if (storedState) seedStorage(storedState);
  const app = loadProcess();
  await app.startApp();
  app.subscribeScheduleToHistory();
  await settleWrites();
  return app;
}

/** Writes that a delay or fault holds back are lost, and the faults are cleared. */
export async function terminateProcess(): Promise<void> {
  await settleWrites();
  jest.clearAllTimers();
  device.storage.clearFaults();
}

export async function restartProcess(): Promise<AppProcess> {
  await terminateProcess();
  return startProcess();
}

/** Returns the value in memory of every collection, by storage key. */
export function getCollectionValues(app: AppProcess): Record<string, unknown> {
  return Object.fromEntries(
    app.COLLECTIONS.map((collection) => [
      collection.key,
      (collection as typeof collection & { getValue(): unknown }).getValue(),
    ]),
  );
}
