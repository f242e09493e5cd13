import { z } from 'zod';
import { decisionActions } from '../decisions';
import { currency, id, instant, pageOf, pageQuery } from './fields';
import type { Contract, Wire } from './route';

const decision = z.object({
  id,
  action: z.enum(decisionActions),
  operatorId: id,
  /** Their name, or the phone or email they sign in with while they have given none. */
  operatorName: z.string(),
  subjectId: id,
  /** The seller's name or the order's reference. */
  subjectLabel: z.string(),
  note: z.string().nullable(),
  amountMinor: z.int().nullable(),
  currency: currency.nullable(),
  at: instant,
});
export type Decision = Wire<typeof decision>;

export const auditContract = {
  'GET /operator/decisions': {
    access: 'operator',
    summary: "Operators' decisions, newest first",
    query: pageQuery.extend({ subjectId: id.optional() }),
    reply: pageOf(decision),
  },
} satisfies Contract;
