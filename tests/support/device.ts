import { FakeAsyncStorage } from './fakeAsyncStorage';

/** The state that outlives the app's process in a test. */
export const device = { storage: new FakeAsyncStorage(), isOnline: true };
