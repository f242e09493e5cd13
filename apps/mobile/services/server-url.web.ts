/** The web build is served by the API's own server. */
export function serverUrl(path: string): string {
  return new URL(path, window.location.origin).href;
}
