import { minutesAfter } from '@city-market/core/order-timers';
import { recordDecision } from '../../modules/audit';
import { lockOrder } from '../../modules/orders';
import {
  advanceCardRefund,
  findCardPayment,
  findCardRefund,
  providerFor,
  scheduleCardRefund,
  type CardRefundRow,
} from '../../modules/payments';
import { findRefund, markRefundPaid, noteRefundFailure, recordPayout } from '../../modules/refunds';
import { refundToWallet } from '../../modules/wallet';
import type { CardRefunds, RefundOrder, RefundReport } from '../../platform/card-provider';
import type { Context } from '../../platform/context';
import { transact, type Work } from '../../platform/database/transaction';
import { ApiError, found } from '../../platform/http/api-error';
import { holderOf } from '../orders/holder';

/** How long a request that got no answer might still be on its way through the provider. */
const inFlightMinutes = 10;
const longestWaitMinutes = 6 * 60;

type Outcome = RefundReport | { status: 'unknown'; reason: string };

function unknown(error: unknown): Outcome {
  return { status: 'unknown', reason: error instanceof Error ? error.message : String(error) };
}

async function record(work: Work, refund: CardRefundRow, outcome: Outcome): Promise<void> {
  await lockOrder(work, refund.orderId);
  if (outcome.status === 'paid') {
    if (await advanceCardRefund(work.db, refund, { status: 'paid', failure: null })) {
      await markRefundPaid(work, refund.id);
    }
    return;
  }
  if ('reason' in outcome) {
    const status = outcome.status === 'declined' ? 'owed' : 'sent';
    await advanceCardRefund(work.db, refund, { status, failure: outcome.reason });
    await noteRefundFailure(work, refund.id);
  }
  const waitMinutes = Math.min(inFlightMinutes * 2 ** (refund.attempts - 1), longestWaitMinutes);
  await scheduleCardRefund(work, refund.id, minutesAfter(work.now, waitMinutes));
}

/** What became of an attempt whose answer we lack, or null once it is certain that nothing did. */
async function lookUp(
  context: Context,
  provider: CardRefunds,
  { sentAt }: CardRefundRow,
  order: RefundOrder,
): Promise<Outcome | null> {
  const status = await provider.find(order);
  if (status !== 'none') return { status };
  const mayStillLand = sentAt && context.clock.now() < minutesAfter(sentAt, inFlightMinutes);
  return mayStillLand ? { status: 'pending' } : null;
}

/**
 * Takes a card refund one step further. It is marked as sent before the provider is called, and
 * one so marked is looked up rather than sent again, so no crash or timeout can pay it twice.
 */
export async function refundCard(context: Context, id: string): Promise<void> {
  const refund = found(await findCardRefund(context.db, id));
  if (refund.status !== 'owed' && refund.status !== 'sent') return;
  const payment = found(await findCardPayment(context.db, refund.paymentId));
  const provider = found(providerFor(context, payment.country).refunds);
  const order = { id, paymentReference: payment.reference, amountMinor: refund.amountMinor };

  if (refund.status === 'sent') {
    const earlier = await lookUp(context, provider, refund, order).catch(unknown);
    if (earlier) return transact(context, (work) => record(work, refund, earlier));
  }

  const claim = {
    status: 'sent',
    attempts: refund.attempts + 1,
    sentAt: context.clock.now(),
  } as const;
  const claimed = await advanceCardRefund(context.db, refund, claim);
  if (!claimed) return;
  const outcome = await provider.send(order).catch(unknown);
  await transact(context, (work) => record(work, claimed, outcome));
}

/** The way out for a card that can no longer take a refund. Only a declined one can be moved. */
export async function refundToWalletInstead(
  work: Work,
  operatorId: string,
  id: string,
): Promise<void> {
  const seen = found(await findCardRefund(work.db, id));
  const { orderId, amountMinor } = seen;
  const order = await lockOrder(work, orderId);
  const declined = seen.status === 'owed' && seen.failure !== null;
  if (!declined || !(await advanceCardRefund(work.db, seen, { status: 'moved_to_wallet' }))) {
    throw new ApiError('refund_in_flight');
  }

  const { pointsReturned, pointsReversed } = found(await findRefund(work.db, id));
  await recordPayout(work, id, { channel: 'wallet', pointsReturned, pointsReversed });
  await refundToWallet(work, holderOf(order), { orderId, refundId: id, amountMinor });
  await recordDecision(work, {
    operatorId,
    action: 'refund_moved_to_wallet',
    subjectId: id,
    subjectLabel: order.reference,
    amountMinor,
    currency: order.currency,
  });
}
