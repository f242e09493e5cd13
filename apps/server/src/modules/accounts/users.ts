import { countryCodes, type CountryCode } from '@city-market/core/countries';
import { parseEmail } from '@city-market/core/email';
import type { Language } from '@city-market/core/language';
import { parseMobile } from '@city-market/core/phone';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { transact, type Work, type WorkContext } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import type { Viewer } from '../../platform/http/route';
import { SetupError } from '../../platform/setup-error';
import { addresses, sessions, users, type UserRow } from './tables';

/** The phone or the email is already in its normal form. */
type NewAccount = Pick<typeof users.$inferInsert, 'phone' | 'email' | 'country' | 'lang' | 'name'>;

export async function findUser(db: Database, id: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.id, id));
  return user;
}

/** Makes changes to one person's account, addresses and business take turns. */
export async function lockUser(work: Work, id: string): Promise<UserRow> {
  const [user] = await work.db
    .select()
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)))
    .for('no key update');
  return found(user);
}

/** Finds the account or makes it. An existing one only gains a name, if it had none. */
export async function ensureAccount(work: Work, account: NewAccount): Promise<UserRow> {
  const [user] = await work.db
    .insert(users)
    .values({ ...account, createdAt: work.now })
    .onConflictDoUpdate({
      target: account.phone ? users.phone : users.email,
      set: { name: sql`coalesce(nullif(${users.name}, ''), excluded.name)` },
    })
    .returning();
  return found(user);
}

export async function updateUser(
  db: Database,
  id: string,
  changes: Partial<Pick<UserRow, 'name' | 'lang' | 'country' | 'role' | 'sellerId'>>,
): Promise<UserRow> {
  if (Object.keys(changes).length === 0) return found(await findUser(db, id));
  const [user] = await db
    .update(users)
    .set(changes)
    .where(and(eq(users.id, id), isNull(users.deletedAt)))
    .returning();
  return found(user);
}

/** For use cases that are run on someone's behalf, outside any request. */
export function viewerOf({ id, role, country, lang, sellerId }: UserRow): Viewer {
  return { id, sessionId: '', role, country, lang, sellerId };
}

export async function findUsers(db: Database, ids: string[]): Promise<Map<string, UserRow>> {
  const rows = await db.select().from(users).where(inArray(users.id, ids));
  return new Map(rows.map((user) => [user.id, user]));
}

/** What staff call each person: their name, or else what they sign in with. */
export async function displayNames(db: Database, ids: string[]): Promise<Map<string, string>> {
  const people = [...(await findUsers(db, ids)).values()];
  return new Map(people.map((user) => [user.id, user.name || (user.phone ?? user.email ?? '')]));
}

function operatorAccount(phoneOrEmail: string): NewAccount {
  const defaults: { country: CountryCode; lang: Language } = {
    country: countryCodes[0],
    lang: 'ar',
  };
  const email = parseEmail(phoneOrEmail);
  if (email.ok) return { ...defaults, email: email.value };

  const [reading, ...others] = countryCodes.flatMap((country) => {
    const phone = parseMobile(phoneOrEmail, country);
    return phone.ok ? [{ ...defaults, country, phone: phone.value }] : [];
  });
  if (reading && others.length === 0) return reading;
  throw new SetupError('Give an email address, or a mobile number with its dialling code.');
}

/** The only way to become an operator in live mode. Makes the account if there is none. */
export function makeOperator(context: WorkContext, phoneOrEmail: string): Promise<UserRow> {
  return transact(context, async (work) => {
    const { id } = await ensureAccount(work, operatorAccount(phoneOrEmail));
    return updateUser(work.db, id, { role: 'operator' });
  });
}

/** Leaves a nameless row for the orders and ledgers, and frees the phone and email for reuse. */
export async function eraseUser(work: Work, id: string): Promise<void> {
  await work.db.delete(sessions).where(eq(sessions.userId, id));
  await work.db.delete(addresses).where(eq(addresses.userId, id));
  await work.db
    .update(users)
    .set({ phone: null, email: null, name: '', deletedAt: work.now })
    .where(eq(users.id, id));
}
