import type { Context } from './context';
import type { DeadlineHandler } from './deadlines/schedule';
import type { Route } from './http/route';

/** One part of the product: the routes it serves and the deadlines it runs. */
export interface Area {
  routes: Route[];
  deadlines: DeadlineHandler[];
  /** Housekeeping that every server repeats, and that no answer's correctness waits for. */
  chores?: { everyMs: number; run(context: Context): Promise<unknown> }[];
}
