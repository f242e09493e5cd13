import type { CodeAnswer } from '@city-market/core/api/accounts';
import type { Context } from '../../platform/context';
import { transact } from '../../platform/database/transaction';
import { spendForNetwork } from './allowances';
import { redeemCode } from './codes';
import { contactOf } from './contact';
import { openSession } from './sessions';
import type { UserRow } from './tables';
import { ensureAccount, updateUser } from './users';

/** `country` is a new account's, and says how to read the phone. An existing account keeps its own. */
export async function signIn(
  context: Context,
  answer: CodeAnswer,
  ip: string,
): Promise<{ token: string; user: UserRow }> {
  const contact = contactOf(answer);
  await spendForNetwork(context, 'guessesPerNetwork', ip);
  const askedIn = await redeemCode(context, contact, answer.code);

  return transact(context, async (work) => {
    const account = await ensureAccount(work, {
      [contact.channel]: contact.address,
      country: answer.country,
      lang: askedIn,
      name: answer.name,
    });
    const isOperator = contact.address === context.settings.operatorEmail;
    const user = await updateUser(work.db, account.id, {
      lang: answer.lang ?? account.lang,
      role: isOperator ? 'operator' : account.role,
    });
    return { token: await openSession(work, user.id), user };
  });
}
