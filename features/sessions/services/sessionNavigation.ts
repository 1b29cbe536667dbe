import { router } from 'expo-router';

export type SessionNavigation = 'push' | 'replace';

let mountedScreenCount = 0;

/** The session screen's mount effect. Returns the effect's cleanup. */
export function registerSessionScreen(): () => void {
  mountedScreenCount += 1;
  return () => {
    mountedScreenCount -= 1;
  };
}

/** Returns to the session screen if it is in the stack, as under a card opened from a question. */
export function showSessionScreen(navigation: SessionNavigation): void {
  router[mountedScreenCount > 0 ? 'dismissTo' : navigation]('/session');
}
