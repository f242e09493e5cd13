/** Everything an operator can decide. Each is recorded with who did it and when. */
export const decisionActions = [
  'seller_verified',
  'seller_rejected',
  'seller_suspended',
  'seller_made_gold',
  'seller_made_standard',
  'refund_approved',
  'refund_rejected',
  'refund_repaid',
  'refund_moved_to_wallet',
  'order_cancelled',
] as const;
export type DecisionAction = (typeof decisionActions)[number];
