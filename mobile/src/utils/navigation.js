import { router } from 'expo-router';

/** Returns to the previous screen, or to the first screen when a link opened the current one. */
export function navigateBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
