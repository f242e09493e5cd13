import { eq, inArray, lte, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import { isIPv6 } from 'node:net';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';
import { signInCodes, signInCounters } from './tables';

/** A whole mobile network can sit behind one address, so its allowances are generous. */
const allowances = {
  codesPerAccount: { count: 5, minutes: 15 },
  guessesPerAccount: { count: 20, minutes: 60 },
  codesPerNetwork: { count: 300, minutes: 60 },
  guessesPerNetwork: { count: 1_000, minutes: 60 },
} as const;
type Allowance = keyof typeof allowances;

/** Keyed with the server's secret, so that a copy of the database gives up no code or contact. */
export function keyedHash(context: Context, ...parts: string[]): string {
  return createHmac('sha256', context.settings.secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

/** Counts one use in a single statement, so that simultaneous requests cannot share a count. */
export async function spend(
  context: Context,
  allowance: Allowance,
  subject: string,
): Promise<void> {
  const { count, minutes } = allowances[allowance];
  const now = context.clock.now();
  const lapsed = lte(signInCounters.expiresAt, now);
  const [counter] = await context.db
    .insert(signInCounters)
    .values({
      key: keyedHash(context, allowance, subject),
      count: 1,
      expiresAt: new Date(now.getTime() + minutes * 60_000),
    })
    .onConflictDoUpdate({
      target: signInCounters.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${signInCounters.count} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${signInCounters.expiresAt} end`,
      },
    })
    .returning();
  if (counter && counter.count > count) {
    const retryAfterSeconds = Math.ceil((counter.expiresAt.getTime() - now.getTime()) / 1000);
    throw new ApiError('too_fast', { retryAfterSeconds });
  }
}

/** One subscriber holds a whole IPv6 /64, so that is the unit that is counted. */
function networkOf(address: string): string {
  if (!isIPv6(address)) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

export async function spendForNetwork(
  context: Context,
  allowance: 'codesPerNetwork' | 'guessesPerNetwork',
  ip: string,
): Promise<void> {
  const address = ip.replace(/^::ffff:(?=\d+\.)/, '');
  const loopback = address === '::1' || address.startsWith('127.');
  if (loopback && context.settings.mode === 'sandbox') return;
  await spend(context, allowance, networkOf(address));
}

export async function restore(
  context: Context,
  allowance: Allowance,
  subject: string,
): Promise<void> {
  const key = keyedHash(context, allowance, subject);
  await context.db.delete(signInCounters).where(eq(signInCounters.key, key));
}

/** Each code request clears more lapsed rows than it adds, so neither table grows. */
export async function sweepLapsed(context: Context): Promise<void> {
  for (const table of [signInCodes, signInCounters]) {
    const lapsed = context.db
      .select({ key: table.key })
      .from(table)
      .where(lte(table.expiresAt, context.clock.now()))
      .limit(20)
      .for('update', { skipLocked: true });
    await context.db.delete(table).where(inArray(table.key, lapsed));
  }
}
