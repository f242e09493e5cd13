import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Client } from '../support/client';
import { signIn, uploadPhoto } from '../support/people';
import { spawnServer } from '../support/server-process';

let data: string;
let running: Awaited<ReturnType<typeof spawnServer>>;

const start = (port: string, folder = data) =>
  spawnServer(['--empty', '--port', port, '--data', folder]);

/** Everything that a start which must fail prints. */
function complaint(port: string, folder?: string) {
  return start(port, folder).then(
    async (server) => [`It started, and ended with ${await server.stop()}`],
    (error: Error) => error.message.trim().split('\n'),
  );
}

beforeAll(async () => {
  data = await mkdtemp(join(tmpdir(), 'city-market-start-'));
  running = await start('0');
});

afterAll(async () => {
  await running.stop();
  await rm(data, { recursive: true });
});

test('a busy port gives one line', async () => {
  const { port } = new URL(running.url);
  expect(await complaint(port, ':memory:')).toEqual([
    expect.stringContaining(`Port ${port} is already in use`),
  ]);
});

test('a port that is no number gives one line', async () => {
  expect(await complaint('http')).toEqual([expect.stringContaining('--port takes a number')]);
});

test('a second process on the same data folder gives one line', async () => {
  expect(await complaint('0')).toEqual([
    expect.stringContaining(`Another process is using ${data}`),
  ]);
});

test('a second start keeps accounts, sessions, files and the moved clock', async () => {
  const shopper = await signIn(new Client(running.url));
  const photo = await uploadPhoto(shopper);
  const { now } = await shopper.advance({ days: 30 });
  expect(await running.stop()).toBe(0);

  running = await start('0');
  const returning = new Client(running.url, shopper.token);
  expect(await returning.call('GET /me')).toEqual(shopper.user);
  expect((await fetch(running.url + photo)).status).toBe(200);
  expect((await returning.now()).getTime()).toBeGreaterThanOrEqual(Date.parse(now));
});
