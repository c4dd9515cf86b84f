import { router } from 'expo-router';

/** Leaves the current screen, also when a link opened it and there is no history. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
