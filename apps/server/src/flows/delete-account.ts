import type { DeletionOutlook } from '@city-market/core/api/accounts';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { eraseUser, lockUser } from '../modules/accounts';
import { forgetFavourites } from '../modules/catalogue';
import { countOpenOrders, eraseOrderDetails } from '../modules/orders';
import { refunds } from '../modules/refunds';
import { closeBusiness } from '../modules/sellers';
import { eraseThreads } from '../modules/support';
import { scheduleDocumentErasure } from '../modules/uploads';
import { walletBalances } from '../modules/wallet';
import type { Database } from '../platform/database/connection';
import { transact, type Work } from '../platform/database/transaction';
import { ApiError } from '../platform/http/api-error';
import { route, type Route, type Viewer } from '../platform/http/route';

async function outlookFor(
  db: Database,
  { id: userId, sellerId }: Pick<Viewer, 'id' | 'sellerId'>,
): Promise<DeletionOutlook> {
  const unsettled = inArray(refunds.status, ['requested', 'approved']);
  return {
    openOrders: await countOpenOrders(db, { userId, sellerId }),
    openRefunds: await db.$count(refunds, and(eq(refunds.userId, userId), unsettled)),
    wallets: await db
      .select({ country: walletBalances.country, balanceMinor: walletBalances.balanceMinor })
      .from(walletBalances)
      .where(and(eq(walletBalances.userId, userId), gt(walletBalances.balanceMinor, 0)))
      .orderBy(walletBalances.country),
  };
}

/** Removes what identifies the person. Orders, refunds and both ledgers keep every figure. */
async function deleteAccount(work: Work, userId: string, forfeitWallet: boolean): Promise<void> {
  const user = await lockUser(work, userId);
  const outlook = await outlookFor(work.db, user);
  if (outlook.openOrders + outlook.openRefunds > 0)
    throw new ApiError('account_has_open_orders', outlook);
  if (outlook.wallets.length > 0 && !forfeitWallet)
    throw new ApiError('account_has_balance', outlook);

  if (user.sellerId) await closeBusiness(work, user.sellerId);
  await eraseOrderDetails(work, userId);
  await forgetFavourites(work, userId);
  await eraseThreads(work, userId);
  await scheduleDocumentErasure(work, userId);
  await eraseUser(work, userId);
}

export const deleteAccountRoutes: Route[] = [
  route('GET /me/deletion', ({ context, viewer }) => outlookFor(context.db, viewer)),

  route('DELETE /me', async ({ context, viewer, query }) => {
    await transact(context, (work) =>
      deleteAccount(work, viewer.id, query.forfeitWallet === 'true'),
    );
    context.live.disconnect({ userId: viewer.id });
    return {};
  }),
];
