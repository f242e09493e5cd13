import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../../apps/server/test/support/server-process';

const serveFrom = (folder: string) => spawnServer(['--empty', '--port', '0', '--data', folder]);
const remove = (folder: string) => rm(folder, { recursive: true });

/** Creating a database takes seconds, so it is done once and each server gets a copy. */
export async function makeEmptyData() {
  const root = await mkdtemp(join(tmpdir(), 'city-market-browser-'));
  const server = await serveFrom(join(root, 'empty'));
  await server.stop();
  process.env.BROWSER_TEST_DATA = root;
  return () => remove(root);
}

export async function startEmptyServer() {
  const root = process.env.BROWSER_TEST_DATA;
  if (!root) throw new Error('The empty database has not been made.');
  const folder = await mkdtemp(join(root, 'test-'));
  await cp(join(root, 'empty'), folder, { recursive: true });
  const server = await serveFrom(folder);
  return {
    url: server.url,
    async stop() {
      await server.stop('SIGKILL');
      await remove(folder);
    },
  };
}
