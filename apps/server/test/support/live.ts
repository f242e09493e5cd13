import { liveEvent, livePath, type LiveMessage } from '@city-market/core/live';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { Client } from './client';

/** Opens a client's live connection for this test. Wait on `messages` with `expect.poll`. */
export async function listen({ url, token }: Client) {
  const socket = io(url, {
    path: livePath,
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const messages: LiveMessage[] = [];
  socket.on(liveEvent, (message: LiveMessage) => messages.push(message));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return { socket, messages };
}
