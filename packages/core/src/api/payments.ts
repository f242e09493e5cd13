import { z } from 'zod';
import { paymentMethods } from '../orders';
import { methodObstacles } from '../payment-methods';
import { country, currency, id, idParams, instant, pageOf, pageQuery, priceMinor } from './fields';
import { order } from './order-shapes';
import type { Contract, Wire } from './route';
import { statementsContract } from './statements';

/** A checkout or a wallet top-up, as the payment screen sees it. */
export const checkoutState = z.object({
  checkoutId: id,
  purpose: z.enum(['orders', 'top_up']),
  /**
   * `open` and `failed` can still be paid until `expiresAt`. `processing` is with the bank.
   * `settled` is paid by card, or placed with another method.
   */
  status: z.enum(['open', 'processing', 'failed', 'settled', 'expired']),
  amountMinor: z.int(),
  country,
  currency,
  expiresAt: instant,
  /** The hosted page, while there is one that can be paid. */
  paymentUrl: z.string().nullable(),
  /** The ways to pay instead, each with its total and with what stands in its way. */
  otherMethods: z.array(
    z.object({
      method: z.enum(paymentMethods),
      obstacle: z.enum(methodObstacles).nullable(),
      totalMinor: z.int(),
    }),
  ),
  orders: z.array(order),
});
export type CheckoutState = Wire<typeof checkoutState>;

const cardProblem = z.object({
  id,
  /** A refund that the provider keeps failing, or a payment it reports with another amount. */
  kind: z.enum(['refund_failing', 'wrong_amount']),
  provider: z.string(),
  /** The payment's reference in the provider's own dashboard. */
  providerReference: z.string(),
  orderId: id.nullable(),
  amountMinor: z.int(),
  currency,
  attempts: z.int(),
  /** The provider's last answer. */
  detail: z.string(),
  /** True once the provider has confirmed that it did not pay the refund. */
  canGoToWallet: z.boolean(),
  createdAt: instant,
});
export type CardProblem = Wire<typeof cardProblem>;

const cardReturn = {
  access: 'public',
  summary: 'Where the hosted page sends the browser. Asks the provider, then opens `/payment`',
  params: idParams,
} as const;

export const paymentsContract = {
  ...statementsContract,
  'GET /checkouts/:id': {
    access: 'user',
    summary: 'One of your checkouts or top-ups, with its orders, as last known',
    params: idParams,
    reply: checkoutState,
  },
  'POST /checkouts/:id/confirm': {
    access: 'user',
    summary: 'Asks the card provider how the payment went',
    params: idParams,
    reply: checkoutState,
  },
  'POST /checkouts/:id/retry': {
    access: 'user',
    summary: 'Asks the provider, and gives a page to pay on unless it was paid after all',
    params: idParams,
    reply: checkoutState,
  },
  'POST /checkouts/:id/method': {
    access: 'user',
    summary: 'Asks the provider, and pays another way unless the card was paid after all',
    params: idParams,
    body: z.object({ paymentMethod: z.enum(paymentMethods).exclude(['card']) }),
    reply: checkoutState,
  },
  'POST /wallet/top-ups': {
    access: 'user',
    summary: 'Starts a card payment into the wallet of your current country',
    body: z.object({ amountMinor: priceMinor }),
    reply: z.object({ checkoutId: id, paymentUrl: z.string() }),
  },
  'GET /card-payments/:id/return': cardReturn,
  'POST /card-payments/:id/return': cardReturn,
  'POST /card-payments/:id/callback': {
    access: 'public',
    summary: 'The provider’s signed notice that a payment changed',
    params: idParams,
    reply: z.object({}),
  },
  'GET /operator/card-problems': {
    access: 'operator',
    summary: 'Failing card refunds and payments of a wrong amount, newest first',
    query: pageQuery,
    reply: pageOf(cardProblem),
  },
  'POST /operator/card-refunds/:id/to-wallet': {
    access: 'operator',
    summary: 'Pays a refund that the provider declined into the shopper’s wallet instead',
    params: idParams,
    reply: z.object({}),
  },
} satisfies Contract;
