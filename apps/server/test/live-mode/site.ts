import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import pg from 'pg';
import { makeProduct } from '../support/catalogue';
import { Client } from '../support/client';
import { placeOrder, productLine } from '../support/ordering';
import { application, newEmail } from '../support/people';
import { createDatabase } from '../support/postgres-cluster';
import { serverBundle, spawnServer } from '../support/server-process';
import { Gateways } from './gateways';

type Environment = Record<string, string>;
export type LiveServer = Client & Awaited<ReturnType<typeof spawnServer>>;

export function emptyDatabase() {
  return createDatabase(String(process.env.TEST_POSTGRES_URL));
}

export async function query(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

export function codeRequest(address: string, lang = 'en') {
  return { country: 'JO', lang, [address.includes('@') ? 'email' : 'phone']: address };
}

/** One installation: a database, a working folder and gateways, for any number of servers. */
export class Site {
  readonly gateways = new Gateways();
  readonly folder = mkdtempSync(join(tmpdir(), 'city-market-live-'));
  databaseUrl = '';
  private readonly servers: LiveServer[] = [];

  async open() {
    await this.gateways.start();
    this.databaseUrl = await emptyDatabase();
  }

  async close() {
    await Promise.all(this.servers.map((server) => server.stop('SIGKILL')));
    this.gateways.stop();
    rmSync(this.folder, { recursive: true, force: true });
  }

  get settings(): Environment {
    return {
      DATABASE_URL: this.databaseUrl,
      PUBLIC_URL: 'https://market.example.com',
      SECRET: 'a secret that only these tests ever use',
      PORT: '0',
      FILES_DIR: join(this.folder, 'uploads'),
      ...this.gateways.smtpSettings,
    };
  }

  async serve(env: Environment = {}): Promise<LiveServer> {
    const running = await spawnServer(['serve'], { ...this.settings, ...env }, this.folder);
    const server = Object.assign(new Client(running.url), running);
    this.servers.push(server);
    return server;
  }

  /** Runs a command to its end. */
  async run(args: string[], env: Environment = {}, cwd = this.folder) {
    const child = spawn(process.execPath, [serverBundle, ...args], {
      cwd,
      env: { TMPDIR: tmpdir(), ...env },
      timeout: 60_000,
    });
    const [out, err] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, 'close'),
    ]);
    return { code: child.exitCode, output: `${out}${err}`.trim() };
  }

  async signIn(server: Client, address = newEmail(), lang = 'en') {
    const body = codeRequest(address, lang);
    await server.call('POST /auth/code', { body });
    const answer = { ...body, code: this.gateways.lastCode(address), name: 'Lina Haddad' };
    return server.as((await server.call('POST /auth/verify', { body: answer })).token);
  }

  /** A cash order from a new shop, which a new operator has verified. */
  async order(server: Client) {
    const [operatorEmail, sellerEmail] = [newEmail(), newEmail()];
    await this.run(['make-operator', operatorEmail], this.settings);
    const operator = await this.signIn(server, operatorEmail);
    const seller = await this.signIn(server, sellerEmail);
    const { id } = await seller.call('POST /sellers', { body: application() });
    const decision = { params: { id }, body: { status: 'verified' } };
    await operator.call('POST /operator/sellers/:id/decision', decision);
    const shopper = await this.signIn(server);
    const order = await placeOrder(shopper, [productLine(await makeProduct(seller))]);
    return { seller, sellerEmail, shopper, order };
  }
}
