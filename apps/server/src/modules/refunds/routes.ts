import type { RefundQueue } from '@city-market/core/api/refunds';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { newestFirst, oldestFirst, toPage } from '../../platform/database/paging';
import { route, type Route } from '../../platform/http/route';
import { users } from '../accounts';
import { orders } from '../orders';
import { presentRefund } from './present';
import { refunds } from './tables';

const listed = {
  ...presentRefund(getTableColumns(refunds)),
  orderReference: orders.reference,
  sellerName: orders.sellerName,
};

const queued = {
  ...listed,
  failedAttempts: refunds.failedAttempts,
  shopper: { name: users.name, phone: users.phone, email: users.email },
  order: {
    kind: orders.kind,
    status: orders.status,
    paymentMethod: orders.paymentMethod,
    totalMinor: orders.totalMinor,
    paidMinor: orders.paidMinor,
    refundedMinor: orders.refundedMinor,
    pointsUsed: orders.pointsUsed,
    pointsEarned: orders.pointsEarned,
    pointsReturned: orders.pointsReturned,
    pointsReversed: orders.pointsReversed,
  },
};

// Written out rather than bound, so that the queue's partial index applies.
const queues: Record<RefundQueue | 'open', SQL> = {
  open: sql`${refunds.status} in ('requested', 'approved')`,
  requested: sql`${refunds.status} = 'requested'`,
  approved: sql`${refunds.status} = 'approved'`,
  closed: sql`${refunds.status} in ('rejected', 'paid')`,
};

export const refundRoutes: Route[] = [
  route('GET /refunds', async ({ context, viewer, query }) => {
    const { after, order } = newestFirst(refunds.createdAt, refunds.id, query.cursor);
    const rows = await context.db
      .select(listed)
      .from(refunds)
      .innerJoin(orders, eq(orders.id, refunds.orderId))
      .where(and(eq(refunds.userId, viewer.id), after))
      .orderBy(...order)
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  }),

  route('GET /operator/refunds', async ({ context, query }) => {
    const keyset = query.status === 'closed' ? newestFirst : oldestFirst;
    const { after, order } = keyset(refunds.createdAt, refunds.id, query.cursor);
    const rows = await context.db
      .select(queued)
      .from(refunds)
      .innerJoin(orders, eq(orders.id, refunds.orderId))
      .innerJoin(users, eq(users.id, refunds.userId))
      .where(and(queues[query.status ?? 'open'], after))
      .orderBy(...order)
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  }),
];
