/** Installs the service worker. Browsers offer one only over HTTPS and on localhost. */
export function keepShellOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Private windows can refuse it, and the app works the same online without it.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
