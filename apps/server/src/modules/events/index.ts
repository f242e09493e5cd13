export { issueTickets, voidTickets } from './issuing';
export { readTicketLines, releaseSeats, reserveSeats, type TicketLine } from './seats';
