import { z } from 'zod';
import { id, idParams, nothing } from './fields';
import type { Contract } from './route';

const outcome = z.enum(['paid', 'failed']);

/** The stand-in card provider. These routes exist in sandbox mode only. */
export const sandboxCardsContract = {
  'GET /sandbox/card-pages/:id': {
    access: 'public',
    summary: 'The stand-in hosted page, with Pay and Decline',
    params: idParams,
  },
  'POST /sandbox/card-pages/:id/:outcome': {
    access: 'public',
    summary: 'What the page’s buttons post. Redirects to the payment’s return URL',
    params: idParams.extend({ outcome }),
  },
  'POST /sandbox/payments/:checkoutId': {
    access: 'public',
    summary: 'Settles a checkout’s newest page. With `notify: false` the provider tells nobody',
    params: z.object({ checkoutId: id }),
    body: z.object({ outcome, notify: z.boolean().default(true) }),
    reply: nothing,
  },
} satisfies Contract;
