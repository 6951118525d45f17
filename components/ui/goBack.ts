import { router } from 'expo-router';

/** A page opened by a link or a notification has nothing behind it, and goes Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
