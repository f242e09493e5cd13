import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './free-port';

const debianFolder = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. `POSTGRES_BIN` names any other folder. */
function postgresProgram(name: string) {
  const newest = existsSync(debianFolder) && readdirSync(debianFolder).sort().at(-1);
  return join(process.env.POSTGRES_BIN ?? (newest ? join(debianFolder, newest, 'bin') : ''), name);
}

/** PostgreSQL refuses to run as root. */
function runAsOwner(name: string, args: string[]) {
  const command = [postgresProgram(name), ...args];
  const asRoot = process.getuid?.() === 0;
  const [program = '', ...rest] = asRoot ? ['runuser', '-u', 'nobody', '--', ...command] : command;
  return promisify(execFile)(program, rest, { cwd: tmpdir() });
}

/** Makes an empty database on the server that `adminUrl` names, and gives its address. */
export async function createDatabase(adminUrl: string) {
  const name = `db_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return new URL(`/${name}`, adminUrl).href;
}

/** Starts a throwaway PostgreSQL on loopback. `settings` are lines such as `fsync=off`. */
export async function startCluster(settings: string[] = []) {
  const folder = await mkdtemp(join(tmpdir(), 'city-market-postgres-'));
  await chmod(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    ...settings,
  ];
  const control = (...args: string[]) =>
    runAsOwner('pg_ctl', ['-D', data, '-l', join(folder, 'log'), '-w', ...args]);
  const start = () => control('-o', options.map((option) => `-c ${option}`).join(' '), 'start');

  const locale = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';
  await runAsOwner('initdb', [
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-N',
    `--locale=${locale}`,
  ]);
  await start();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return {
    url,
    createDatabase: () => createDatabase(url),
    /** `immediate` is a crash: the next start has to recover from the write-ahead log. */
    async restart(mode: 'fast' | 'immediate' = 'immediate') {
      await control('-m', mode, 'stop');
      await start();
    },
    async stop() {
      await control('-m', 'immediate', 'stop');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
