import { setTimeout } from 'node:timers/promises';
import type { RouteKey } from '@city-market/core/api/contract';
import { Client, type Input, type Outcome } from '../support/client';
import { freePort } from '../support/free-port';
import { spawnServer } from '../support/server-process';

/** Two server processes on one database, which can be killed and started again. */
export class Fleet {
  retries = 0;
  private turn = 0;
  private readonly servers: Awaited<ReturnType<typeof spawnServer>>[] = [];

  constructor(private readonly databaseUrl: string) {}

  private spawn(port: number | string) {
    return spawnServer(['--empty', '--port', String(port)], { DATABASE_URL: this.databaseUrl });
  }

  private server(index: number) {
    const server = this.servers[index % this.servers.length];
    if (!server) throw new Error('The fleet has not started');
    return server;
  }

  async start() {
    this.servers.push(await this.spawn(await freePort()));
    this.servers.push(await this.spawn(await freePort()));
  }

  guestOf(index: number) {
    return new Client(this.server(index).url);
  }

  async killAndRestart(index: number) {
    const server = this.server(index);
    await server.stop('SIGKILL');
    this.servers[this.servers.indexOf(server)] = await this.spawn(new URL(server.url).port);
  }

  async stop() {
    await Promise.all(this.servers.map((server) => server.stop('SIGKILL')));
  }

  /** Sends the same request to each server in turn, as a client would, until one has a verdict. */
  async insist<Key extends RouteKey>(
    { token }: Client,
    key: Key,
    input: Input,
  ): Promise<Outcome<Key>> {
    const giveUpAt = Date.now() + 120_000;
    while (Date.now() < giveUpAt) {
      const client = new Client(this.server(this.turn++).url, token);
      const outcome = await client.attempt(key, input).catch((error: unknown) => {
        // `fetch` reports a refused or broken connection as a TypeError.
        if (!(error instanceof TypeError)) throw error;
      });
      if (outcome && outcome.status < 500) return outcome;
      this.retries++;
      await setTimeout(25);
    }
    throw new Error(`${key} got no verdict in two minutes`);
  }
}
