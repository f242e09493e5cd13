export { freeSlots } from './availability';
export { createService } from './editing';
export { readBookingLine, releaseSlot, reserveSlot, type BookingLine } from './reservations';
export { bookingRoutes } from './routes';
