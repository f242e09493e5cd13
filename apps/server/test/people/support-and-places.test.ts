import { isInCountry } from '@city-market/core/borders';
import type { CountryCode } from '@city-market/core/countries';
import Fastify from 'fastify';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import gazetteer from '../../src/modules/geo/towns.json';
import { makeProduct } from '../support/catalogue';
import { listen } from '../support/live';
import { placeOrder, productLine } from '../support/ordering';
import { makeSeller, operator, signIn } from '../support/people';
import { useServer } from '../support/server';

const server = useServer();

describe('support', () => {
  it('carries a conversation both ways, live, and reopens it when the shopper writes again', async () => {
    const [shopper, staff] = [
      await signIn(server, { lang: 'ar', name: 'لينا' }),
      await operator(server),
    ];
    const [heard, staffHeard] = [await listen(shopper), await listen(staff)];
    const { id } = await shopper.call('POST /support/threads', { body: { body: 'أين طلبي؟' } });
    const params = { id };
    const inbox = async (query = {}) =>
      (await staff.call('GET /operator/support/threads', { query })).items;

    expect(await inbox({ lang: 'ar' })).toMatchObject([
      { id, userName: 'لينا', preview: 'أين طلبي؟' },
    ]);
    expect(await inbox({ lang: 'en' })).toEqual([]);
    await staff.call('POST /support/threads/:id/messages', {
      params,
      body: { body: 'في الطريق <b>' },
    });
    await expect
      .poll(() => heard.messages)
      .toContainEqual({ type: 'support', threadId: id, fromOperator: true });
    await expect
      .poll(() => staffHeard.messages)
      .toContainEqual({ type: 'support', threadId: id, fromOperator: false });

    await staff.call('PATCH /operator/support/threads/:id', { params, body: { status: 'closed' } });
    expect(await inbox()).toEqual([]);
    expect(await inbox({ status: 'closed' })).toMatchObject([{ id, lastFromOperator: true }]);
    const long = `a${'🙂'.repeat(200)}`;
    await shopper.call('POST /support/threads/:id/messages', { params, body: { body: long } });
    expect(await inbox()).toMatchObject([{ id, preview: `a${'🙂'.repeat(139)}` }]);

    const newest = await shopper.call('GET /support/threads/:id/messages', {
      params,
      query: { limit: 2 },
    });
    const older = await shopper.call('GET /support/threads/:id/messages', {
      params,
      query: { cursor: newest.nextCursor ?? '' },
    });
    expect([...newest.items, ...older.items].map((message) => message.body)).toEqual([
      long,
      'في الطريق <b>',
      'أين طلبي؟',
    ]);
  });

  it('starts from one’s own order only, and is closed to everyone else', async () => {
    const [shopper, store, stranger] = [
      await signIn(server),
      await makeSeller(server),
      await signIn(server),
    ];
    const order = await placeOrder(shopper, [productLine(await makeProduct(store))]);
    const body = { body: 'It is late', orderId: order.id };
    const thread = await shopper.call('POST /support/threads', { body });
    const params = { id: thread.id };

    expect(thread).toMatchObject({ orderReference: order.reference, lang: 'en', status: 'open' });
    expect(await stranger.refusal('POST /support/threads', { body })).toMatchObject({
      status: 404,
    });
    for (const other of [stranger, store]) {
      expect((await other.call('GET /support/threads')).items).toEqual([]);
      expect(await other.refusal('GET /support/threads/:id', { params })).toMatchObject({
        status: 404,
      });
      expect(await other.refusal('GET /support/threads/:id/messages', { params })).toMatchObject({
        status: 404,
      });
      expect(
        await other.refusal('POST /support/threads/:id/messages', {
          params,
          body: { body: 'Hello' },
        }),
      ).toMatchObject({ status: 404 });
    }
  });
});

async function describePin(lat: number, lng: number, language = 'en') {
  const response = await fetch(`${server.url}/api/geo/reverse?lat=${lat}&lng=${lng}`, {
    headers: { 'accept-language': language },
  });
  return response.json();
}

describe('describing a pin', () => {
  it.each([
    [31.9425, 35.885, 'ar', { line: 'عبدون', city: 'Amman', country: 'JO' }],
    [30.06, 31.221, 'en', { line: 'Zamalek', city: 'Cairo', country: 'EG' }],
    [35.7, -0.63, 'ar', { line: 'وهران', city: 'Oran', country: 'DZ' }],
    [29.2, 25.52, 'en', { line: expect.stringMatching(/^S[iī]wa/), country: 'EG' }],
    [48.85, 2.35, 'en', { code: 'invalid_input' }],
  ])('names the nearest known place to %d, %d', async (lat, lng, language, expected) => {
    expect(await describePin(lat, lng, language)).toMatchObject(expected);
  });

  it('has every known town inside its country’s outline', () => {
    expect(gazetteer.towns.length).toBeGreaterThan(700);
    expect(
      gazetteer.towns.filter((town) => !isInCountry(town, town.country as CountryCode)),
    ).toEqual([]);
  });

  describe('with Nominatim', () => {
    const nominatim = Fastify();
    let answer: { status: number; body: object };
    let asked: unknown;
    nominatim.get('/reverse', (request, reply) => {
      asked = request.query;
      return reply.code(answer.status).send(answer.body);
    });
    beforeAll(async () => {
      server.context.settings.nominatimUrl = await nominatim.listen({ host: '127.0.0.1', port: 0 });
    });
    afterAll(() => nominatim.close());

    it('gives the street, in the language of the request', async () => {
      const address = {
        house_number: '12',
        road: 'شارع الرينبو',
        suburb: 'جبل عمان',
        city: 'عمان',
      };
      answer = { status: 200, body: { address } };
      expect(await describePin(31.95, 35.92, 'ar')).toMatchObject({
        line: '12 شارع الرينبو، جبل عمان',
        city: 'Amman',
      });
      expect(asked).toMatchObject({
        format: 'jsonv2',
        lat: '31.95',
        lon: '35.92',
        'accept-language': 'ar',
      });
    });

    it.each([
      [200, { error: 'Unable to geocode' }],
      [503, {}],
    ])('falls back to the nearest known place on %i %j', async (status, body) => {
      answer = { status, body };
      expect(await describePin(31.95, 35.92)).toMatchObject({ line: 'Jabal Amman', city: 'Amman' });
    });
  });
});
