import type { Routes } from '@city-market/core/api/contract';
import type { Held } from '@city-market/core/api/route';
import { pointsKept, pointsStanding, pointsValueMinor } from '@city-market/core/points';
import { sumOf } from '@city-market/core/pricing';
import { and, eq, exists, ne } from 'drizzle-orm';
import { findUser } from '../modules/accounts';
import { expectedCompletion, isUnfinished, orders } from '../modules/orders';
import { listPointsEntries, pointsByCountry, pointsByMonth, type Holder } from '../modules/points';
import { refunds } from '../modules/refunds';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { found } from '../platform/http/api-error';
import { route, type Route } from '../platform/http/route';

type PointsPage = Held<Routes['GET /points']['reply']>;
type PendingOrder = NonNullable<PointsPage['overview']>['pendingOrders'][number];

/** Soonest first. An order still waiting for its card payment promises nothing yet. */
async function pendingOrders(db: Database, holder: Holder): Promise<PendingOrder[]> {
  const openRefund = db
    .select({ id: refunds.id })
    .from(refunds)
    .where(and(eq(refunds.orderId, orders.id), eq(refunds.status, 'requested')));
  const { id, reference, sellerName, status, country, totalMinor, refundedMinor } = orders;
  const { deliveredAt, eta, dueAt } = orders;
  const columns = {
    id,
    reference,
    sellerName,
    status,
    country,
    totalMinor,
    refundedMinor,
    deliveredAt,
    eta,
    dueAt,
  };
  const rows = await db
    .select({ order: columns, disputed: exists(openRefund).mapWith(Boolean) })
    .from(orders)
    .where(
      and(
        eq(orders.shopperId, holder.userId),
        isUnfinished,
        eq(orders.country, holder.country),
        ne(orders.status, 'pending_payment'),
      ),
    );

  return rows
    .flatMap(({ order, disputed }): PendingOrder[] => {
      const points = pointsKept(order);
      const expectedAt = expectedCompletion(order);
      if (points === 0 || !expectedAt) return [];
      const { id: orderId, reference, sellerName } = order;
      const undelivered = order.deliveredAt ? null : 'delivery';
      const waitingFor = disputed ? 'refund_decision' : undelivered;
      return [{ orderId, reference, sellerName, points, expectedAt, waitingFor }];
    })
    .sort((a, b) => a.expectedAt.getTime() - b.expectedAt.getTime());
}

async function viewPoints(
  { db, clock }: Context,
  holder: Holder,
  query: Held<Routes['GET /points']['query']>,
): Promise<PointsPage> {
  const { country } = holder;
  const [entries, held, pending, months] = await Promise.all([
    listPointsEntries(db, holder, query),
    pointsByCountry(db, holder.userId),
    pendingOrders(db, holder),
    query.cursor ? null : pointsByMonth(db, holder, clock.now()),
  ]);
  const { earned, spent } = held.find((row) => row.country === country) ?? { earned: 0, spent: 0 };
  const page = {
    ...entries,
    ...pointsStanding(earned - spent),
    country,
    pending: sumOf(pending, (order) => order.points),
  };
  if (!months) return page;

  const otherCountries = held
    .filter((row) => row.country !== country && row.earned !== row.spent)
    .map((row) => ({ country: row.country, ...pointsStanding(row.earned - row.spent) }));
  const lifetime = { earned, spent, savedMinor: pointsValueMinor(spent, country) };
  return { ...page, overview: { pendingOrders: pending, lifetime, months, otherCountries } };
}

export const viewPointsRoutes: Route[] = [
  route('GET /points', ({ context, viewer, query }) =>
    viewPoints(context, { userId: viewer.id, country: viewer.country }, query),
  ),
  route('GET /operator/shoppers/:id/points', async ({ context, params, query }) => {
    const shopper = found(await findUser(context.db, params.id));
    const country = query.country ?? shopper.country;
    return viewPoints(context, { userId: shopper.id, country }, query);
  }),
];
