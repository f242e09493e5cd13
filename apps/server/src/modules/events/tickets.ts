import type { HeldTicket, TicketQuery } from '@city-market/core/api/events';
import { cleanTicketCode } from '@city-market/core/tickets';
import { and, count, eq, gt, isNull } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { newestFirst, toPage, type Page } from '../../platform/database/paging';
import type { Work } from '../../platform/database/transaction';
import { ApiError } from '../../platform/http/api-error';
import { users } from '../accounts';
import { getOwnEvent } from './reading';
import { events, tickets, ticketTypes } from './tables';

const ticketColumns = {
  id: tickets.id,
  orderId: tickets.orderId,
  ticketTypeId: tickets.ticketTypeId,
  typeName: ticketTypes.name,
  code: tickets.code,
  issuedAt: tickets.issuedAt,
  usedAt: tickets.usedAt,
  eventId: ticketTypes.eventId,
  event: {
    title: events.title,
    venue: events.venue,
    startsAt: events.startsAt,
    country: events.country,
  },
};

export async function listTickets(
  db: Database,
  shopperId: string,
  query: TicketQuery,
): Promise<Page<HeldTicket>> {
  const { after, order } = newestFirst(tickets.issuedAt, tickets.id, query.cursor);
  const rows = await db
    .select(ticketColumns)
    .from(tickets)
    .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
    .innerJoin(events, eq(events.id, ticketTypes.eventId))
    .where(
      and(
        eq(tickets.shopperId, shopperId),
        isNull(tickets.voidedAt),
        query.orderId ? eq(tickets.orderId, query.orderId) : undefined,
        query.eventsAfter && gt(events.startsAt, query.eventsAfter),
        after,
      ),
    )
    .orderBy(...order)
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (ticket) => [ticket.issuedAt, ticket.id]);
}

export async function countAtDoor(
  db: Database,
  eventId: string,
): Promise<{ issued: number; checkedIn: number }> {
  const [counts = { issued: 0, checkedIn: 0 }] = await db
    .select({ issued: count(), checkedIn: count(tickets.usedAt) })
    .from(tickets)
    .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
    .where(and(eq(ticketTypes.eventId, eventId), isNull(tickets.voidedAt)));
  return counts;
}

/** The ticket's row is locked, so of two doors scanning one code, one admits it. */
export async function checkIn(
  work: Work,
  sellerId: string,
  { eventId, code }: { eventId: string; code: string },
): Promise<HeldTicket & { holderName: string }> {
  const event = await getOwnEvent(work.db, work.now, sellerId, eventId);
  const [row] = await work.db
    .select({ ...ticketColumns, holderName: users.name, voidedAt: tickets.voidedAt })
    .from(tickets)
    .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
    .innerJoin(events, eq(events.id, ticketTypes.eventId))
    .innerJoin(users, eq(users.id, tickets.shopperId))
    .where(eq(tickets.code, cleanTicketCode(code)))
    .for('no key update', { of: tickets });
  if (!row) throw new ApiError('ticket_unknown');

  const { voidedAt, ...ticket } = row;
  if (ticket.eventId !== eventId) throw new ApiError('ticket_other_event');
  if (voidedAt) throw new ApiError('ticket_refunded');
  if (event.status === 'cancelled') throw new ApiError('event_cancelled');
  if (ticket.usedAt) throw new ApiError('ticket_used', { usedAt: ticket.usedAt.toISOString() });
  await work.db.update(tickets).set({ usedAt: work.now }).where(eq(tickets.id, ticket.id));
  return { ...ticket, usedAt: work.now };
}
