import { errors } from '@city-market/core/errors';
import { describeProblem } from '@city-market/core/field-problems';
import { limits } from '@city-market/core/limits';
import { beforeAll, describe, expect, test } from 'vitest';
import { makeProduct } from '../support/catalogue';
import { checkoutInput, placeOrder, productLine, readOrder } from '../support/ordering';
import { makeSeller, sendFile, signIn, type Owner, type Person } from '../support/people';
import { useServer } from '../support/server';

const server = useServer();
let shopper: Person;
let seller: Owner;

beforeAll(async () => {
  shopper = await signIn(server);
  seller = await makeSeller(server);
});

async function sendRaw(method: string, path: string, body?: string, type?: string) {
  const headers = {
    authorization: `Bearer ${shopper.token}`,
    ...(type && { 'content-type': type }),
  };
  const response = await fetch(`${server.url}/api${path}`, { method, headers, body });
  return { status: response.status, code: ((await response.json()) as { code?: string }).code };
}

describe('limits', () => {
  const tooLarge = { status: 413, code: 'too_large' };

  test('a body that is too long or too deep is refused', async () => {
    const long = JSON.stringify({ name: 'x'.repeat(limits.bodyBytes) });
    const deep = `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
    expect(await sendRaw('PATCH', '/me', long, 'application/json')).toEqual(tooLarge);
    expect(await sendRaw('PATCH', '/me', deep, 'application/json')).toEqual(tooLarge);
  });

  test('a cart with too many lines is told the limit', async () => {
    const items = Array(limits.cartLines + 1).fill(productLine(await makeProduct(seller)));
    expect(await shopper.refusal('POST /orders/quote', { body: { items } })).toMatchObject({
      status: 400,
      fields: { items: describeProblem('too_many', 'en', limits.cartLines) },
    });
  });

  test('an upload that is too large is refused', async () => {
    const bytes = Buffer.alloc(limits.uploadBytes + 1);
    expect(await sendFile(shopper, 'photo', bytes)).toMatchObject({ status: 413 });
  });
});

describe('a broken request gets a 400', () => {
  const cutShort = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nab';
  const upload = '/uploads?purpose=photo';

  test.each([
    ['JSON that is cut short', 'PATCH', '/me', '{"name":', 'application/json'],
    ['a prototype key', 'PATCH', '/me', '{"__proto__":{}}', 'application/json'],
    ['a form in place of JSON', 'PATCH', '/me', 'name=Lina', 'application/x-www-form-urlencoded'],
    ['JSON in place of a file', 'POST', upload, '{}', 'application/json'],
    ['a form without a boundary', 'POST', upload, 'ab', 'multipart/form-data'],
    ['a form without parts', 'POST', upload, 'ab', 'multipart/form-data; boundary=b'],
    ['a file that is cut short', 'POST', upload, cutShort, 'multipart/form-data; boundary=b'],
    ['a broken escape', 'GET', '/products/%E0%A4%A', undefined, undefined],
  ])('%s', async (_, method, path, body, type) => {
    expect(await sendRaw(method, path, body, type)).toEqual({ status: 400, code: 'invalid_input' });
  });
});

describe('plain clients', () => {
  test('may leave out an empty body, whatever its declared type', async () => {
    const product = await makeProduct(seller);
    for (const type of [undefined, 'application/json', 'application/x-www-form-urlencoded']) {
      const { id } = await placeOrder(shopper, [productLine(product)]);
      const cancelled = await sendRaw('POST', `/orders/${id}/cancel`, undefined, type);
      const removed = await sendRaw('DELETE', `/favourites/${product.id}`, undefined, type);
      expect([cancelled.status, removed.status], type).toEqual([200, 200]);
    }
  });

  test('get a new checkout for each request without an idempotency key', async () => {
    const { body } = await checkoutInput(shopper, [productLine(await makeProduct(seller))]);
    const first = await shopper.call('POST /orders', { body });
    const second = await shopper.call('POST /orders', { body });
    expect(second.checkoutId).not.toBe(first.checkoutId);
  });
});

test('errors are worded in the language asked for, or else the account’s', async () => {
  const body = { name: '' };
  const arabic = {
    message: errors.invalid_input.ar,
    fields: { name: describeProblem('required', 'ar') },
  };
  const headers = { 'accept-language': 'ar-JO,ar;q=0.9' };
  const arabicSpeaker = await signIn(server, { lang: 'ar' });
  expect(await shopper.refusal('PATCH /me', { body, headers })).toMatchObject(arabic);
  expect(await arabicSpeaker.refusal('PATCH /me', { body })).toMatchObject(arabic);
  expect((await shopper.refusal('PATCH /me', { body })).message).toBe(errors.invalid_input.en);
});

test.each(['/', '/cart', '/api/health'])('%s allows no foreign or inline script', async (path) => {
  const { headers } = await fetch(server.url + path);
  const policy = headers.get('content-security-policy')?.split(';');
  expect(policy).toEqual(expect.arrayContaining(["default-src 'self'", "frame-ancestors 'none'"]));
  expect(policy?.filter((directive) => directive.startsWith('script-src'))).toEqual([]);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

describe('the sandbox', () => {
  const setFault = (body: object) => server.call('POST /sandbox/faults', { body });

  test('fails a route as many times as asked, and no other', async () => {
    await setFault({ route: 'GET /me', status: 409, code: 'slot_taken', times: 2 });
    await shopper.call('GET /wallet');
    expect(await shopper.refusal('GET /me')).toMatchObject({ status: 409, code: 'slot_taken' });
    expect(await shopper.refusal('GET /me')).toMatchObject({ status: 409 });
    expect(await shopper.call('GET /me')).toMatchObject({ id: shopper.user.id });
  });

  test('holds a slow route back', async () => {
    await setFault({ route: '/api/settings', delayMs: 500 });
    const start = performance.now();
    await server.call('GET /settings');
    expect(performance.now() - start).toBeGreaterThan(490);
  });

  test('runs the deadlines that fall due before its clock answers', async () => {
    const input = await checkoutInput(shopper, [productLine(await makeProduct(seller))], {
      paymentMethod: 'card',
    });
    const [order = { id: '' }] = (await shopper.call('POST /orders', input)).orders;
    await server.advance({ minutes: 14 });
    expect((await readOrder(shopper, order)).status).toBe('pending_payment');
    await server.advance({ minutes: 2 });
    expect((await readOrder(shopper, order)).status).toBe('cancelled');
  });
});
