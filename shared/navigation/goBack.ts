import { router } from 'expo-router';

/** Closes the current screen. One that a link opened directly returns to Timeline. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
