import type { RefundDecision } from '@city-market/core/api/refunds';
import type { DecisionAction } from '@city-market/core/decisions';
import { isCalledOff } from '@city-market/core/orders';
import { recordDecision } from '../../modules/audit';
import { lockOrder, type OrderRow } from '../../modules/orders';
import {
  findRefund,
  markRefundPaid,
  queueTransferCase,
  recordVerdict,
  type Refund,
} from '../../modules/refunds';
import type { Work } from '../../platform/database/transaction';
import { ApiError, found } from '../../platform/http/api-error';
import { cancelOrder } from '../orders/cancel';
import { completeIfDue } from '../orders/complete';
import { payBack } from '../orders/pay-back';

interface Case {
  order: OrderRow;
  refund: Refund;
}

async function lockCase(work: Work, refundId: string): Promise<Case> {
  const refund = found(await findRefund(work.db, refundId));
  return { refund, order: await lockOrder(work, refund.orderId) };
}

function record(
  work: Work,
  { order, refund }: Case,
  decision: { operatorId: string; action: DecisionAction; note?: string },
): Promise<void> {
  return recordDecision(work, {
    ...decision,
    subjectId: order.id,
    subjectLabel: order.reference,
    amountMinor: refund.amountMinor,
    currency: refund.currency,
  });
}

/** What the order owes next, now that no request holds it back. */
async function resume(work: Work, order: OrderRow): Promise<void> {
  const leftMinor = order.paidMinor - order.refundedMinor;
  if (isCalledOff(order.status)) {
    if (leftMinor === 0) return;
    await queueTransferCase(work, order, { cause: 'cancelled_transfer', amountMinor: leftMinor });
  } else if (order.kind !== 'goods' && leftMinor === 0) {
    await cancelOrder(work, order, { cause: 'refunded' });
  } else {
    await completeIfDue(work, order);
  }
}

export async function decideRefund(
  work: Work,
  operatorId: string,
  refundId: string,
  { status, amountMinor, to, note }: RefundDecision,
): Promise<Refund> {
  const { order } = await lockCase(work, refundId);
  const terms = status === 'approved' ? { amountMinor, to } : {};
  const verdict = { ...terms, status, decidedBy: operatorId, note: note || null };
  const refund = await recordVerdict(work, refundId, verdict);
  if (!refund) throw new ApiError('refund_already_decided');
  if (status === 'rejected' && refund.cause === 'cancelled_transfer') {
    throw new ApiError('refund_owed');
  }

  const outcome = status === 'approved' ? await payBack(work, order, refund) : { order, refund };
  await record(work, outcome, { operatorId, action: `refund_${status}`, note: note || undefined });
  await resume(work, outcome.order);
  return outcome.refund;
}

/** A transfer goes back outside the app, so only the operator can say that it has. */
export async function recordRepayment(
  work: Work,
  operatorId: string,
  refundId: string,
  note?: string,
): Promise<Refund> {
  const { order, refund } = await lockCase(work, refundId);
  const repaid = refund.channel === 'transfer' ? await markRefundPaid(work, refundId) : undefined;
  if (!repaid) throw new ApiError('refund_not_awaiting_transfer');
  await record(
    work,
    { order, refund },
    { operatorId, action: 'refund_repaid', note: note || undefined },
  );
  return repaid;
}
