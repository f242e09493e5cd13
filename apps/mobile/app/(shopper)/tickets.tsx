export { TicketList as default } from '@/components/tickets/ticket-list';
