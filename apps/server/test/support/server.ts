import { afterAll, beforeAll } from 'vitest';
import type { Context } from '../../src/platform/context';
import { createLogger } from '../../src/platform/logger';
import { startSandbox, type SandboxOptions } from '../../src/sandbox/start';
import { Client } from './client';
import { createDatabase } from './postgres-cluster';

/** A guest's client, with the server's insides for what no route can show or set. */
export class TestServer extends Client {
  declare url: string;
  declare context: Context;
  declare stop: () => Promise<void>;
}

async function newDatabaseUrl() {
  const adminUrl = process.env.TEST_POSTGRES_URL;
  return adminUrl && createDatabase(adminUrl);
}

/** An empty sandbox in this process: on PostgreSQL in that suite, and in memory otherwise. */
export async function startServer(options: Partial<SandboxOptions> = {}) {
  const running = await startSandbox({
    host: '127.0.0.1',
    port: 0,
    data: ':memory:',
    databaseUrl: options.databaseUrl ?? (await newDatabaseUrl()),
    log: createLogger('error'),
    ...options,
  });
  return Object.assign(new TestServer(running.url), running);
}

/** One server for all the tests of a file. It can be used once they run. */
export function useServer(options?: Partial<SandboxOptions>) {
  const server = new TestServer('');
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.stop());
  return server;
}
