import { contract, type RouteKey } from '@city-market/core/api/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Client } from '../support/client';
import { listen } from '../support/live';
import { makeSeller, signIn } from '../support/people';
import { useServer } from '../support/server';
import { examples, type Audience } from './examples';
import { publishedOperations } from './openapi';
import { makeScene, type Scene } from './scene';

type Stranger = 'guest' | 'shopper' | 'seller' | 'operator';

/** What a guest, another shopper, another seller and an operator get. */
const answers: Record<Audience, Partial<Record<Stranger, number | 'let in'>>> = {
  anyone: { guest: 'let in', shopper: 'let in', seller: 'let in', operator: 'let in' },
  'any user': { guest: 401, shopper: 'let in', seller: 'let in', operator: 'let in' },
  // These change or end the caller's own account and name nobody else's.
  'any user, once': { guest: 401 },
  'any seller': { guest: 401, shopper: 403, seller: 'let in', operator: 403 },
  'its user': { guest: 401, shopper: 404, seller: 404, operator: 404 },
  'its user and operators': { guest: 401, shopper: 404, seller: 404, operator: 'let in' },
  'its seller': { guest: 401, shopper: 403, seller: 404, operator: 403 },
  operators: { guest: 401, shopper: 403, seller: 403, operator: 'let in' },
};

/** Refusals that come with another status than the rest of their audience's. */
const exceptions: Partial<Record<RouteKey, Partial<Record<Stranger, number>>>> = {
  // An operator can see the order, and is told that this step is not theirs.
  'POST /orders/:id/transfer-sent': { operator: 403 },
};

const server = useServer();
const keys = Object.keys(contract) as RouteKey[];
let scene: Scene;
let strangers: Record<Stranger, Client>;

beforeAll(async () => {
  scene = await makeScene(server);
  const [shopper, seller] = [await signIn(server), await makeSeller(server)];
  strangers = { guest: server, shopper, seller, operator: scene.staff };
});

function privateValues() {
  const { shopper, seller, address, order, ticket, refund, thread, document } = scene;
  const ids = [shopper.user, seller.user, address, order, ticket, refund, thread].map(
    ({ id }) => id,
  );
  return [...ids, ticket.code, refund.orderId, document, shopper.user.email ?? ''];
}

test('every route of the contract is mounted, published and walked here', async () => {
  const published = await publishedOperations(server);
  expect([...published.keys()].sort()).toEqual([...keys].sort());
  expect(Object.keys(examples).sort()).toEqual([...keys].sort());
});

test.each(keys)('%s lets in only those it is for', async (key) => {
  const [audience, makeExample] = examples[key];
  let example = await makeExample(scene);
  const { status = 200 } = example;
  for (const [who, answer] of Object.entries({ ...answers[audience], ...exceptions[key] })) {
    const response = await strangers[who as Stranger].send(key, example);
    const text = await response.text();
    expect(response.status, `${who}: ${text}`).toBe(answer === 'let in' ? status : answer);
    const leaked = privateValues().filter((value) => text.includes(value));
    if (who !== 'operator') expect(leaked, who).toEqual([]);
    if (answer === 'let in' && !key.startsWith('GET')) example = await makeExample(scene);
  }
  // The same call works for its owner, so the refusals were about who asked.
  const response = await example.by.send(key, example);
  expect(response.status, await response.text()).toBe(status);
});

test('a made-up token is no session', async () => {
  expect(await server.as('made-up').refusal('GET /me')).toMatchObject({ status: 401 });
});

test('a document is not served as a photo, by a forged link or by an old one', async () => {
  const link = await examples['GET /document-links/:name'][1](scene);
  const statusOf = async (query: object) => {
    const input = { ...link, query: { ...link.query, ...query } };
    return (await server.send('GET /document-links/:name', input)).status;
  };
  expect((await server.send('GET /photos/:name', link)).status).toBe(404);
  expect(await statusOf({})).toBe(200);
  expect(await statusOf({ expires: Number(link.query?.expires) + 1 })).toBe(404);
  await server.advance({ minutes: 6 });
  expect(await statusOf({})).toBe(404);
});

describe('the live connection', () => {
  test('needs a session', async () => {
    await expect(listen(server)).rejects.toThrow('unauthenticated');
    await expect(listen(server.as('made-up'))).rejects.toThrow('unauthenticated');
  });

  test('tells people only their own news', async () => {
    const parties = [await listen(scene.shopper), await listen(scene.seller)];
    const outsiders = [strangers.shopper, strangers.seller];
    const overhearing = await Promise.all(outsiders.map((outsider) => listen(outsider)));
    const order = await scene.orderAfter('accept', 'ready', 'dispatch');
    const ping = { orderId: order.id, lat: 31.95, lng: 35.93 };
    await scene.seller.call('POST /courier-pings', { body: ping });
    for (const { messages } of parties) {
      await expect
        .poll(() => messages)
        .toContainEqual(expect.objectContaining({ orderId: order.id }));
    }
    // Messages keep their order, so anything overheard would come before an outsider's own.
    for (const [index, outsider] of outsiders.entries()) {
      const { id } = await outsider.call('POST /support/threads', { body: { body: 'Hello' } });
      await expect
        .poll(() => overhearing[index]?.messages)
        .toEqual([{ type: 'support', threadId: id, fromOperator: false }]);
    }
  });

  test('ends at sign-out, for that session alone', async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, { email: phone.user.email ?? '' });
    const [leaving, staying] = [await listen(phone), await listen(tablet)];
    await phone.call('POST /auth/sign-out');
    await expect.poll(() => leaving.socket.connected).toBe(false);
    await expect(listen(phone)).rejects.toThrow('unauthenticated');
    expect(staying.socket.connected).toBe(true);
  });
});
