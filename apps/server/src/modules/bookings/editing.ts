import type { HeldService, NewService, ServiceChanges } from '@city-market/core/api/bookings';
import { searchKey } from '@city-market/core/search-text';
import { serviceTypeNames } from '@city-market/core/service-types';
import { and, eq } from 'drizzle-orm';
import { newId } from '../../platform/database/columns';
import type { Work } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import { requireListingRights } from '../listings';
import { getOwnService } from './listing';
import { services, type ServiceRow } from './tables';

function searchTextOf({ title, type }: Pick<ServiceRow, 'title' | 'type'>): string {
  return searchKey([title, ...Object.values(serviceTypeNames[type])].join(' '));
}

export async function createService(
  work: Work,
  sellerId: string,
  { description = '', photos = [], closedDates = [], atHome = false, ...fields }: NewService,
): Promise<HeldService> {
  const { country } = await requireListingRights(work.db, sellerId, photos);
  const id = newId();
  await work.db.insert(services).values({
    ...fields,
    id,
    sellerId,
    country,
    description,
    photos,
    closedDates,
    atHome,
    searchText: searchTextOf(fields),
    createdAt: work.now,
  });
  return getOwnService(work.db, sellerId, id);
}

async function lockOwnService(work: Work, sellerId: string, id: string): Promise<ServiceRow> {
  const [service] = await work.db
    .select()
    .from(services)
    .where(and(eq(services.id, id), eq(services.sellerId, sellerId), eq(services.active, true)))
    .for('no key update');
  return found(service);
}

/** Booked slots keep their own start and end, so no edit touches them. */
export async function updateService(
  work: Work,
  sellerId: string,
  id: string,
  changes: ServiceChanges,
): Promise<HeldService> {
  const before = await lockOwnService(work, sellerId, id);
  await requireListingRights(work.db, sellerId, changes.photos);
  await work.db
    .update(services)
    .set({ ...changes, searchText: searchTextOf({ ...before, ...changes }) })
    .where(eq(services.id, id));
  return getOwnService(work.db, sellerId, id);
}

export async function deleteService(
  work: Work,
  sellerId: string,
  id: string,
): Promise<HeldService> {
  await lockOwnService(work, sellerId, id);
  await work.db.update(services).set({ active: false }).where(eq(services.id, id));
  return getOwnService(work.db, sellerId, id);
}
