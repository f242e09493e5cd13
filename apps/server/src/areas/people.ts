import { listDecisionsRoute } from '../flows/list-decisions';
import { ownAccountRoutes } from '../flows/own-account';
import { accountRoutes } from '../modules/accounts';
import { sellerRoutes } from '../modules/sellers';
import { documentErasure, uploadRoutes } from '../modules/uploads';
import type { Area } from '../platform/area';

export const people: Area = {
  routes: [
    ...uploadRoutes,
    ...accountRoutes,
    ...ownAccountRoutes,
    ...sellerRoutes,
    listDecisionsRoute,
  ],
  deadlines: [documentErasure],
};
