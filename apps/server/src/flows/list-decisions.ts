import { displayNames } from '../modules/accounts';
import { listDecisions } from '../modules/audit';
import { route, type Route } from '../platform/http/route';

export const listDecisionsRoute: Route = route(
  'GET /operator/decisions',
  async ({ context, query }) => {
    const page = await listDecisions(context.db, query);
    const names = await displayNames(
      context.db,
      page.items.map((decision) => decision.operatorId),
    );
    const items = page.items.map((decision) => ({
      ...decision,
      operatorName: names.get(decision.operatorId) ?? '',
    }));
    return { ...page, items };
  },
);
