import { firstBookableDay } from '@city-market/core/slots';
import { shiftDay } from '@city-market/core/zoned-time';
import { transact } from '../../platform/database/transaction';
import { countryOf, route, type Route } from '../../platform/http/route';
import { freeSlots, timetableOf } from './availability';
import { createService, deleteService, updateService } from './editing';
import { getOwnService, getService, listOwnServices, listServices } from './listing';

export const bookingRoutes: Route[] = [
  route('GET /services', ({ context, viewer, query }) =>
    listServices(context.db, countryOf(viewer, query), query),
  ),
  route('GET /services/:id', ({ context, viewer, params, query }) =>
    getService(context.db, countryOf(viewer, query), params.id),
  ),
  route('GET /services/:id/slots', async ({ context, viewer, params, query }) => {
    const service = await getService(context.db, countryOf(viewer, query), params.id);
    const days = await freeSlots(context.db, context.clock.now(), service, [query.date]);
    return { items: days.flatMap((day) => day.slots) };
  }),
  route('GET /services/:id/calendar', async ({ context, viewer, params, query }) => {
    const service = await getService(context.db, countryOf(viewer, query), params.id);
    const now = context.clock.now();
    const from = query.from ?? firstBookableDay(timetableOf(service), now);
    const dates = Array.from({ length: query.days }, (_, offset) => shiftDay(from, offset));
    return { items: await freeSlots(context.db, now, service, dates) };
  }),

  route('GET /seller/services', ({ context, viewer, query }) =>
    listOwnServices(context.db, viewer.sellerId, query),
  ),
  route('GET /seller/services/:id', ({ context, viewer, params }) =>
    getOwnService(context.db, viewer.sellerId, params.id),
  ),
  route('POST /seller/services', ({ context, viewer, body }) =>
    transact(context, (work) => createService(work, viewer.sellerId, body)),
  ),
  route('PATCH /seller/services/:id', ({ context, viewer, params, body }) =>
    transact(context, (work) => updateService(work, viewer.sellerId, params.id, body)),
  ),
  route('DELETE /seller/services/:id', ({ context, viewer, params }) =>
    transact(context, (work) => deleteService(work, viewer.sellerId, params.id)),
  ),
];
