import {
  roleHasAction,
  type OrderAction,
  type OrderRole,
} from '@city-market/core/order-transitions';
import type { CancelCause } from '@city-market/core/orders';
import { recordDecision } from '../../modules/audit';
import { lockOrder, roleIn, takeStep, type OrderRow } from '../../modules/orders';
import type { Context } from '../../platform/context';
import { transact, type Work } from '../../platform/database/transaction';
import { ApiError } from '../../platform/http/api-error';
import type { Viewer } from '../../platform/http/route';
import { cancelOrder } from './cancel';
import { deliverOrder } from './complete';
import { followPayment, paidInFull } from './receive-payment';
import { applyDueTimers } from './timers';

interface Act {
  step: OrderAction;
  by: OrderRole;
}

function causeOf(order: OrderRow, { step, by }: Act): CancelCause {
  if (step === 'reject') return 'rejected';
  if (step === 'fail') return order.kind === 'goods' ? 'delivery_failed' : 'no_show';
  return by === 'operator' ? 'operator' : 'shopper';
}

async function perform(
  work: Work,
  order: OrderRow,
  move: Act,
  reason?: string | null,
): Promise<OrderRow> {
  switch (move.step) {
    case 'accept':
    case 'ready':
    case 'dispatch':
      return takeStep(work, order, move);
    case 'transfer-sent':
      return takeStep(work, order, { ...move, changes: { transferSentAt: work.now } });
    case 'mark-paid':
      return followPayment(
        work,
        await takeStep(work, order, { ...move, changes: paidInFull(order) }),
      );
    case 'deliver':
      return deliverOrder(work, order, { by: move.by, at: work.now });
    case 'cancel':
    case 'reject':
    case 'fail':
      return cancelOrder(work, order, { cause: causeOf(order, move), reason, move });
  }
}

export function actOnOrder(
  context: Context,
  viewer: Viewer,
  orderId: string,
  step: OrderAction,
  reason?: string | null,
): Promise<OrderRow> {
  return transact(context, async (work) => {
    const locked = await lockOrder(work, orderId);
    const by = roleIn(locked, viewer);
    if (!roleHasAction(by, step)) throw new ApiError('forbidden');

    // A backlog of deadlines must not let anyone act on an order whose time has run out.
    const order = await perform(work, await applyDueTimers(work, locked), { step, by }, reason);
    if (by === 'operator') {
      await recordDecision(work, {
        operatorId: viewer.id,
        action: 'order_cancelled',
        subjectId: order.id,
        subjectLabel: order.reference,
        note: order.cancelReason,
      });
    }
    return order;
  });
}
