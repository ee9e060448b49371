import { router } from 'expo-router';

/** Works from any screen. `dismissTo` alone does nothing while a tab is in front. */
export function navigateToTab(path: '/' | '/shield'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
