import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { ApiError, found, invalidFields } from '../../platform/http/api-error';
import { events, ticketTypes, type EventRow } from './tables';

export interface Seats {
  ticketTypeId: string;
  qty: number;
}

export interface TicketLine extends Seats {
  eventId: string;
  sellerId: string;
  title: string;
  unitPriceMinor: number;
  photo: string | null;
  venue: string;
  startsAt: Date;
}

export function assertUpcoming(event: EventRow, now: Date): void {
  if (event.cancelledAt) throw new ApiError('event_cancelled');
  if (event.startsAt <= now) throw new ApiError('event_started');
}

/** Every transaction locks ticket types in this order, so none can wait on another in a ring. */
function inLockOrder(seats: Seats[]): Seats[] {
  return seats.toSorted((a, b) => (a.ticketTypeId < b.ticketTypeId ? -1 : 1));
}

/** What some seats of one event would cost. Reserves nothing. */
export async function readTicketLines(
  db: Database,
  now: Date,
  wanted: Seats[],
): Promise<TicketLine[]> {
  const ids = wanted.map((seats) => seats.ticketTypeId);
  const rows = await db
    .select({ type: ticketTypes, event: events })
    .from(ticketTypes)
    .innerJoin(events, eq(events.id, ticketTypes.eventId))
    .where(
      and(inArray(ticketTypes.id, ids), eq(ticketTypes.active, true), eq(events.active, true)),
    );
  if (new Set(rows.map((row) => row.event.id)).size > 1) throw invalidFields({ items: 'invalid' });

  return wanted.map(({ ticketTypeId, qty }) => {
    const { type, event } = found(rows.find((row) => row.type.id === ticketTypeId));
    assertUpcoming(event, now);
    const available = type.quantity - type.sold;
    if (available < qty) throw new ApiError('sold_out', { refId: ticketTypeId, available });
    return {
      ticketTypeId,
      qty,
      eventId: event.id,
      sellerId: event.sellerId,
      title: `${event.title} · ${type.name}`,
      unitPriceMinor: type.priceMinor,
      photo: event.photos[0] ?? null,
      venue: event.venue,
      startsAt: event.startsAt,
    };
  });
}

/** Holds the event's row too, so that cancelling or moving it meets every order made before. */
export async function reserveSeats(work: Work, lines: TicketLine[]): Promise<void> {
  const { eventId, startsAt } = found(lines[0]);
  const [row] = await work.db
    .select()
    .from(events)
    .where(and(eq(events.id, eventId), eq(events.active, true)))
    .for('no key update');
  const event = found(row);
  assertUpcoming(event, work.now);
  if (event.startsAt.getTime() !== startsAt.getTime()) throw new ApiError('conflict');

  for (const { ticketTypeId, qty } of inLockOrder(lines)) {
    const taken = await work.db
      .update(ticketTypes)
      .set({ sold: sql`${ticketTypes.sold} + ${qty}` })
      .where(
        and(
          eq(ticketTypes.id, ticketTypeId),
          eq(ticketTypes.active, true),
          sql`${ticketTypes.sold} + ${qty} <= ${ticketTypes.quantity}`,
        ),
      )
      .returning({ id: ticketTypes.id });
    if (taken.length === 0) throw new ApiError('sold_out', { refId: ticketTypeId });
  }
}

export async function releaseSeats(work: Work, held: Seats[]): Promise<void> {
  for (const { ticketTypeId, qty } of inLockOrder(held)) {
    await work.db
      .update(ticketTypes)
      .set({ sold: sql`${ticketTypes.sold} - ${qty}` })
      .where(eq(ticketTypes.id, ticketTypeId));
  }
}
