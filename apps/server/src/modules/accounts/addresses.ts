import type { NewAddress } from '@city-market/core/api/accounts';
import { countryAt } from '@city-market/core/borders';
import { canonicalCity, findCity } from '@city-market/core/cities';
import type { CountryCode } from '@city-market/core/countries';
import { parsePhone } from '@city-market/core/phone';
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { ApiError, found, invalidFields } from '../../platform/http/api-error';
import { validField } from './contact';
import { addresses, type AddressRow, type UserRow } from './tables';
import { lockUser } from './users';

const addressesPerUser = 100;

type Place = Pick<AddressRow, 'lat' | 'lng' | 'pinned' | 'country'>;

function placeOf(user: UserRow, { city, lat, lng }: NewAddress): Place {
  const pinned = lat !== undefined && lng !== undefined;
  const point = pinned ? { lat, lng } : findCity(city);
  const halfPinned = !pinned && (lat ?? lng) !== undefined;
  if (!point || halfPinned)
    throw invalidFields({ [lat === undefined ? 'lat' : 'lng']: 'required' });
  const country = countryAt(point, user.country);
  if (!country) throw invalidFields({ lat: 'outside_country' });
  return { lat: point.lat, lng: point.lng, pinned, country };
}

/** A number of the address's country, or of the user's own when they are sending to another. */
function contactPhone(user: UserRow, country: CountryCode, typed: string | undefined): string {
  if (typed === undefined && user.phone) return user.phone;
  const local = parsePhone(typed ?? '', country);
  return validField('phone', local.ok ? local : parsePhone(typed ?? '', user.country));
}

function detailsOf(
  user: UserRow,
  address: NewAddress,
): Omit<AddressRow, 'id' | 'userId' | 'isDefault'> {
  const place = placeOf(user, address);
  const phone = contactPhone(user, place.country, address.phone);
  return {
    label: address.label,
    line: address.line,
    city: canonicalCity(address.city),
    phone,
    ...place,
  };
}

export function listAddresses(db: Database, userId: string): Promise<AddressRow[]> {
  return db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.isDefault), desc(addresses.id));
}

export async function findOwnAddress(
  db: Database,
  userId: string,
  id: string,
): Promise<AddressRow | undefined> {
  const [address] = await db
    .select()
    .from(addresses)
    .where(and(eq(addresses.id, id), eq(addresses.userId, userId)));
  return address;
}

async function clearDefault(work: Work, userId: string): Promise<void> {
  await work.db
    .update(addresses)
    .set({ isDefault: false })
    .where(and(eq(addresses.userId, userId), eq(addresses.isDefault, true)));
}

export async function addAddress(
  work: Work,
  userId: string,
  address: NewAddress,
): Promise<AddressRow> {
  const details = detailsOf(await lockUser(work, userId), address);
  const count = await work.db.$count(addresses, eq(addresses.userId, userId));
  if (count >= addressesPerUser) throw new ApiError('too_many_addresses');
  if (address.isDefault) await clearDefault(work, userId);
  const [added] = await work.db
    .insert(addresses)
    .values({ ...details, userId, isDefault: count === 0 || address.isDefault })
    .returning();
  return found(added);
}

/** The default moves only by choosing another, so that there is always exactly one. */
export async function changeAddress(
  work: Work,
  userId: string,
  id: string,
  changes: Partial<NewAddress>,
): Promise<AddressRow> {
  const user = await lockUser(work, userId);
  const current = found(await findOwnAddress(work.db, userId, id));
  const { label, line, city, lat, lng } = current;
  const pin = current.pinned ? { lat, lng } : {};
  const merged = { label, line, city, ...pin, ...changes };
  // A saved number stays good, even if its owner has changed country since.
  const phoneKept = changes.phone === undefined || changes.phone === current.phone;
  const details = phoneKept
    ? detailsOf({ ...user, phone: current.phone }, { ...merged, phone: undefined })
    : detailsOf(user, merged);

  if (changes.isDefault) await clearDefault(work, userId);
  const [changed] = await work.db
    .update(addresses)
    .set({ ...details, isDefault: current.isDefault || changes.isDefault })
    .where(eq(addresses.id, id))
    .returning();
  return found(changed);
}

export async function removeAddress(work: Work, userId: string, id: string): Promise<void> {
  await lockUser(work, userId);
  const removed = found(await findOwnAddress(work.db, userId, id));
  await work.db.delete(addresses).where(eq(addresses.id, id));
  const [newest] = removed.isDefault ? await listAddresses(work.db, userId) : [];
  if (newest) {
    await work.db.update(addresses).set({ isDefault: true }).where(eq(addresses.id, newest.id));
  }
}
