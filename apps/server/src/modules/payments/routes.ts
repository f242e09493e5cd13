import { found } from '../../platform/http/api-error';
import { route, type Route } from '../../platform/http/route';
import { findSeller } from '../sellers';
import { listCardProblems } from './card-problems';
import { figuresBySeller, statementFor } from './statements';

export const paymentRoutes: Route[] = [
  route('GET /seller/statement', async ({ context, viewer, query }) => {
    const { id, country } = found(await findSeller(context.db, viewer.sellerId));
    return statementFor(context.db, { ...query, country }, id);
  }),
  route('GET /operator/statement', async ({ context, query }) => {
    const [statement, page] = await Promise.all([
      statementFor(context.db, query),
      figuresBySeller(context.db, query),
    ]);
    return { ...statement, ...page };
  }),
  route('GET /operator/card-problems', ({ context, query }) => listCardProblems(context.db, query)),
];
