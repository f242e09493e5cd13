import { findEvent, getOwnEvent, markEventCancelled, updateEvent } from '../modules/events';
import type { Context } from '../platform/context';
import { transact, type Work } from '../platform/database/transaction';
import { schedule, type DeadlineHandler } from '../platform/deadlines/schedule';
import { route, type Route } from '../platform/http/route';
import { cancelEventOrders, moveEventOrders } from './orders/event-orders';

/** Brings an event's orders in line with it: all refunded, or all due at its present start. */
async function alignOrders(context: Context, eventId: string): Promise<void> {
  const event = await findEvent(context.db, eventId);
  if (!event) return;
  if (event.cancelledAt) return cancelEventOrders(context, eventId);
  await moveEventOrders(context, eventId, event.startsAt);
  const latest = await findEvent(context.db, eventId);
  // A second move may have overtaken this one, which then wrote an old start over the new.
  if (latest?.startsAt.getTime() !== event.startsAt.getTime()) await alignOrders(context, eventId);
}

/** Orders change one transaction at a time. This finishes the job if the server stops half-way. */
export const eventChanged: DeadlineHandler = { kind: 'event_changed', run: alignOrders };

function promiseAlignment(work: Work, eventId: string): Promise<void> {
  return schedule(work, { kind: eventChanged.kind, subjectId: eventId, dueAt: work.now });
}

export const changeEventRoutes: Route[] = [
  route('PATCH /seller/events/:id', async ({ context, viewer, params, body }) => {
    const event = await transact(context, async (work) => {
      if (body.startsAt) await promiseAlignment(work, params.id);
      return updateEvent(work, viewer.sellerId, params.id, body);
    });
    if (body.startsAt) await alignOrders(context, params.id);
    return event;
  }),
  route('POST /seller/events/:id/cancel', async ({ context, viewer, params }) => {
    await transact(context, async (work) => {
      await promiseAlignment(work, params.id);
      await markEventCancelled(work, viewer.sellerId, params.id);
    });
    await alignOrders(context, params.id);
    return getOwnEvent(context.db, context.clock.now(), viewer.sellerId, params.id);
  }),
];
