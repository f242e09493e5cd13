import { liveEvent, livePath } from '@city-market/core/live';
import type { Socket } from 'socket.io-client';
import { serverUrl } from '../server-url';
import type { PushChannel } from './push-channel';

const retryAfterRefusalMs = 15_000;

/** The live connection to our own server. Its library loads only once someone is signed in. */
export function socketChannel(token: string): PushChannel {
  const messageListeners: Parameters<PushChannel['onMessage']>[0][] = [];
  const statusListeners: Parameters<PushChannel['onStatus']>[0][] = [];
  let socket: Socket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function report(open: boolean): void {
    if (closed) return;
    for (const listener of statusListeners) listener(open);
    // Socket.IO reconnects by itself, except when it was the server that turned it away.
    if (!open && !socket?.active) retry = setTimeout(() => socket?.connect(), retryAfterRefusalMs);
  }

  async function connect(): Promise<string | null> {
    const { io } = await import('socket.io-client');
    if (closed) return null;
    const opened = io(serverUrl('/'), {
      path: livePath,
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
    });
    socket = opened;
    opened.on(liveEvent, (message) => messageListeners.forEach((listener) => listener(message)));
    opened.on('connect', () => report(true));
    opened.on('connect_error', () => report(false));
    opened.on('disconnect', () => report(false));
    return new Promise((resolve) => {
      opened.once('connect', () => resolve(opened.id ?? null));
      opened.once('connect_error', () => resolve(null));
    });
  }

  return {
    register: () => connect().catch(() => null),
    onMessage: (listener) => messageListeners.push(listener),
    onStatus: (listener) => statusListeners.push(listener),
    close() {
      closed = true;
      clearTimeout(retry);
      socket?.disconnect();
    },
  };
}
