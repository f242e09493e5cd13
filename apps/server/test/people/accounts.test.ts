import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, it } from 'vitest';
import { makeOperator } from '../../src/modules/accounts';
import { spendForNetwork } from '../../src/modules/accounts/allowances';
import type { Message } from '../../src/platform/messaging/messenger';
import { makeProduct } from '../support/catalogue';
import { act, deliver, placeOrder, productLine, readOrder, topUp } from '../support/ordering';
import {
  application,
  makeAddress,
  makeSeller,
  newEmail,
  operator,
  signIn,
  uploadPhoto,
} from '../support/people';
import { useServer } from '../support/server';

const server = useServer();

async function askForCode(email = newEmail()) {
  const body = { email, country: 'JO' } as const;
  const { sandboxCode: code = '' } = await server.call('POST /auth/code', { body });
  const wrong = code === '000000' ? '000001' : '000000';
  return { email, code, wrong, answer: (typed: string) => ({ body: { ...body, code: typed } }) };
}

describe('signing in', () => {
  let restoreMessenger = () => {};
  afterEach(() => restoreMessenger());

  function replaceSms(phone: ((message: Message) => Promise<void>) | undefined) {
    const original = { ...server.context.messenger };
    restoreMessenger = () => void Object.assign(server.context.messenger, original);
    server.context.messenger.phone = phone;
  }

  it('takes every form of a number as one account, which keeps its name and country', async () => {
    const first = await signIn(server, { phone: '079 555 0101', name: 'Lina' });
    await first.call('PATCH /me', { body: { country: 'EG' } });
    for (const phone of ['+962795550101', '00962795550101', '٠٧٩٥٥٥٠١٠١']) {
      const { user } = await signIn(server, { phone, name: 'Someone else' });
      expect(user).toMatchObject({
        id: first.user.id,
        phone: '+962795550101',
        name: 'Lina',
        country: 'EG',
      });
    }
  });

  it('takes emails that differ in case or outer spaces as one account', async () => {
    const first = await signIn(server, { email: 'Rania@Example.com' });
    const second = await signIn(server, { email: ' rania@example.COM ' });
    expect(second.user).toMatchObject({ id: first.user.id, role: 'shopper', points: 0 });
  });

  it.each([
    [{ phone: '01001234567' }, 'phone'],
    [{ phone: '+201001234567' }, 'phone'],
    [{ email: 'rania' }, 'email'],
    [{}, 'phone'],
  ])('refuses %j in Jordan, beside the field', async (contact, field) => {
    const refusal = await server.refusal('POST /auth/code', {
      body: { ...contact, country: 'JO' },
    });
    expect(refusal.status).toBe(400);
    expect(refusal.fields).toHaveProperty(field);
  });

  it('sends the code in the chosen language, short enough for one SMS', async () => {
    const sent: Message[] = [];
    replaceSms(async (message) => void sent.push(message));
    const body = { phone: '0795550102', country: 'JO', lang: 'ar' } as const;
    const { sandboxCode } = await server.call('POST /auth/code', { body });
    expect(sent).toMatchObject([
      { to: '+962795550102', text: expect.stringContaining(`سوق المدينة: ${sandboxCode}`) },
    ]);
    expect(sent[0]?.text.length).toBeLessThanOrEqual(70);
  });

  it('says when the code could not be sent, or the channel is not set up', async () => {
    const body = { phone: '0795550103', country: 'JO' } as const;
    replaceSms(() => Promise.reject(new Error('The gateway is down')));
    expect(await server.refusal('POST /auth/code', { body })).toMatchObject({
      code: 'code_not_sent',
    });
    server.context.messenger.phone = undefined;
    expect(await server.refusal('POST /auth/code', { body })).toMatchObject({
      code: 'channel_unavailable',
    });
  });

  it('takes a code once, in any digits, for ten minutes', async () => {
    const [early, late] = [await askForCode(), await askForCode()];
    const arabic = early.code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));
    await server.advance({ minutes: 9 });
    await server.call('POST /auth/verify', early.answer(arabic));
    expect(await server.refusal('POST /auth/verify', early.answer(early.code))).toMatchObject({
      code: 'code_expired',
    });
    await server.advance({ minutes: 1 });
    expect(await server.refusal('POST /auth/verify', late.answer(late.code))).toMatchObject({
      code: 'code_expired',
    });
  });

  it('weighs five guesses however many arrive at once, and then not even the right one', async () => {
    const { code, wrong, answer } = await askForCode();
    const guesses = Array.from({ length: 12 }, () =>
      server.refusal('POST /auth/verify', answer(wrong)),
    );
    const weighed = (await Promise.all(guesses)).filter((refusal) => refusal.code === 'wrong_code');
    expect(weighed).toHaveLength(5);
    expect(await server.refusal('POST /auth/verify', answer(code))).toMatchObject({ status: 429 });
  });

  it('gives one session when the right code arrives twice at once', async () => {
    const { code, answer } = await askForCode();
    const outcomes = await Promise.all(
      [1, 2].map(() => server.attempt('POST /auth/verify', answer(code))),
    );
    expect(outcomes.map((outcome) => outcome.status).sort()).toEqual([200, 400]);
  });

  it('sends an account five codes in a quarter of an hour', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 5; sent += 1) await askForCode(email);
    const body = { email, country: 'JO' } as const;
    expect(await server.refusal('POST /auth/code', { body })).toMatchObject({ code: 'too_fast' });
    await server.advance({ minutes: 15 });
    expect(await server.call('POST /auth/code', { body })).toHaveProperty('sandboxCode');
  });

  it('counts a whole IPv6 network as one address, and spares loopback in the sandbox', async () => {
    const spend = (ip: string) => spendForNetwork(server.context, 'codesPerNetwork', ip);
    for (let host = 1; host <= 300; host += 1) {
      await Promise.all([spend(`2001:db8::${host}`), spend('127.0.0.1')]);
    }
    await expect(spend('2001:db8:0:0:5:6:7:8')).rejects.toMatchObject({ code: 'too_fast' });
    await expect(spend('2001:db8:0:1::1')).resolves.toBeUndefined();
    await expect(spend('::ffff:127.0.0.1')).resolves.toBeUndefined();
  });

  it('stores no token, and no contact that has not signed in', async () => {
    const [{ token }, { email }] = [await signIn(server), await askForCode()];
    const { rows } = await server.context.db.execute(sql`
      select s::text from sessions s union all select c::text from sign_in_codes c
      union all select n::text from sign_in_counters n`);
    expect(JSON.stringify(rows)).not.toContain(token);
    expect(JSON.stringify(rows)).not.toContain(email);
  });

  it('makes operators by command, never by asking', async () => {
    const person = await signIn(server, { phone: '0795550104' });
    await person.attempt('PATCH /me', { body: { role: 'operator' } });
    expect(await person.refusal('GET /operator/sellers')).toMatchObject({ status: 403 });
    await makeOperator(server.context, '+962 79 555 0104');
    expect(await person.call('GET /me')).toMatchObject({ role: 'operator' });
    await expect(makeOperator(server.context, 'nobody')).rejects.toThrow('dialling code');
  });
});

describe('sessions', () => {
  it('ends only the session that signs out', async () => {
    const email = newEmail();
    const [phone, tablet] = [await signIn(server, { email }), await signIn(server, { email })];
    await phone.call('POST /auth/sign-out');
    expect(await phone.refusal('GET /me')).toMatchObject({ status: 401 });
    expect(await tablet.call('GET /me')).toMatchObject({ email });
  });

  it('lasts 90 days from its last use', async () => {
    const [regular, absent] = [await signIn(server), await signIn(server)];
    await server.advance({ hours: 89 * 24 });
    await regular.call('GET /me');
    await server.advance({ hours: 89 * 24 });
    expect(await regular.call('GET /me')).toMatchObject({ id: regular.user.id });
    expect(await absent.refusal('GET /me')).toMatchObject({ status: 401 });
  });
});

describe('addresses', () => {
  it('keeps exactly one default through adding, choosing and deleting', async () => {
    const shopper = await signIn(server);
    const defaults = async () =>
      (await shopper.call('GET /addresses')).items
        .filter((one) => one.isDefault)
        .map((one) => one.label);
    await makeAddress(shopper, { label: 'Home' });
    const work = await makeAddress(shopper, { label: 'Work' });
    expect(await defaults()).toEqual(['Home']);
    await shopper.call('PATCH /addresses/:id', {
      params: { id: work.id },
      body: { isDefault: true },
    });
    expect(await defaults()).toEqual(['Work']);
    await shopper.call('DELETE /addresses/:id', { params: { id: work.id } });
    expect(await defaults()).toEqual(['Home']);
  });

  it('puts a typed address at its city’s centre, until it is pinned', async () => {
    const shopper = await signIn(server, { phone: '0795550105' });
    const typed = await shopper.call('POST /addresses', {
      body: { label: 'البيت', line: 'شارع الجامعة', city: 'اربد' },
    });
    expect(typed).toMatchObject({
      city: 'Irbid',
      lat: 32.5556,
      pinned: false,
      phone: '+962795550105',
    });
    const body = { lat: 32.54, lng: 35.86 };
    expect(
      await shopper.call('PATCH /addresses/:id', { params: { id: typed.id }, body }),
    ).toMatchObject({
      ...body,
      pinned: true,
      line: 'شارع الجامعة',
    });
  });

  it.each([
    [{ lat: 48.85, lng: 2.35 }, 'lat'],
    [{ phone: '+201001234567' }, 'phone'],
    [{ city: 'Nowhere', lat: undefined, lng: undefined }, 'lat'],
  ])('refuses %j', async (fault, field) => {
    const body = {
      label: 'Home',
      line: 'Street',
      city: 'Amman',
      lat: 31.95,
      lng: 35.91,
      phone: '0790123456',
      ...fault,
    };
    expect(
      (await (await signIn(server)).refusal('POST /addresses', { body })).fields,
    ).toHaveProperty(field);
  });

  it('shows an address to nobody else, operators included', async () => {
    const owner = await signIn(server);
    const params = { id: (await makeAddress(owner)).id };
    for (const other of [await signIn(server), await operator(server)]) {
      expect((await other.call('GET /addresses')).items).toEqual([]);
      expect(await other.refusal('PATCH /addresses/:id', { params, body: {} })).toMatchObject({
        status: 404,
      });
      expect(await other.refusal('DELETE /addresses/:id', { params })).toMatchObject({
        status: 404,
      });
    }
    expect((await owner.call('GET /addresses')).items).toHaveLength(1);
  });
});

describe('deleting an account', () => {
  it('waits for open orders, warns of the wallet, and keeps the figures without the person', async () => {
    const [store, email] = [await makeSeller(server), newEmail()];
    const shopper = await signIn(server, { email });
    await topUp(shopper, 5_000);
    const order = await placeOrder(shopper, [productLine(await makeProduct(store))], {
      note: 'Ring twice',
    });
    await shopper.call('POST /support/threads', { body: { body: 'My door code is 4417' } });
    const forfeit = { query: { forfeitWallet: 'true' } } as const;

    expect(await shopper.call('GET /me/deletion')).toEqual({
      openOrders: 1,
      openRefunds: 0,
      wallets: [{ country: 'JO', balanceMinor: 5_000 }],
    });
    expect(await shopper.refusal('DELETE /me', forfeit)).toMatchObject({
      code: 'account_has_open_orders',
    });
    expect(await store.refusal('DELETE /me')).toMatchObject({ code: 'account_has_open_orders' });
    await deliver(store, order);
    expect(await shopper.refusal('DELETE /me')).toMatchObject({ code: 'account_has_balance' });
    await shopper.call('DELETE /me', forfeit);

    expect(await shopper.refusal('GET /me')).toMatchObject({ status: 401 });
    await server.advance({ hours: 48 });
    expect(await readOrder(store, order)).toMatchObject({
      status: 'completed',
      totalMinor: order.totalMinor,
      address: null,
      note: null,
      shopper: { name: '', phone: null },
    });
    expect((await (await operator(server)).call('GET /operator/support/threads')).items).toEqual(
      [],
    );
    const returning = await signIn(server, { email });
    expect(returning.user.id).not.toBe(shopper.user.id);
    expect(await returning.call('GET /wallet')).toMatchObject({ balanceMinor: 0 });
  });

  it('closes a business for good and erases its documents', async () => {
    const [owner, staff] = [await signIn(server), await operator(server)];
    const document = await uploadPhoto(owner, 'document');
    const { id } = await owner.call('POST /sellers', {
      body: application({ docPaths: [document] }),
    });
    const verify = { params: { id }, body: { status: 'verified' } } as const;
    await staff.call('POST /operator/sellers/:id/decision', verify);
    const product = await makeProduct(owner);
    const order = await placeOrder(await signIn(server), [productLine(product)]);
    await act(owner, order, 'reject');

    await owner.call('DELETE /me');
    await server.advance({ minutes: 1 });

    const page = { params: { id: product.id }, query: { country: 'JO' } } as const;
    expect(await server.refusal('GET /products/:id', page)).toMatchObject({ status: 404 });
    expect(await staff.refusal('POST /operator/sellers/:id/decision', verify)).toMatchObject({
      status: 404,
    });
    expect(await server.context.files.get(document.replace('/api/', ''))).toBeNull();
  });
});
