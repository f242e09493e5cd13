export {
  closeOpenRefund,
  findRefund,
  grantRefund,
  hasOpenRefund,
  markRefundPaid,
  noteRefundFailure,
  openRequest,
  queueTransferCase,
  recordPayout,
  recordVerdict,
  refundsOfOrder,
} from './lifecycle';
export { refunds, type Refund } from './tables';
export { presentRefund } from './present';
export { refundRoutes } from './routes';
