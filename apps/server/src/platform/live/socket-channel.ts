import type { Server as HttpServer } from 'node:http';
import { liveEvent, livePath, type LiveMessage } from '@city-market/core/live';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import { Server } from 'socket.io';
import type { Audience, LiveChannel } from '../context';
import type { Viewer } from '../http/route';

const userRoom = (userId: string): string => `user:${userId}`;
const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** The adapter never releases its listening connection when that dies, so this does. */
function releasingOnEnd(pool: Pool): Pool {
  const connect = async (): Promise<PoolClient> => {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  };
  return { connect, query: pool.query.bind(pool) } as Pool;
}

/** Live messages over WebSocket alone, since Socket.IO's polling needs sticky sessions. */
export class SocketChannel implements LiveChannel {
  private readonly io = new Server({
    path: livePath,
    transports: ['websocket'],
    serveClient: false,
    // Clients only listen.
    maxHttpBufferSize: 4_096,
  });

  /** With a pool, messages also reach people connected to other servers on that database. */
  constructor(
    private readonly log: FastifyBaseLogger,
    pool?: Pool,
  ) {
    const errorHandler = (err: Error): void => log.warn({ err }, 'live relay failed');
    if (pool) this.io.adapter(createAdapter(releasingOnEnd(pool), { errorHandler }));
  }

  listen(server: HttpServer, identify: (token: string) => Promise<Viewer | null>): void {
    this.io.use((socket, next) => {
      const admit = async (token: unknown): Promise<Error | undefined> => {
        const viewer = typeof token === 'string' ? await identify(token) : null;
        if (!viewer) return new Error('unauthenticated');
        const staff = viewer.role === 'operator' ? ['operators'] : [];
        await socket.join([userRoom(viewer.id), sessionRoom(viewer.sessionId), ...staff]);
        return undefined;
      };
      admit(socket.handshake.auth.token).then(next, (err: unknown) => {
        this.log.warn({ err }, 'live connection could not be checked');
        next(new Error('unavailable'));
      });
    });
    this.io.attach(server);
  }

  send(audience: Audience, message: LiveMessage): void {
    const room = audience === 'operators' ? audience : userRoom(audience.userId);
    this.io.to(room).emit(liveEvent, message);
  }

  disconnect(target: { sessionId: string } | { userId: string }): void {
    const room = 'sessionId' in target ? sessionRoom(target.sessionId) : userRoom(target.userId);
    this.io.in(room).disconnectSockets(true);
  }

  /** Drops the transports without a goodbye, so that apps reconnect to another server. */
  async close(): Promise<void> {
    this.io.engine?.close();
    await this.io.sockets.adapter.close();
  }
}
