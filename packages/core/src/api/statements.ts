import { z } from 'zod';
import { country, currency, id, pageOf, pageQuery, problem } from './fields';
import type { Contract, Wire } from './route';

const figures = z.object({
  cardMinor: z.int(),
  walletMinor: z.int(),
  /** The value of points spent, less that of points returned. */
  pointsMinor: z.int(),
  /** Refunds that the platform paid, to a wallet or a card. */
  refundsMinor: z.int(),
  /** Card, wallet and points, less refunds. Below zero, the seller owes the platform. */
  payoutMinor: z.int(),
  /** Money that went straight between shopper and seller, which is no part of the payout. */
  cashMinor: z.int(),
  transferMinor: z.int(),
  transferRefundsMinor: z.int(),
});
export type StatementFigures = Wire<typeof figures>;

/** Far enough from years 0 and 9999 that the day's ends are times the database can hold. */
export const day = z.iso.date().regex(/^(19|2\d)/, problem('invalid'));

/** Days in the country's time zone, both included. */
const days = { from: day, to: day };
const inOrder = ({ from, to }: { from: string; to: string }): boolean => from <= to;
const backwards = problem('min_above_max', ['from']);

const statement = z.object({ ...days, country, currency, totals: figures });
export type Statement = Wire<typeof statement>;

const sellerFigures = figures.extend({ sellerId: id, sellerName: z.string() });
export type SellerFigures = Wire<typeof sellerFigures>;

export const statementsContract = {
  'GET /seller/statement': {
    access: 'seller',
    summary: 'What your business took, and what the platform owes it, over a range of days',
    query: z.object(days).refine(inOrder, backwards),
    reply: statement,
  },
  'GET /operator/statement': {
    access: 'operator',
    summary: 'A country’s totals over a range of days, with a row for each seller',
    query: pageQuery.extend({ ...days, country }).refine(inOrder, backwards),
    reply: statement.extend(pageOf(sellerFigures).shape),
  },
} satisfies Contract;
