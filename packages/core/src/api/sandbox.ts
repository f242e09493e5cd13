import { z } from 'zod';
import { demoContract } from './demo';
import { instant, nothing, text } from './fields';
import type { Contract, Held } from './route';
import { sandboxCardsContract } from './sandbox-cards';

const tenYearsInSeconds = 10 * 365 * 24 * 3_600;

const fault = z.object({
  route: text(200),
  delayMs: z.int().min(0).max(120_000).optional(),
  status: z.int().min(400).max(599).optional(),
  /** The error code to answer with, such as `slot_taken`; by default the status's usual one. */
  code: text(50).optional(),
  times: z.int().min(0).default(1),
});
export type Fault = Held<typeof fault>;

export const sandboxContract = {
  'POST /sandbox/clock': {
    access: 'public',
    summary: "Moves the server's clock forward and runs every deadline that fell due",
    body: z.object({ advanceSeconds: z.number().min(0).max(tenYearsInSeconds) }),
    reply: z.object({ now: instant }),
  },
  'POST /sandbox/faults': {
    access: 'public',
    summary: 'Makes a route slow or failing for its next requests',
    body: fault,
    reply: nothing,
  },
  ...demoContract,
  ...sandboxCardsContract,
} satisfies Contract;
