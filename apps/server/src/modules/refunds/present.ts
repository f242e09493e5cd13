import type { Refund } from './tables';

type Internal = 'sellerId' | 'failedAttempts';

export type RefundReply = Omit<Refund, Internal>;

/** Leaves out what only the server and the operator need, from a row or from the table's columns. */
export function presentRefund<Row extends Record<Internal, unknown>>(
  row: Row,
): Omit<Row, Internal> {
  const { sellerId: _seller, failedAttempts: _attempts, ...reply } = row;
  return reply;
}
