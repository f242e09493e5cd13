import { changeEventRoutes, eventChanged } from '../flows/change-event';
import { bookingRoutes } from '../modules/bookings';
import { eventRoutes } from '../modules/events';
import type { Area } from '../platform/area';

export const scheduling: Area = {
  routes: [...bookingRoutes, ...eventRoutes, ...changeEventRoutes],
  deadlines: [eventChanged],
};
