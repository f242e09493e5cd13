export { OwnEventList as default } from '@/components/seller-events/own-event-list';
