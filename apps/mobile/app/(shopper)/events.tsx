export { EventList as default } from '@/components/events/event-list';
