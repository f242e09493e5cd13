import type { Language } from '@city-market/core/language';
import { cleanTyped } from '@city-market/core/parsed';
import { signInCodeLength, signInCodeMinutes } from '@city-market/core/sign-in';
import { and, eq, gt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';
import type { Message } from '../../platform/messaging/messenger';
import { keyedHash, restore, spend, sweepLapsed } from './allowances';
import type { Contact } from './contact';
import { signInCodes } from './tables';

const guessesPerCode = 5;

// The Arabic text stays within the 70 characters of one SMS.
const wording: Record<Language, (code: string) => Omit<Message, 'to'>> = {
  ar: (code) => ({
    subject: 'رمز الدخول إلى سوق المدينة',
    text: `رمز دخولك إلى سوق المدينة: ${code}\nصالح ${signInCodeMinutes} دقائق. لا تشاركه مع أحد.`,
  }),
  en: (code) => ({
    subject: 'Your City Market sign-in code',
    text: `Your City Market code is ${code}\nIt works for ${signInCodeMinutes} minutes. Do not share it.`,
  }),
};

/** Sends a new code, which replaces any earlier one, and returns it. */
export async function sendCode(
  context: Context,
  contact: Contact,
  lang: Language,
): Promise<string> {
  const send = context.messenger[contact.channel];
  if (!send) throw new ApiError('channel_unavailable');
  await spend(context, 'codesPerAccount', contact.address);
  await sweepLapsed(context);

  const code = String(randomInt(10 ** signInCodeLength)).padStart(signInCodeLength, '0');
  const fresh = {
    codeHash: keyedHash(context, 'code', contact.address, code),
    lang,
    guesses: 0,
    expiresAt: new Date(context.clock.now().getTime() + signInCodeMinutes * 60_000),
  };
  await context.db
    .insert(signInCodes)
    .values({ key: keyedHash(context, 'contact', contact.address), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.key, set: fresh });

  try {
    await send({ to: contact.address, ...wording[lang](code) });
  } catch (error) {
    // A gateway's message can quote the recipient, so only the kind of failure is logged.
    const { name, code: cause } = error as NodeJS.ErrnoException;
    context.log.error({ channel: contact.channel, name, cause }, 'A sign-in code was not sent');
    throw new ApiError('code_not_sent');
  }
  return code;
}

/** Uses up the code, or refuses. Gives the language that the code was asked for in. */
export async function redeemCode(
  context: Context,
  contact: Contact,
  typed: string,
): Promise<Language> {
  await spend(context, 'guessesPerAccount', contact.address);
  const theirs = eq(signInCodes.key, keyedHash(context, 'contact', contact.address));

  // The guess is counted before it is compared, so simultaneous guesses each use one up.
  const [live] = await context.db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + 1` })
    .where(and(theirs, gt(signInCodes.expiresAt, context.clock.now())))
    .returning();
  if (!live) throw new ApiError('code_expired');
  if (live.guesses > guessesPerCode) throw new ApiError('too_many_guesses');

  const code = cleanTyped(typed).replace(/[\s-]/g, '');
  const codeHash = keyedHash(context, 'code', contact.address, code);
  if (codeHash !== live.codeHash) throw new ApiError('wrong_code');
  const [used] = await context.db
    .delete(signInCodes)
    .where(and(theirs, eq(signInCodes.codeHash, codeHash)))
    .returning();
  if (!used) throw new ApiError('code_expired');

  await restore(context, 'codesPerAccount', contact.address);
  await restore(context, 'guessesPerAccount', contact.address);
  return used.lang;
}
