export { DecisionsLog as default } from '@/components/operator/decisions-log';
