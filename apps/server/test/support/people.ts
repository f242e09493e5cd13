import { randomUUID } from 'node:crypto';
import type { NewAddress, User } from '@city-market/core/api/accounts';
import type { Business, SellerApplication } from '@city-market/core/api/sellers';
import type { UploadPurpose } from '@city-market/core/api/uploads';
import { cities } from '@city-market/core/cities';
import type { CountryCode } from '@city-market/core/countries';
import type { Language } from '@city-market/core/language';
import type { SellerTier } from '@city-market/core/sellers';
import sharp from 'sharp';
import { Client } from './client';

export type Person = Client & { user: User; token: string };
export type Owner = Person & { seller: Business };

interface Identity {
  country?: CountryCode;
  lang?: Language;
  name?: string;
  phone?: string;
  email?: string;
}

export const examplePhones = { JO: '0790123456', EG: '01001234567', DZ: '0551234567' };

export function newEmail() {
  return `${randomUUID()}@example.com`;
}

/** Signs in a new English-speaking shopper in Jordan, unless `identity` says otherwise. */
export async function signIn(server: Client, identity: Identity = {}): Promise<Person> {
  const { country = 'JO', lang = 'en', name = 'Lina Haddad', phone, email } = identity;
  const guest = new Client(server.url);
  const body = { country, lang, ...(phone ? { phone } : { email: email ?? newEmail() }) };
  const { sandboxCode: code = '' } = await guest.call('POST /auth/code', { body });
  const { token, user } = await guest.call('POST /auth/verify', { body: { ...body, code, name } });
  return Object.assign(new Client(server.url, token), { user, token });
}

let lastOperatorSignIn: Promise<unknown> = Promise.resolve();

/** A new code replaces the one before, so sign-ins to this one account take turns. */
export function operator(server: Client): Promise<Person> {
  const identity = { email: 'operator@example.com', name: 'Omar Nasser' };
  const turn = lastOperatorSignIn.then(() => signIn(server, identity));
  lastOperatorSignIn = turn.catch(() => undefined);
  return turn;
}

export function picture(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#10b981' } });
}

export async function sendFile(
  client: Client,
  purpose: UploadPurpose,
  bytes: Buffer,
  name = 'IMG_0001.JPG',
) {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(bytes)]), name);
  const response = await fetch(`${client.url}/api/uploads?purpose=${purpose}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.token}` },
    body,
  });
  return {
    status: response.status,
    ...((await response.json()) as { path: string; code?: string }),
  };
}

export async function uploadPhoto(client: Client, purpose: UploadPurpose = 'photo') {
  const { status, path } = await sendFile(client, purpose, await picture().jpeg().toBuffer());
  if (status !== 200) throw new Error(`The upload answered ${status}`);
  return path;
}

/** An electronics store in the middle of its country's capital. */
export function application(fields: Partial<SellerApplication> = {}): SellerApplication {
  const { country = 'JO' } = fields;
  const [{ name, lat, lng }] = cities[country];
  const store = { name: 'Rainbow Electronics', kind: 'store', category: 'electronics' } as const;
  return {
    ...store,
    country,
    city: name.en,
    lat,
    lng,
    phone: examplePhones[country],
    docPaths: [],
    ...fields,
  };
}

type SellerOptions = Partial<SellerApplication> & {
  lang?: Language;
  tier?: SellerTier;
  status?: 'pending' | 'verified';
};

/** Signs in the owner of a new business, which is verified unless `status` is pending. */
export async function makeSeller(server: Client, options: SellerOptions = {}): Promise<Owner> {
  const { lang, tier, status = 'verified', ...fields } = options;
  const owner = await signIn(server, { country: fields.country, lang, name: 'Sami Khoury' });
  let seller = await owner.call('POST /sellers', { body: application(fields) });
  if (status === 'verified') {
    const input = { params: { id: seller.id }, body: { status, tier } };
    seller = await (await operator(server)).call('POST /operator/sellers/:id/decision', input);
  }
  return Object.assign(owner, { seller, user: await owner.call('GET /me') });
}

/** About two kilometres from the middle of the capital of the shopper's country. */
export async function makeAddress(shopper: Client, fields: Partial<NewAddress> = {}) {
  const { country } = await shopper.call('GET /me');
  const [{ name, lat, lng }] = cities[country];
  const place = { city: name.en, lat: lat - 0.018, lng, phone: examplePhones[country] };
  return shopper.call('POST /addresses', {
    body: { label: 'Home', line: '12 Jasmine Street', ...place, ...fields },
  });
}
