import { z } from 'zod';
import { country, currency, id, instant, pageOf, pageQuery } from './fields';
import type { Contract, Wire } from './route';

const walletEntry = z.object({
  id,
  userId: id,
  deltaMinor: z.int(),
  reason: z.enum(['refund', 'payment', 'topup']),
  orderId: id.nullable(),
  at: instant,
  balanceAfterMinor: z.int(),
  orderReference: z.string().nullable(),
  sellerName: z.string().nullable(),
});
export type WalletEntry = Wire<typeof walletEntry>;

const walletPage = pageOf(walletEntry).extend({
  balanceMinor: z.int(),
  country,
  currency,
  otherCountries: z.array(z.object({ country, balanceMinor: z.int() })),
});
export type WalletPage = Wire<typeof walletPage>;

export const walletContract = {
  'GET /wallet': {
    access: 'user',
    summary: 'Your wallet in your current country: its balance and entries, newest first',
    query: pageQuery,
    reply: walletPage,
  },
} satisfies Contract;
