export {
  checkoutWithKey,
  claimCheckout,
  findCheckout,
  lockCheckout,
  ordersOfCheckout,
} from './checkouts';
export { spanOfDays } from './days';
export { expectedCompletion, presentOrder, presentOrders, type OrderReply } from './present';
export {
  addOrders,
  countOpenOrders,
  countUnpaidHolds,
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
