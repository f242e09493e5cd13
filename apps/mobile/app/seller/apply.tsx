export { ApplicationScreen as default } from '@/components/business/application-screen';
