import { contract } from '@city-market/core/api/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Client } from '../support/client';
import { freePort } from '../support/free-port';
import { listen } from '../support/live';
import { dispatch } from '../support/ordering';
import { newEmail } from '../support/people';
import { codeRequest, query, Site, type LiveServer } from './site';

const site = new Site();
const { gateways } = site;
/** Has both channels, metrics and one country's cards, and trusts the tests as its proxy. */
let full: LiveServer;
/** Has email alone. */
let plain: LiveServer;
let metricsPort: number;

beforeAll(async () => {
  await site.open();
  metricsPort = await freePort();
  const extras = {
    ...gateways.kannelSettings,
    METRICS_PORT: String(metricsPort),
    TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1',
    PAYTABS_EG_PROFILE_ID: '1',
    PAYTABS_EG_SERVER_KEY: 'never-used',
  };
  // Together on an empty database, so both try to migrate it.
  [full, plain] = await Promise.all([site.serve(extras), site.serve()]);
});
afterAll(() => site.close());

const askCode = (server: Client, address: string, lang?: string) =>
  server.attempt('POST /auth/code', { body: codeRequest(address, lang) });

describe('live mode', () => {
  it('has no sandbox route, demo account or visible code', async () => {
    const sandboxRoutes = Object.keys(contract).filter((key) => key.includes(' /sandbox'));
    expect(sandboxRoutes).toContain('POST /sandbox/clock');
    for (const key of sandboxRoutes) expect((await full.send(key)).status, key).toBe(404);
    expect(await query(site.databaseUrl, 'select id from users')).toEqual([]);
    expect(await askCode(full, newEmail())).toEqual({ status: 200, body: {} });
    const visitor = await site.signIn(full, 'operator@example.com');
    expect((await visitor.call('GET /me')).role).not.toBe('operator');
  });

  it('offers only the channels and cards that are set up', async () => {
    expect(await full.call('GET /settings')).toMatchObject({
      mode: 'live',
      signInChannels: ['phone', 'email'],
      cardCountries: ['EG'],
    });
    const bare = { signInChannels: ['email'], cardCountries: [] };
    expect(await plain.call('GET /settings')).toMatchObject(bare);
    expect((await askCode(plain, '+962795550100')).body.code).toBe('channel_unavailable');
  });

  it('serves metrics on their own port only', async () => {
    await full.call('GET /ready');
    const read = async (origin: string) => (await fetch(`${origin}/metrics`)).text();
    const metrics = await read(`http://127.0.0.1:${metricsPort}`);
    expect(metrics).toContain('_count{method="GET",route="/api/ready",status="200"} 1');
    expect(metrics).toContain('deadline_delay_seconds 0');
    expect(await read(full.url)).not.toContain('http_request_duration');
  });

  it('believes a forwarded address only from a configured proxy', async () => {
    const requestsLeft = async (server: Client, address: string) => {
      const reply = await server.send('GET /health', { headers: { 'x-forwarded-for': address } });
      return Number(reply.headers.get('x-ratelimit-remaining'));
    };
    const sharedAllowance = async (server: Client) =>
      (await requestsLeft(server, '203.0.113.1')) > (await requestsLeft(server, '203.0.113.2'));
    expect(await sharedAllowance(full)).toBe(false);
    expect(await sharedAllowance(plain)).toBe(true);
  });
});

describe('sign-in codes', () => {
  it.each([
    ['amal@example.com', 'ar', 'رمز دخولك', undefined],
    ['emma@example.com', 'en', 'Your City Market code', undefined],
    ['+962795550101', 'ar', 'رمز دخولك', '2'],
    ['+962795550102', 'en', 'Your City Market code', undefined],
  ])('reach %s in %s and work', async (address, lang, words, coding) => {
    const person = await site.signIn(full, address, lang);
    expect(await person.call('GET /me')).toMatchObject({ lang });
    const [message] = gateways.sentTo(address);
    expect(message?.text).toContain(words);
    expect(message?.query?.coding).toBe(coding);
  });

  it.each(['gone@example.com', '+962795550103'])('tell %s of a failed send', async (address) => {
    gateways.refused.add(address);
    expect((await askCode(full, address, 'ar')).body).toMatchObject({
      code: 'code_not_sent',
      message: expect.stringMatching(/\p{Script=Arabic}/u),
    });
  });
});

describe('two servers', () => {
  it('share the limit on codes', async () => {
    const address = newEmail();
    const statuses = [];
    for (const server of [full, plain, full, plain, full, plain]) {
      statuses.push((await askCode(server, address)).status);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });

  it('alert a seller once about an unanswered order', async () => {
    const { order, sellerEmail } = await site.order(full);
    const alert = `kind = 'seller_alert' and subject_id = '${order.id}'`;
    await query(site.databaseUrl, `update deadlines set due_at = now() where ${alert}`);
    const waiting = () => query(site.databaseUrl, `select 1 from deadlines where ${alert}`);
    await expect.poll(waiting).toEqual([]);
    const alerts = gateways
      .sentTo(sellerEmail)
      .filter(({ text }) => text.includes(order.reference));
    expect(alerts).toHaveLength(1);
  });

  it("pass a courier's position from one to a shopper on the other", async () => {
    const { order, seller, shopper } = await site.order(full);
    const { messages } = await listen(plain.as(String(shopper.token)));
    await dispatch(seller, order);
    const ping = { orderId: order.id, lat: 31.95, lng: 35.91 };
    await seller.call('POST /courier-pings', { body: ping });
    await expect.poll(() => messages.at(-1)).toMatchObject({ type: 'courier', ...ping });
  });
});

describe('the log', () => {
  it('is JSON, by route pattern, with no code, token or personal detail', async () => {
    const person = await site.signIn(full, '+962795550104');
    await person.send('GET /products', { query: { q: 'insulin' } });
    await person.send('GET /insulin');
    await person.send('GET /orders/:id', { params: { id: 'insulin' } });
    await expect.poll(full.output).toContain('"route":"/api/orders/:id","status":404');

    const entries = full.output().trim().split('\n');
    // A six-digit code could turn up by chance inside the time or the process id.
    const logged = JSON.stringify(
      entries.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 })),
    );
    const codes = gateways.sent.map(({ to }) => gateways.lastCode(to)).filter(Boolean);
    const details = ['@example.com', '7955501', 'Lina', 'insulin', '203.0.113', '-password'];
    for (const secret of [...codes, person.token, ...details]) expect(logged).not.toContain(secret);
  });
});

describe('shutdown', () => {
  it('finishes the request under way, takes no more, and exits cleanly', async () => {
    let release = () => {};
    gateways.pause = new Promise<void>((resolve) => (release = resolve));
    await listen(await site.signIn(full));
    const underWay = askCode(full, '+962795550105');
    await expect.poll(() => gateways.sentTo('+962795550105')).toHaveLength(1);

    const exitCode = full.stop();
    const answers = () => full.call('GET /ready').then(Boolean, () => false);
    await expect.poll(answers).toBe(false);
    release();

    expect((await underWay).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});
