import { isCalledOff } from '@city-market/core/orders';
import {
  announceOrder,
  lockOrder,
  saveOrder,
  timerOf,
  unfinishedOrdersOfEvent,
  type OrderRow,
} from '../../modules/orders';
import type { Context } from '../../platform/context';
import { transact, type Work } from '../../platform/database/transaction';
import { schedule } from '../../platform/deadlines/schedule';
import { cancelOrder } from './cancel';

/** One transaction for each, so that no two shoppers' balances are ever locked together. */
async function forEachOrderOf(
  context: Context,
  eventId: string,
  change: (work: Work, order: OrderRow) => Promise<unknown>,
): Promise<void> {
  for (const id of await unfinishedOrdersOfEvent(context.db, eventId)) {
    await transact(context, async (work) => {
      const order = await lockOrder(work, id);
      if (order.status !== 'completed' && !isCalledOff(order.status)) await change(work, order);
    });
  }
}

/** Safe to run again after a crash part of the way through. */
export function cancelEventOrders(context: Context, eventId: string): Promise<void> {
  return forEachOrderOf(context, eventId, (work, order) =>
    cancelOrder(work, order, { cause: 'event_cancelled' }),
  );
}

/** Safe to run again after a crash part of the way through. */
export function moveEventOrders(context: Context, eventId: string, startsAt: Date): Promise<void> {
  return forEachOrderOf(context, eventId, async (work, order) => {
    if (order.startsAt?.getTime() === startsAt.getTime()) return;
    const moved = await saveOrder(work, order, { startsAt, dueAt: startsAt });
    await schedule(work, ...timerOf(moved));
    announceOrder(work, moved, 'move', 'seller');
  });
}
