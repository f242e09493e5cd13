export { ServiceList as default } from '@/components/bookings/service-list';
