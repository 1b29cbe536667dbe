import { router } from 'expo-router';

/** A screen opened by a deep link has no previous screen, so it leads to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
