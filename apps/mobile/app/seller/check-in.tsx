export { CheckInScreen as default } from '@/components/check-in/check-in-screen';
