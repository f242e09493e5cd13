export {
  addCardPayment,
  cardPaymentsOf,
  cardWatchKind,
  findCardPayment,
  isCharged,
  isUndecided,
  providerFor,
  recordCardOutcome,
} from './card-payments';
export {
  advanceCardRefund,
  cardRefundKind,
  findCardRefund,
  oweCardRefund,
  scheduleCardRefund,
} from './card-refunds';
export { paymentRoutes } from './routes';
export { enterPayment, enterReturn } from './statements';
export type { CardPaymentRow, CardRefundRow } from './tables';
