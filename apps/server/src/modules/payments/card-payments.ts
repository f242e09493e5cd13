import type { CountryCode } from '@city-market/core/countries';
import { eq } from 'drizzle-orm';
import type { CardProvider } from '../../platform/card-provider';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { ApiError } from '../../platform/http/api-error';
import { cardPayments, type CardPaymentRow } from './tables';

export const cardWatchKind = 'card_payment_watch';

/** Whether the page may yet be paid, as far as we know. */
export function isUndecided({ status }: CardPaymentRow): boolean {
  return status === 'open' || status === 'processing';
}

/** Whether the provider has reported taking money. Nothing it says later undoes that. */
export function isCharged({ status }: CardPaymentRow): boolean {
  return status === 'paid' || status === 'wrong_amount';
}

export function providerFor(context: Context, country: CountryCode): CardProvider {
  const provider = context.cardProviders[country];
  if (!provider) throw new ApiError('card_not_offered');
  return provider;
}

export async function findCardPayment(
  db: Database,
  id: string,
): Promise<CardPaymentRow | undefined> {
  const [payment] = await db.select().from(cardPayments).where(eq(cardPayments.id, id));
  return payment;
}

export function cardPaymentsOf(db: Database, checkoutId: string): Promise<CardPaymentRow[]> {
  return db
    .select()
    .from(cardPayments)
    .where(eq(cardPayments.checkoutId, checkoutId))
    .orderBy(cardPayments.id);
}

export async function addCardPayment(work: Work, payment: CardPaymentRow): Promise<void> {
  await work.db.insert(cardPayments).values(payment);
}

/** Its checkout must be locked. */
export async function recordCardOutcome(
  work: Work,
  id: string,
  outcome: Pick<CardPaymentRow, 'status'> & { detail?: string },
): Promise<void> {
  await work.db.update(cardPayments).set(outcome).where(eq(cardPayments.id, id));
}
