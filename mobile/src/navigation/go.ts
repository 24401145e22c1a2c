import { router } from 'expo-router';

/** Clears the stack and opens whichever screen is home for the user as they now are. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

/** A screen opened by a link has nothing behind it, and leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
