import type { SellerApplication, SellerSettings } from '@city-market/core/api/sellers';
import { isInCountry } from '@city-market/core/borders';
import { canonicalCity } from '@city-market/core/cities';
import { countries } from '@city-market/core/countries';
import { parsePhone } from '@city-market/core/phone';
import { searchKey } from '@city-market/core/search-text';
import { parseTransferAlias } from '@city-market/core/transfer-alias';
import { eq, sql } from 'drizzle-orm';
import type { Work } from '../../platform/database/transaction';
import { ApiError, found, invalidFields } from '../../platform/http/api-error';
import { lockUser, updateUser, validField, type UserRow } from '../accounts';
import { assertOwnUploads } from '../uploads';
import { sellers, type SellerRow } from './tables';

type SellerChanges = Partial<typeof sellers.$inferInsert>;

export async function lockSeller(work: Work, sellerId: string): Promise<SellerRow> {
  const [seller] = await work.db
    .select()
    .from(sellers)
    .where(eq(sellers.id, sellerId))
    .for('no key update');
  return found(seller);
}

export async function writeSeller(
  work: Work,
  sellerId: string,
  changes: SellerChanges,
): Promise<SellerRow> {
  const [seller] = await work.db
    .update(sellers)
    .set(changes)
    .where(eq(sellers.id, sellerId))
    .returning();
  return found(seller);
}

async function cleanSettings(
  work: Work,
  { ownerId, country }: Pick<SellerRow, 'ownerId' | 'country'>,
  settings: SellerSettings,
): Promise<SellerSettings> {
  const { logoPath, phone, transferAlias } = settings;
  const clean = { ...settings };
  if (logoPath) await assertOwnUploads(work.db, ownerId, 'photo', [logoPath], 'logoPath');
  if (phone) clean.phone = validField('phone', parsePhone(phone, country));
  if (transferAlias === '') clean.transferAlias = null;
  if (transferAlias) {
    clean.transferAlias = validField('transferAlias', parseTransferAlias(transferAlias, country));
  }
  return clean;
}

/** What a business starts with in its country, until the owner says otherwise. */
function startingSettings(
  owner: UserRow,
  { country }: SellerApplication,
): SellerSettings & { deliveryFeeMinor: number } {
  const ownPhone = parsePhone(owner.phone ?? '', country);
  return {
    deliveryFeeMinor: countries[country].defaultDeliveryFeeMinor,
    phone: ownPhone.ok ? ownPhone.value : null,
  };
}

async function applyAgain(
  work: Work,
  sellerId: string,
  application: SellerChanges,
): Promise<SellerRow> {
  const current = await lockSeller(work, sellerId);
  if (current.status !== 'rejected') throw new ApiError('already_applied');
  // Listings and orders are priced in the business's currency, so it cannot move abroad.
  if (current.country !== application.country) throw new ApiError('business_country_fixed');
  return writeSeller(work, sellerId, { ...application, status: 'pending', reason: null });
}

export async function applyToSell(
  work: Work,
  userId: string,
  application: SellerApplication,
): Promise<SellerRow> {
  const { name, kind, category, country, city, lat, lng, docPaths, ...settings } = application;
  if (!isInCountry({ lat, lng }, country)) throw invalidFields({ lat: 'outside_country' });
  const owner = await lockUser(work, userId);
  await assertOwnUploads(work.db, userId, 'document', docPaths, 'docPaths');
  const details = {
    ...(await cleanSettings(work, { ownerId: userId, country }, settings)),
    ...{ name, kind, category, country, lat, lng },
    searchKey: searchKey(name),
    city: canonicalCity(city),
    docPaths: [...new Set(docPaths)],
    appliedAt: work.now,
  };

  const seller = owner.sellerId
    ? await applyAgain(work, owner.sellerId, details)
    : await openBusiness(work, owner, { ...startingSettings(owner, application), ...details });
  work.tell('operators', { type: 'seller', sellerId: seller.id, status: seller.status });
  return seller;
}

async function openBusiness(
  work: Work,
  owner: UserRow,
  details: Omit<typeof sellers.$inferInsert, 'ownerId'>,
): Promise<SellerRow> {
  const [row] = await work.db
    .insert(sellers)
    .values({ ...details, ownerId: owner.id })
    .returning();
  const seller = found(row);
  const role = owner.role === 'operator' ? 'operator' : 'seller';
  await updateUser(work.db, owner.id, { role, sellerId: seller.id });
  return seller;
}

export async function updateSellerSettings(
  work: Work,
  sellerId: string,
  settings: SellerSettings,
): Promise<SellerRow> {
  const seller = await lockSeller(work, sellerId);
  if (Object.keys(settings).length === 0) return seller;
  return writeSeller(work, sellerId, await cleanSettings(work, seller, settings));
}

/** A new review adds its stars and 1; an edit adds the difference; a deletion takes both away. */
export async function adjustSellerRating(
  work: Work,
  sellerId: string,
  change: { sum: number; count: number },
): Promise<void> {
  await work.db
    .update(sellers)
    .set({
      ratingSum: sql`${sellers.ratingSum} + ${change.sum}`,
      ratingCount: sql`${sellers.ratingCount} + ${change.count}`,
    })
    .where(eq(sellers.id, sellerId));
}

/** Hides the business for good. Its name stays, since it is on other people's receipts. */
export async function closeBusiness(work: Work, sellerId: string): Promise<void> {
  await writeSeller(work, sellerId, {
    status: 'suspended',
    closedAt: work.now,
    description: '',
    logoPath: null,
    phone: null,
    transferAlias: null,
    docPaths: [],
    reason: null,
  });
}
