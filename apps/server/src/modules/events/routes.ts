import { transact } from '../../platform/database/transaction';
import { countryOf, route, type Route } from '../../platform/http/route';
import { createEvent, deleteEvent } from './editing';
import { listEvents, listOwnEvents } from './listing';
import { getEvent, getOwnEvent } from './reading';
import { checkIn, countAtDoor, listTickets } from './tickets';

export const eventRoutes: Route[] = [
  route('GET /events', ({ context, viewer, query }) =>
    listEvents(context.db, context.clock.now(), countryOf(viewer, query), query),
  ),
  route('GET /events/:id', ({ context, viewer, params, query }) =>
    getEvent(context.db, context.clock.now(), countryOf(viewer, query), params.id),
  ),
  route('GET /tickets', ({ context, viewer, query }) => listTickets(context.db, viewer.id, query)),

  route('GET /seller/events', ({ context, viewer, query }) =>
    listOwnEvents(context.db, context.clock.now(), viewer.sellerId, query),
  ),
  route('GET /seller/events/:id', async ({ context, viewer, params }) => ({
    ...(await getOwnEvent(context.db, context.clock.now(), viewer.sellerId, params.id)),
    ...(await countAtDoor(context.db, params.id)),
  })),
  route('POST /seller/events', ({ context, viewer, body }) =>
    transact(context, (work) => createEvent(work, viewer.sellerId, body)),
  ),
  route('DELETE /seller/events/:id', ({ context, viewer, params }) =>
    transact(context, (work) => deleteEvent(work, viewer.sellerId, params.id)),
  ),
  route('POST /seller/check-ins', ({ context, viewer, body }) =>
    transact(context, (work) => checkIn(work, viewer.sellerId, body)),
  ),
];
