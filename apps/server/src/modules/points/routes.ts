import { route, type Route } from '../../platform/http/route';
import { findHolders, programmeFigures } from './programme';

export const pointsRoutes: Route[] = [
  route('GET /operator/points', async ({ context }) => ({
    items: await programmeFigures(context.db),
    nextCursor: null,
  })),
  route('GET /operator/shoppers', async ({ context, query }) => ({
    items: await findHolders(context.db, query.q),
    nextCursor: null,
  })),
];
