export { createEvent, markEventCancelled, updateEvent } from './editing';
export { issueTickets, voidTickets } from './issuing';
export { findEvent, getOwnEvent } from './reading';
export { eventRoutes } from './routes';
export { readTicketLines, releaseSeats, reserveSeats, type TicketLine } from './seats';
