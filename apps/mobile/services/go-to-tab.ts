import { router } from 'expo-router';

/** Shows a tab from anywhere, without stacking a second tab bar on the first. */
export function goToTab(tab: '/' | '/cart' | '/orders'): void {
  if (router.canDismiss()) router.dismissTo(tab);
  else router.navigate(tab);
}
