export { OperatorHub as default } from '@/components/operator/operator-hub';
