import { findUser, signIn, updateUser, type UserRow } from '../modules/accounts';
import { pointsBalance } from '../modules/points';
import type { Database } from '../platform/database/connection';
import { found } from '../platform/http/api-error';
import { route, type Route } from '../platform/http/route';

async function presentUser(
  db: Database,
  user: UserRow,
): Promise<Omit<UserRow, 'deletedAt'> & { points: number }> {
  const { id, role, phone, email, name, country, lang, sellerId, createdAt } = user;
  const points = await pointsBalance(db, { userId: id, country });
  return { id, role, phone, email, name, country, lang, sellerId, createdAt, points };
}

export const ownAccountRoutes: Route[] = [
  route('POST /auth/verify', async ({ context, body, request }) => {
    const { token, user } = await signIn(context, body, request.ip);
    return { token, user: await presentUser(context.db, user) };
  }),

  route('GET /me', async ({ context: { db }, viewer }) =>
    presentUser(db, found(await findUser(db, viewer.id))),
  ),

  route('PATCH /me', async ({ context: { db }, viewer, body }) =>
    presentUser(db, await updateUser(db, viewer.id, body)),
  ),
];
