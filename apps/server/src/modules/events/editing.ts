import type { EventChanges, HeldEvent, NewEvent } from '@city-market/core/api/events';
import { isInCountry } from '@city-market/core/borders';
import { searchKey } from '@city-market/core/search-text';
import { eventRunsMs } from '@city-market/core/tickets';
import { and, eq } from 'drizzle-orm';
import { newId } from '../../platform/database/columns';
import type { Work } from '../../platform/database/transaction';
import { ApiError, found, invalidFields } from '../../platform/http/api-error';
import { requireListingRights } from '../listings';
import { getOwnEvent } from './reading';
import { assertUpcoming } from './seats';
import { events, type EventRow } from './tables';
import { lockTicketTypes, setTicketTypes } from './ticket-types';

function assertCanHappen(
  event: Pick<EventRow, 'startsAt' | 'lat' | 'lng' | 'country'>,
  now: Date,
): void {
  if (event.startsAt <= now) throw invalidFields({ startsAt: 'in_the_past' });
  if (!isInCountry(event, event.country)) throw invalidFields({ lat: 'outside_country' });
}

function searchTextOf({ title, venue }: Pick<EventRow, 'title' | 'venue'>): string {
  return searchKey(`${title} ${venue}`);
}

function isOver(event: EventRow, now: Date): boolean {
  return event.startsAt.getTime() + eventRunsMs <= now.getTime();
}

async function lockOwnEvent(work: Work, sellerId: string, id: string): Promise<EventRow> {
  const [event] = await work.db
    .select()
    .from(events)
    .where(and(eq(events.id, id), eq(events.sellerId, sellerId), eq(events.active, true)))
    .for('no key update');
  return found(event);
}

async function save(work: Work, { id, ...event }: EventRow): Promise<HeldEvent> {
  await work.db
    .update(events)
    .set({ ...event, searchText: searchTextOf(event) })
    .where(eq(events.id, id));
  return getOwnEvent(work.db, work.now, event.sellerId, id);
}

export async function createEvent(
  work: Work,
  sellerId: string,
  { ticketTypes, description = '', photos = [], ...fields }: NewEvent,
): Promise<HeldEvent> {
  const { country } = await requireListingRights(work.db, sellerId, photos);
  const event = { ...fields, id: newId(), sellerId, country, description, photos };
  assertCanHappen(event, work.now);
  await work.db.insert(events).values({ ...event, searchText: searchTextOf(event) });
  await setTicketTypes(work, event.id, ticketTypes);
  return getOwnEvent(work.db, work.now, sellerId, event.id);
}

export async function updateEvent(
  work: Work,
  sellerId: string,
  id: string,
  { ticketTypes, ...changes }: EventChanges,
): Promise<HeldEvent> {
  const before = await lockOwnEvent(work, sellerId, id);
  await requireListingRights(work.db, sellerId, changes.photos);
  assertUpcoming(before, work.now);
  const event = { ...before, ...changes };
  assertCanHappen(event, work.now);
  if (ticketTypes) await setTicketTypes(work, id, ticketTypes);
  return save(work, event);
}

/** Ends sales and admission. Refunding the orders is the caller's to do. */
export async function markEventCancelled(work: Work, sellerId: string, id: string): Promise<void> {
  const event = await lockOwnEvent(work, sellerId, id);
  if (event.cancelledAt) return;
  if (isOver(event, work.now)) throw new ApiError('event_over');
  await save(work, { ...event, cancelledAt: work.now });
}

export async function deleteEvent(work: Work, sellerId: string, id: string): Promise<HeldEvent> {
  const event = await lockOwnEvent(work, sellerId, id);
  const hasSales = (await lockTicketTypes(work, id)).some((type) => type.sold > 0);
  if (hasSales && !event.cancelledAt && !isOver(event, work.now)) {
    throw new ApiError('event_has_sales');
  }
  return save(work, { ...event, active: false });
}
