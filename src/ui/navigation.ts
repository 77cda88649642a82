import { router } from 'expo-router';

/** A screen that was opened by a link has no history, so it returns to the Training tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
