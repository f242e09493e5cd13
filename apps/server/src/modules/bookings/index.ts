export { readBookingLine, releaseSlot, reserveSlot, type BookingLine } from './reservations';
