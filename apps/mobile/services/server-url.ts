import Constants from 'expo-constants';

/** Makes one of the server's paths absolute. An address that is absolute already stays as it is. */
export function serverUrl(path: string): string {
  const origin = String(Constants.expoConfig?.extra?.apiUrl).replace(/\/$/, '');
  return path.startsWith('/') ? origin + path : path;
}
