import type { EventQuery, HeldEvent } from '@city-market/core/api/events';
import { id, instant, latitude, longitude } from '@city-market/core/api/fields';
import type { CountryCode } from '@city-market/core/countries';
import { distanceKm, type Point } from '@city-market/core/distance';
import { eventRunsMs } from '@city-market/core/tickets';
import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import {
  newestFirst,
  oldestFirst,
  readCursor,
  toPage,
  type Keyset,
  type Page,
  type PageRequest,
} from '../../platform/database/paging';
import { invalidFields } from '../../platform/http/api-error';
import { matchesSearch, shownIn } from '../listings';
import { presentEvent, readEvents } from './reading';
import { events, type EventRow } from './tables';

interface Sorting extends Keyset {
  keyOf(event: EventRow): unknown[];
}

/** Grows with the great-circle distance, which is all that sorting needs. */
function remoteness(origin: Point, lat: unknown, lng: unknown): SQL {
  return sql`sind((${lat}::float8 - ${origin.lat}) / 2) ^ 2
    + cosd(${lat}::float8) * cosd(${origin.lat}) * sind((${lng}::float8 - ${origin.lng}) / 2) ^ 2`;
}

function nearestFirst(origin: Point, cursor: string | undefined): Sorting {
  const key = readCursor(cursor, z.tuple([latitude, longitude, instant, id]));
  const sortKey = sql`${remoteness(origin, events.lat, events.lng)}, ${events.startsAt}, ${events.id}`;
  return {
    after:
      key &&
      sql`(${sortKey}) > (${remoteness(origin, key[0], key[1])}, ${key[2].toISOString()}, ${key[3]})`,
    order: [sortKey],
    keyOf: (event) => [event.lat, event.lng, event.startsAt, event.id],
  };
}

function startKey(event: EventRow): unknown[] {
  return [event.startsAt, event.id];
}

function soonestFirst(cursor: string | undefined): Sorting {
  return { ...oldestFirst(events.startsAt, events.id, cursor), keyOf: startKey };
}

function latestFirst(cursor: string | undefined): Sorting {
  return { ...newestFirst(events.startsAt, events.id, cursor), keyOf: startKey };
}

async function readPage(
  db: Database,
  now: Date,
  { where, sorting, limit }: { where: SQL | undefined; sorting: Sorting; limit: number },
): Promise<Page<HeldEvent>> {
  const records = await readEvents(db, {
    where: and(eq(events.active, true), where, sorting.after),
    order: sorting.order,
    limit: limit + 1,
  });
  const { items, nextCursor } = toPage(records, limit, ({ event }) => sorting.keyOf(event));
  return { items: items.map((record) => presentEvent(record, now)), nextCursor };
}

function originOf({ lat, lng }: EventQuery): Point | undefined {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat === undefined && lng === undefined) return undefined;
  throw invalidFields({ [lat === undefined ? 'lat' : 'lng']: 'required' });
}

function startingAfter(time: Date): SQL | undefined {
  return and(gt(events.startsAt, time), isNull(events.cancelledAt));
}

export async function listEvents(
  db: Database,
  now: Date,
  country: CountryCode,
  query: EventQuery,
): Promise<Page<HeldEvent & { distanceKm: number | null }>> {
  const origin = originOf(query);
  const { items, nextCursor } = await readPage(db, now, {
    where: and(
      shownIn(country, events),
      startingAfter(now),
      query.sellerId ? eq(events.sellerId, query.sellerId) : undefined,
      matchesSearch(query.q, events.searchText),
    ),
    sorting: origin ? nearestFirst(origin, query.cursor) : soonestFirst(query.cursor),
    limit: query.limit,
  });
  return {
    items: items.map((event) => ({
      ...event,
      distanceKm: origin ? distanceKm(origin, event) : null,
    })),
    nextCursor,
  };
}

export function listOwnEvents(
  db: Database,
  now: Date,
  sellerId: string,
  { when, cursor, limit }: PageRequest & { when: 'current' | 'past' },
): Promise<Page<HeldEvent>> {
  const current = startingAfter(new Date(now.getTime() - eventRunsMs));
  return readPage(db, now, {
    where: and(eq(events.sellerId, sellerId), when === 'current' ? current : sql`not ${current}`),
    sorting: when === 'current' ? soonestFirst(cursor) : latestFirst(cursor),
    limit,
  });
}
