export { OwnServiceList as default } from '@/components/seller-services/own-service-list';
