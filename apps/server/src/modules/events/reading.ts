import type { HeldEvent } from '@city-market/core/api/events';
import { countries, type CountryCode } from '@city-market/core/countries';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { found } from '../../platform/http/api-error';
import { listedSeller, shownIn } from '../listings';
import { sellers } from '../sellers';
import { events, type EventRow } from './tables';

const typesOnSale = sql<HeldEvent['ticketTypes']>`(
  select json_agg(json_build_object(
    'id', t.id, 'eventId', t.event_id, 'name', t.name, 'priceMinor', t.price_minor,
    'quantity', t.quantity, 'sold', t.sold, 'remaining', t.quantity - t.sold
  ) order by t.position)
  from ticket_types t where t.event_id = events.id and t.active
)`;

export interface EventRecord {
  event: EventRow;
  seller: HeldEvent['seller'];
  ticketTypes: HeldEvent['ticketTypes'];
}

export function readEvents(
  db: Database,
  { where, order = [], limit }: { where: SQL | undefined; order?: SQL[]; limit: number },
): Promise<EventRecord[]> {
  return db
    .select({ event: events, seller: listedSeller, ticketTypes: typesOnSale })
    .from(events)
    .innerJoin(sellers, eq(sellers.id, events.sellerId))
    .where(where)
    .orderBy(...order)
    .limit(limit);
}

export function presentEvent({ event, seller, ticketTypes }: EventRecord, now: Date): HeldEvent {
  const { cancelledAt, searchText: _searchText, ...fields } = event;
  const timing = event.startsAt > now ? 'upcoming' : 'started';
  return {
    ...fields,
    seller,
    ticketTypes,
    currency: countries[event.country].currency,
    status: cancelledAt ? 'cancelled' : timing,
  };
}

async function readEvent(db: Database, now: Date, where: SQL | undefined): Promise<HeldEvent> {
  const [record] = await readEvents(db, { where, limit: 1 });
  return presentEvent(found(record), now);
}

export function getEvent(
  db: Database,
  now: Date,
  country: CountryCode,
  id: string,
): Promise<HeldEvent> {
  return readEvent(db, now, and(shownIn(country, events), eq(events.id, id)));
}

export function getOwnEvent(
  db: Database,
  now: Date,
  sellerId: string,
  id: string,
): Promise<HeldEvent> {
  return readEvent(db, now, and(eq(events.sellerId, sellerId), eq(events.id, id)));
}

export async function findEvent(db: Database, id: string): Promise<EventRow | undefined> {
  const [event] = await db.select().from(events).where(eq(events.id, id));
  return event;
}
