export { checkoutWithKey, findCheckout, lockCheckout, ordersOfCheckout } from './checkouts';
export { spanOfDays } from './days';
export { addOrders, claimCheckout, countUnpaidHolds } from './placing';
export { expectedCompletion, presentOrder, presentOrders, type OrderReply } from './present';
export {
  countOpenOrders,
  eraseOrderDetails,
  findOrder,
  itemsOf,
  lockOrder,
  saveOrder,
  unfinishedOrdersOfEvent,
  type OrderChanges,
} from './records';
export { newReference } from './reference';
export { orderRoutes } from './routes';
export {
  announceOrder,
  orderTimerKind,
  roleIn,
  sellerAlertKind,
  sellerAlertOf,
  takeStep,
  timerOf,
} from './steps';
export {
  isUnfinished,
  orderItems,
  orders,
  type CheckoutRow,
  type OrderItemRow,
  type OrderRow,
} from './tables';
