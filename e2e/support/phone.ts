import { randomUUID } from 'node:crypto';
import type { BrowserContext } from '@playwright/test';

/** Chromium logs these itself when a test has the server refuse, or cuts the network. */
const failedRequestLine =
  /^Failed to load resource: (the server responded with a status of [45]\d\d|net::ERR_(INTERNET_DISCONNECTED|FAILED))|^WebSocket connection to .* net::ERR_INTERNET_DISCONNECTED/;

/** Reports uncaught errors, console errors and requests to any host but the server's. */
export function watchForTrouble(
  context: BrowserContext,
  serverUrl: string,
  report: (trouble: string) => void,
) {
  function checkHost(url: string) {
    const { host } = new URL(url);
    if (host && host !== new URL(serverUrl).host) report(`Request to an outside host: ${url}`);
  }

  context.on('weberror', (failure) => report(`Page error: ${failure.error().stack}`));
  context.on('console', (message) => {
    if (message.type() !== 'error' || failedRequestLine.test(message.text())) return;
    report(`Console error: ${message.text()}`);
  });
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
}

/** Stores a value before the next load only, so that the app may change or remove it later. */
export async function storeOnce(context: BrowserContext, key: string, value: string) {
  await context.addInitScript(
    (entry) => {
      if (location.protocol !== 'http:' || localStorage.getItem(entry.mark)) return;
      localStorage.setItem(entry.mark, 'stored');
      localStorage.setItem(entry.key, entry.value);
    },
    { key, value, mark: `test:${randomUUID()}` },
  );
}
