export {
  checkouts,
  isUnfinished,
  orderItems,
  orders,
  type CheckoutRow,
  type OrderItemRow,
  type OrderRow,
} from './tables';
