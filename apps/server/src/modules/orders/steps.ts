import { minutesAfter, nextTimer } from '@city-market/core/order-timers';
import {
  statusAfter,
  type Actor,
  type OrderRole,
  type Step,
} from '@city-market/core/order-transitions';
import { orderRules } from '@city-market/core/orders';
import type { Work } from '../../platform/database/transaction';
import { schedule, type Deadline } from '../../platform/deadlines/schedule';
import { ApiError } from '../../platform/http/api-error';
import type { Viewer } from '../../platform/http/route';
import { saveOrder, type OrderChanges } from './records';
import type { OrderRow } from './tables';

export const orderTimerKind = 'order_timer';
export const sellerAlertKind = 'seller_alert';

/** What a viewer is to an order. To anyone else it does not exist. */
export function roleIn(order: OrderRow, viewer: Viewer): OrderRole {
  if (order.shopperId === viewer.id) return 'shopper';
  if (order.sellerId === viewer.sellerId) return 'seller';
  if (viewer.role === 'operator') return 'operator';
  throw new ApiError('not_found');
}

/** A deadline left over from an earlier state finds nothing to do, so none is ever removed. */
export function timerOf(order: OrderRow): Deadline[] {
  const timer = nextTimer(order);
  return timer ? [{ kind: orderTimerKind, subjectId: order.id, dueAt: timer.at }] : [];
}

export function sellerAlertOf({ id, kind, placedAt }: OrderRow): Deadline[] {
  if (placedAt === null || kind === 'tickets') return [];
  const dueAt = minutesAfter(placedAt, orderRules.sellerAlertMinutes);
  return [{ kind: sellerAlertKind, subjectId: id, dueAt }];
}

type OrderNews = Step | 'check-out' | 'card-failed' | 'refund' | 'move';

/** A seller hears of an order only once it has been placed. */
export function announceOrder(work: Work, order: OrderRow, step: OrderNews, by: Actor): void {
  const { id: orderId, reference, kind, status } = order;
  const news = { type: 'order', orderId, reference, kind, status, step } as const;
  work.tell(
    { userId: order.shopperId },
    { ...news, audience: 'shopper', ownAction: by === 'shopper' },
  );
  if (order.placedAt === null) return;
  work.tell(
    { userId: order.sellerOwnerId },
    { ...news, audience: 'seller', ownAction: by === 'seller' },
  );
}

export interface Move {
  step: Step;
  by: Actor;
  changes?: OrderChanges;
  /** When it counts as having happened, if a timer ran late. */
  at?: Date;
}

/** The only way a locked order changes status: checked against the table, timed and announced. */
export async function takeStep(work: Work, order: OrderRow, move: Move): Promise<OrderRow> {
  const status = statusAfter(order, move.step, move.by, work.now);
  if (status === null) throw new ApiError('invalid_transition');
  const at = (move.at ?? work.now).toISOString();
  const history = status === order.status ? order.history : [...order.history, { status, at }];
  const moved = await saveOrder(work, order, { ...move.changes, status, history });
  await schedule(work, ...timerOf(moved));
  announceOrder(work, moved, move.step, move.by);
  return moved;
}
