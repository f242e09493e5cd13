export { BookingsByDay as default } from '@/components/seller-services/bookings-by-day';
