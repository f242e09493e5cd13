import type { CardProblem } from '@city-market/core/api/payments';
import { countries } from '@city-market/core/countries';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { newestFirst, toPage, type Page, type PageRequest } from '../../platform/database/paging';
import { cardPayments, cardRefunds, type CardPaymentRow } from './tables';

type Problem = Omit<CardProblem, 'createdAt'> & { createdAt: Date };

function providerFacts(
  payment: CardPaymentRow,
): Pick<Problem, 'provider' | 'providerReference' | 'currency'> {
  const { provider, reference, country } = payment;
  return { provider, providerReference: reference, currency: countries[country].currency };
}

async function failingRefunds(db: Database, { cursor, limit }: PageRequest): Promise<Problem[]> {
  const { after, order } = newestFirst(cardRefunds.createdAt, cardRefunds.id, cursor);
  const rows = await db
    .select({ refund: cardRefunds, payment: cardPayments })
    .from(cardRefunds)
    .innerJoin(cardPayments, eq(cardPayments.id, cardRefunds.paymentId))
    .where(
      and(sql`${cardRefunds.status} in ('owed', 'sent')`, isNotNull(cardRefunds.failure), after),
    )
    .orderBy(...order)
    .limit(limit + 1);
  return rows.map(({ refund, payment }) => ({
    ...providerFacts(payment),
    id: refund.id,
    kind: 'refund_failing',
    orderId: refund.orderId,
    amountMinor: refund.amountMinor,
    attempts: refund.attempts,
    detail: refund.failure ?? '',
    canGoToWallet: refund.status === 'owed',
    createdAt: refund.createdAt,
  }));
}

async function wrongAmounts(db: Database, { cursor, limit }: PageRequest): Promise<Problem[]> {
  const { after, order } = newestFirst(cardPayments.createdAt, cardPayments.id, cursor);
  const rows = await db
    .select()
    .from(cardPayments)
    .where(and(sql`status = 'wrong_amount'`, after))
    .orderBy(...order)
    .limit(limit + 1);
  return rows.map((payment) => ({
    ...providerFacts(payment),
    id: payment.id,
    kind: 'wrong_amount',
    orderId: Object.keys(payment.shares)[0] ?? null,
    amountMinor: payment.amountMinor,
    attempts: 0,
    detail: payment.detail ?? '',
    canGoToWallet: false,
    createdAt: payment.createdAt,
  }));
}

export async function listCardProblems(db: Database, page: PageRequest): Promise<Page<Problem>> {
  const both = await Promise.all([failingRefunds(db, page), wrongAmounts(db, page)]);
  const newest = both
    .flat()
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime() || (a.id < b.id ? 1 : -1));
  return toPage(newest, page.limit, (problem) => [problem.createdAt, problem.id]);
}
