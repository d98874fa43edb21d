import { router } from 'expo-router';

/** Leaves the current screen, for Home when nothing is under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
