import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { Scene } from '../ordering/scene';
import { Client } from '../support/client';
import { freePort } from '../support/free-port';
import { checkOut } from '../support/ordering';
import { spawnServer } from '../support/server-process';

it('reopens the sandbox’s data folder whole after SIGKILL in the middle of checkouts', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'city-market-data-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  const flags = ['--empty', '--port', String(await freePort()), '--data', folder];
  let server = await spawnServer(flags);
  onTestFinished(async () => void (await server.stop()));
  const scene = new Scene(new Client(server.url));
  const [shop, shopper] = [await scene.shop(), await scene.shopper()];
  const item = await shop.product(1_000, 100);

  const acknowledged: string[] = [];
  async function shopUntilCutOff() {
    for (;;) acknowledged.push((await checkOut(shopper, [item])).checkoutId);
  }
  const shopping = expect(shopUntilCutOff()).rejects.toThrow(TypeError);
  while (acknowledged.length < 20) await setTimeout(5);
  await server.stop('SIGKILL');
  await shopping;
  server = await spawnServer(flags);

  const { items: orders } = await shopper.call('GET /orders', { query: { limit: 100 } });
  expect(orders.map((order) => order.checkoutId)).toEqual(expect.arrayContaining(acknowledged));
  expect(await shop.stock(item)).toBe(100 - orders.length);
});
