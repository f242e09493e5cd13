import { z } from 'zod';
import { limits } from '../limits';
import { pointsEffects } from '../points';
import { country, id, idParams, instant, pageOf, pageQuery, text } from './fields';
import type { Contract, Wire } from './route';

const pointsEntry = z.object({
  id,
  userId: id,
  delta: z.int(),
  reason: z.enum(['purchase', 'review', 'redeem', 'reversal']),
  effect: z.enum(pointsEffects),
  orderId: id.nullable(),
  reviewId: id.nullable(),
  refundId: id.nullable(),
  at: instant,
  /** The ledger's sum after this entry. Below zero, it is what was owed. */
  balanceAfter: z.int(),
  orderReference: z.string(),
  sellerName: z.string(),
  /** What was reviewed, for entries that a review caused. */
  itemTitle: z.string().nullable(),
});
export type PointsEntry = Wire<typeof pointsEntry>;

const pendingOrder = z.object({
  orderId: id,
  reference: z.string(),
  sellerName: z.string(),
  points: z.int(),
  expectedAt: instant,
  /** What must happen before the date is certain. */
  waitingFor: z.enum(['delivery', 'refund_decision']).nullable(),
});
export type PendingOrder = Wire<typeof pendingOrder>;

const pointsMonth = z.object({
  /** `YYYY-MM`, in the country's time zone. */
  month: z.string(),
  earned: z.int(),
  spent: z.int(),
});
export type PointsMonth = Wire<typeof pointsMonth>;

const countryPoints = z.object({ country, balance: z.int(), owed: z.int() });
export type CountryPoints = Wire<typeof countryPoints>;

/** Everywhere here, `earned` is net of reversals and `spent` is net of returns. */
const pointsOverview = z.object({
  pendingOrders: z.array(pendingOrder),
  lifetime: z.object({ earned: z.int(), spent: z.int(), savedMinor: z.int() }),
  /** The last six months, oldest first. */
  months: z.array(pointsMonth),
  otherCountries: z.array(countryPoints),
});
export type PointsOverview = Wire<typeof pointsOverview>;

const pointsPage = pageOf(pointsEntry).extend({
  ...countryPoints.shape,
  /** The points that open orders will earn. */
  pending: z.int(),
  /** On the first page only. */
  overview: pointsOverview.optional(),
});
export type PointsPage = Wire<typeof pointsPage>;

const ledgerQuery = pageQuery.extend({ effect: z.enum(pointsEffects).optional() });

const valuedPoints = z.object({ points: z.int(), valueMinor: z.int() });
const programmeFigures = z.object({
  country,
  holders: z.int(),
  issued: valuedPoints,
  spent: valuedPoints,
  outstanding: valuedPoints,
  owed: valuedPoints,
});
export type ProgrammeFigures = Wire<typeof programmeFigures>;

const pointsHolder = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  ...countryPoints.shape,
});
export type PointsHolder = Wire<typeof pointsHolder>;

export const pointsContract = {
  'GET /points': {
    access: 'user',
    summary: 'Your points in your current country: balance, what is on its way, and the ledger',
    query: ledgerQuery,
    reply: pointsPage,
  },
  'GET /operator/points': {
    access: 'operator',
    summary: 'Points issued, spent and outstanding in each country',
    reply: pageOf(programmeFigures),
  },
  'GET /operator/shoppers': {
    access: 'operator',
    summary: 'Finds a shopper by phone number, email address or order reference',
    query: z.object({ q: text(limits.searchLength) }),
    reply: pageOf(pointsHolder),
  },
  'GET /operator/shoppers/:id/points': {
    access: 'operator',
    summary: 'A shopper’s points as they see them, in their own country unless another is named',
    params: idParams,
    query: ledgerQuery.extend({ country: country.optional() }),
    reply: pointsPage,
  },
} satisfies Contract;
