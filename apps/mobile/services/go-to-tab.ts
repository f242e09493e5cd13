import { router } from 'expo-router';

/** Shows a tab from anywhere, without stacking a second tab bar on the first. */
export function goToTab(tab: '/' | '/categories' | '/cart' | '/orders'): void {
  if (router.canDismiss()) router.dismissTo(tab);
  else router.navigate(tab);
}
