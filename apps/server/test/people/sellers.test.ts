import { randomBytes } from 'node:crypto';
import { limits } from '@city-market/core/limits';
import { photoOf } from '@city-market/core/photos';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, it } from 'vitest';
import { adjustSellerRating } from '../../src/modules/sellers';
import { transact } from '../../src/platform/database/transaction';
import { listen } from '../support/live';
import {
  application,
  makeSeller,
  operator,
  picture,
  sendFile,
  signIn,
  uploadPhoto,
  type Person,
} from '../support/people';
import { useServer } from '../support/server';

const server = useServer();

function download(path: string, reader?: Person) {
  return fetch(server.url + path, {
    headers: reader ? { authorization: `Bearer ${reader.token}` } : {},
  });
}

async function bytesAt(path: string) {
  return Buffer.from(await (await download(path)).arrayBuffer());
}

async function decide(id: string, body: object) {
  return (await operator(server)).call('POST /operator/sellers/:id/decision', {
    params: { id },
    body,
  });
}

describe('uploads', () => {
  it('turns a phone’s photo upright, shrinks it and drops its location', async () => {
    const original = await picture(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 57/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { path } = await sendFile(await signIn(server), 'photo', original);

    const stored = await sharp(await bytesAt(path)).metadata();
    expect((await sharp(original).metadata()).exif).toBeDefined();
    expect(stored).toMatchObject({ format: 'webp', width: 1200, height: 1600 });
    expect(stored.exif).toBeUndefined();
    expect((await download(path)).headers.get('cache-control')).toContain('immutable');
    const { r, g } = thumbHashToAverageRGBA(Buffer.from(photoOf(path).thumbhash, 'base64'));
    expect(g - r).toBeGreaterThan(0.5);
  });

  it.each([
    ['PNG with transparency', () => picture().ensureAlpha(0.5).png()],
    ['16-bit grey PNG', () => picture().toColourspace('grey16').png()],
    ['CMYK JPEG', () => picture().toColourspace('cmyk').jpeg()],
    ['WebP', () => picture().webp()],
    ['AVIF', () => picture().avif()],
    ['panorama', () => picture(9000, 20).jpeg()],
  ])('takes a %s, whatever its name', async (_kind, make) => {
    const { path } = await sendFile(
      await signIn(server),
      'photo',
      await make().toBuffer(),
      'صورة.HEIC',
    );
    expect(await sharp(await bytesAt(photoOf(path).cardPath)).metadata()).toMatchObject({
      format: 'webp',
    });
  });

  it('keeps a card under 30 KB even for noise', async () => {
    const raw = { width: 480, height: 480, channels: 4 } as const;
    const noise = await sharp(randomBytes(480 * 480 * 4), { raw })
      .png()
      .toBuffer();
    const { path } = await sendFile(await signIn(server), 'photo', noise);
    expect((await bytesAt(photoOf(path).cardPath)).length).toBeLessThan(30_000);
  });

  it('refuses what is no photo, or is too large, and says which', async () => {
    const owner = await signIn(server);
    const jpeg = await picture(800, 600).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const notPhotos = [
      Buffer.alloc(0),
      Buffer.from(svg),
      Buffer.from('%PDF-1.7'),
      jpeg.subarray(0, jpeg.length / 2),
    ];
    for (const bytes of notPhotos) {
      expect(await sendFile(owner, 'photo', bytes)).toMatchObject({
        status: 400,
        code: 'unreadable_photo',
      });
    }
    // The frame header gives the height and then the width, five bytes after its marker.
    const vast = Buffer.from(jpeg);
    const size = vast.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    vast.writeUInt16BE(12_000, size);
    vast.writeUInt16BE(12_000, size + 2);
    expect(await sendFile(owner, 'photo', vast)).toMatchObject({
      status: 413,
      code: 'too_many_pixels',
    });
    expect(await sendFile(owner, 'photo', Buffer.alloc(limits.uploadBytes + 1))).toMatchObject({
      status: 413,
    });
  });

  it('shows a document only to its owner and to operators', async () => {
    const [owner, stranger] = [await signIn(server), await makeSeller(server)];
    const { path } = await sendFile(owner, 'document', Buffer.from('%PDF-1.7 licence'));
    const readers = [owner, await operator(server), stranger, undefined];
    const replies = await Promise.all(readers.map((reader) => download(path, reader)));
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 404, 401]);
    expect(replies[0]?.headers.get('cache-control')).toContain('no-store');
    expect((await download(path.replace('documents', 'photos'))).status).toBe(404);
    const params = { name: path.replace('/api/documents/', '') };
    expect(await stranger.refusal('POST /documents/:name/link', { params })).toMatchObject({
      status: 404,
    });
  });

  it('links to one document for five minutes', async () => {
    const owner = await signIn(server);
    const upload = async () =>
      (await uploadPhoto(owner, 'document')).replace('/api/documents/', '');
    const [name, other] = [await upload(), await upload()];
    const { path } = await owner.call('POST /documents/:name/link', { params: { name } });
    expect((await download(path)).status).toBe(200);
    expect((await download(path.replace(name, other))).status).toBe(404);
    expect((await download(path.replace('expires=', 'expires=9'))).status).toBe(404);
    await server.advance({ minutes: 5 });
    expect((await download(path)).status).toBe(404);
  });
});

describe('becoming a seller', () => {
  it('is pending, then rejected with a reason, then verified on a second application', async () => {
    const owner = await signIn(server, { phone: '0795550201' });
    const { messages } = await listen(owner);
    const docPaths = [await uploadPhoto(owner, 'document')];
    const body = application({ city: 'عمّان', phone: undefined, docPaths });
    const { id, ...pending } = await owner.call('POST /sellers', { body });
    const page = { params: { id }, query: { country: 'JO' } } as const;

    expect(pending).toMatchObject({
      status: 'pending',
      city: 'Amman',
      deliveryFeeMinor: 2_000,
      phone: '+962795550201',
    });
    expect(await owner.call('GET /me')).toMatchObject({ role: 'seller', sellerId: id });
    expect(await server.refusal('GET /sellers/:id', page)).toMatchObject({ status: 404 });
    expect(await owner.refusal('POST /sellers', { body })).toMatchObject({
      code: 'already_applied',
    });

    await decide(id, { status: 'rejected', reason: 'The licence has expired' });
    expect(await owner.call('GET /seller')).toMatchObject({
      status: 'rejected',
      reason: 'The licence has expired',
    });
    const abroad = { body: application({ country: 'EG' }) };
    expect(await owner.refusal('POST /sellers', abroad)).toMatchObject({
      code: 'business_country_fixed',
    });
    expect(await owner.call('POST /sellers', { body })).toMatchObject({
      id,
      status: 'pending',
      reason: null,
    });

    await decide(id, { status: 'verified' });
    const shown = await server.call('GET /sellers/:id', page);
    expect(
      Object.keys(shown).filter((key) => ['docPaths', 'transferAlias', 'ownerId'].includes(key)),
    ).toEqual([]);
    await expect
      .poll(() => messages)
      .toMatchObject([{ status: 'rejected' }, { status: 'verified' }]);
  });

  it('refuses someone else’s documents, a public photo as a document, and a pin abroad', async () => {
    const owner = await signIn(server);
    const faults = [
      { docPaths: [await uploadPhoto(await signIn(server), 'document')] },
      { docPaths: [await uploadPhoto(owner)] },
      { lat: 30.04, lng: 31.23 },
    ];
    for (const fault of faults) {
      const { fields } = await owner.refusal('POST /sellers', { body: application(fault) });
      expect(Object.keys(fields ?? {})).toEqual(Object.keys(fault).slice(0, 1));
    }
    expect(await owner.call('GET /me')).toMatchObject({ role: 'shopper', sellerId: null });
  });

  it('makes one business of two simultaneous applications', async () => {
    const owner = await signIn(server);
    const outcomes = await Promise.all(
      [1, 2].map(() => owner.attempt('POST /sellers', { body: application() })),
    );
    expect(outcomes.map((outcome) => outcome.status).sort()).toEqual([200, 409]);
  });

  it('does not let a suspended seller apply their way back', async () => {
    const owner = await makeSeller(server);
    await decide(owner.seller.id, { status: 'suspended', reason: 'Complaints' });
    expect(await owner.refusal('POST /sellers', { body: application() })).toMatchObject({
      status: 409,
    });
  });

  it('changes only the settings that are sent, and never its own standing', async () => {
    const owner = await makeSeller(server, { transferAlias: 'rainbow', deliveryRadiusKm: 7.5 });
    await owner.attempt('PATCH /seller', { body: { tier: 'gold' } });
    const body = { paused: true, transferAlias: null, phone: '06 200 1234' };
    expect(await owner.call('PATCH /seller', { body })).toMatchObject({
      paused: true,
      acceptsTransfer: false,
      phone: '+96262001234',
      deliveryRadiusKm: 7.5,
      tier: 'standard',
    });
    const { fields } = await owner.refusal('PATCH /seller', { body: { transferAlias: 'my shop' } });
    expect(fields).toHaveProperty('transferAlias');
  });
});

describe('the sellers list', () => {
  it('puts Gold first and then rating, across pages, and only verified sellers of the country', async () => {
    async function open(name: string, stars: number[], options = {}) {
      const { seller } = await makeSeller(server, { country: 'DZ', name, ...options });
      const change = { sum: stars.reduce((sum, count) => sum + count, 0), count: stars.length };
      await transact(server.context, (work) => adjustSellerRating(work, seller.id, change));
      return seller;
    }
    await open('Good', [4, 4, 5], { city: 'وهران', category: 'Fashion' });
    await open('Gold', [2], { tier: 'gold' });
    await open('Best', [5]);
    await open('As good', [5, 4, 4]);
    await open('Unrated', []);
    await open('Pending', [5], { status: 'pending' });
    await decide((await open('Suspended', [5])).id, { status: 'suspended' });

    async function names(filters = {}, cursor?: string): Promise<string[]> {
      const page = await server.call('GET /sellers', {
        query: { country: 'DZ', limit: 1, cursor, ...filters },
      });
      return [
        ...page.items.map((seller) => seller.name),
        ...(page.nextCursor ? await names(filters, page.nextCursor) : []),
      ];
    }
    expect(await names()).toEqual(['Gold', 'Best', 'As good', 'Good', 'Unrated']);
    expect(await names({ city: 'oran' })).toEqual(['Good']);
    expect(await names({ category: 'fashion' })).toEqual(['Good']);
  });
});

describe('the operator’s queue and log', () => {
  it('lists the longest waiting first, with who applied', async () => {
    for (const name of ['مكتبة الأمل', 'مخبز الامل'])
      await makeSeller(server, { name, status: 'pending' });
    const { items } = await (
      await operator(server)
    ).call('GET /operator/sellers', { query: { q: 'الامل' } });
    expect(items).toMatchObject([
      { name: 'مكتبة الأمل', owner: { name: 'Sami Khoury' } },
      { name: 'مخبز الامل' },
    ]);
  });

  it('records each decision once, with who made it', async () => {
    const { seller } = await makeSeller(server, { tier: 'gold' });
    await decide(seller.id, { status: 'verified', tier: 'gold' });
    expect(await decide(seller.id, { status: 'suspended', reason: 'Complaints' })).toMatchObject({
      tier: 'gold',
    });
    const staff = await operator(server);
    const { items } = await staff.call('GET /operator/decisions', {
      query: { subjectId: seller.id },
    });
    expect(items).toMatchObject([
      {
        action: 'seller_suspended',
        note: 'Complaints',
        operatorId: staff.user.id,
        operatorName: 'Omar Nasser',
      },
      { action: 'seller_made_gold' },
      { action: 'seller_verified', subjectLabel: seller.name },
    ]);
  });
});
