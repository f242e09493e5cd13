import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { createHash, randomBytes } from 'node:crypto';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/http/route';
import { sessions, users } from './tables';

const sessionLifeMs = 90 * 24 * 60 * 60 * 1000;
/** A use is written down only this long after the last one that was. */
const touchEveryMs = 5 * 60 * 1000;

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function prepareLookup(db: Database) {
  return db
    .select({
      id: users.id,
      sessionId: sessions.id,
      role: users.role,
      country: users.country,
      lang: users.lang,
      sellerId: users.sellerId,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isNull(users.deletedAt)))
    .prepare('session_lookup');
}

const lookups = new WeakMap<Database, ReturnType<typeof prepareLookup>>();

export async function authenticate(context: Context, token: string): Promise<Viewer | null> {
  const lookup = lookups.get(context.db) ?? prepareLookup(context.db);
  lookups.set(context.db, lookup);
  const [session] = await lookup.execute({ tokenHash: hashOf(token) });
  if (!session) return null;

  const { lastUsedAt, ...viewer } = session;
  const now = context.clock.now();
  const idleMs = now.getTime() - lastUsedAt.getTime();
  if (idleMs >= sessionLifeMs) return null;
  if (idleMs >= touchEveryMs) {
    await context.db
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.id, viewer.sessionId));
  }
  return viewer;
}

/** Gives the new session's token, which is stored only as a hash. */
export async function openSession(work: Work, userId: string): Promise<string> {
  const lapsedBefore = new Date(work.now.getTime() - sessionLifeMs);
  await work.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), lt(sessions.lastUsedAt, lapsedBefore)));
  const token = randomBytes(32).toString('base64url');
  await work.db.insert(sessions).values({ userId, tokenHash: hashOf(token), lastUsedAt: work.now });
  return token;
}

export async function closeSession(context: Context, sessionId: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.id, sessionId));
  context.live.disconnect({ sessionId });
}
