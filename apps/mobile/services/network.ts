import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from './server-url';

// Online means that our own server answers, whatever the rest of the internet does.
NetInfo.configure({
  reachabilityUrl: serverUrl('/api/health'),
  reachabilityMethod: 'GET',
  reachabilityTest: (response) => Promise.resolve(response.ok),
  reachabilityShortTimeout: 3_000,
  useNativeReachability: false,
});

/** Tells the query cache when the server can be reached and when the app is in front. */
export function watchNetwork(): () => void {
  const stopWatching = NetInfo.addEventListener(({ isInternetReachable }) => {
    // No answer means that a check is under way, and the last one stands until it ends.
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });
  return () => {
    stopWatching();
    appState.remove();
  };
}

/** Checks the server now rather than at the next round. */
export function recheckNetwork(): void {
  void NetInfo.refresh();
}
