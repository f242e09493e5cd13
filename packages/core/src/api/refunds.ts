import { z } from 'zod';
import { limits } from '../limits';
import { orderKinds, orderStatuses, paymentMethods } from '../orders';
import { refundCauses, refundChannels, refundDestinations, refundStatuses } from '../refunds';
import {
  country,
  currency,
  id,
  idParams,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  problem,
  text,
} from './fields';
import type { Contract, Held, Wire } from './route';

export const refund = z.object({
  id,
  orderId: id,
  userId: id,
  cause: z.enum(refundCauses),
  /** The shopper's words. Empty when nobody had to ask. */
  reason: z.string(),
  requestedMinor: z.int(),
  /** What was asked for until it is approved, and then what was approved. */
  amountMinor: z.int(),
  country,
  currency,
  status: z.enum(refundStatuses),
  to: z.enum(refundDestinations),
  channel: z.enum(refundChannels).nullable(),
  /** Null on a rejected request when its order's cancellation closed it. */
  decidedBy: id.nullable(),
  note: z.string().nullable(),
  pointsReturned: z.int(),
  pointsReversed: z.int(),
  createdAt: instant,
  decidedAt: instant.nullable(),
  paidAt: instant.nullable(),
});
export type Refund = Wire<typeof refund>;

const listedRefund = refund.extend({ orderReference: z.string(), sellerName: z.string() });
export type ListedRefund = Wire<typeof listedRefund>;

const queuedRefund = listedRefund.extend({
  shopper: z.object({
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  }),
  order: z.object({
    kind: z.enum(orderKinds),
    status: z.enum(orderStatuses),
    paymentMethod: z.enum(paymentMethods),
    totalMinor: z.int(),
    paidMinor: z.int(),
    refundedMinor: z.int(),
    pointsUsed: z.int(),
    pointsEarned: z.int(),
    pointsReturned: z.int(),
    pointsReversed: z.int(),
  }),
  /** How often the card provider has failed this refund. It is tried again by itself. */
  failedAttempts: z.int(),
});
export type QueuedRefund = Wire<typeof queuedRefund>;

const refundAmount = z.int().min(1, problem('not_positive'));

const refundRequest = z.object({
  orderId: id,
  reason: text(limits.noteLength),
  /** Everything that is left of the payment, unless given. */
  amountMinor: refundAmount.optional(),
  to: z.enum(refundDestinations).default('wallet'),
});
export type RefundRequest = Held<typeof refundRequest>;

const refundDecision = z.object({
  status: z.enum(['approved', 'rejected']),
  amountMinor: refundAmount.optional(),
  to: z.enum(refundDestinations).optional(),
  note: optionalText(limits.noteLength).optional(),
});
export type RefundDecision = Held<typeof refundDecision>;

const refundQueue = z.enum(['requested', 'approved', 'closed']);
export type RefundQueue = Wire<typeof refundQueue>;

export const refundsContract = {
  'POST /refunds': {
    access: 'user',
    summary: 'Asks for a refund of one of your orders',
    body: refundRequest,
    reply: refund,
  },
  'GET /refunds': {
    access: 'user',
    summary: 'Your refunds, newest first',
    query: pageQuery,
    reply: pageOf(listedRefund),
  },
  'GET /operator/refunds': {
    access: 'operator',
    summary:
      'Refunds to decide (`requested`) or not yet paid (`approved`), oldest first, and both unless `status` is given; `closed` ones newest first',
    query: pageQuery.extend({ status: refundQueue.optional() }),
    reply: pageOf(queuedRefund),
  },
  'POST /operator/refunds/:id/decision': {
    access: 'operator',
    summary: 'Approves a refund, for the amount asked unless another is given, or rejects it',
    params: idParams,
    body: refundDecision,
    reply: refund,
  },
  'POST /operator/refunds/:id/repayment': {
    access: 'operator',
    summary: 'Records that an approved refund was sent back by instant transfer',
    params: idParams,
    body: z.object({ note: optionalText(limits.noteLength).optional() }).default({}),
    reply: refund,
  },
} satisfies Contract;
