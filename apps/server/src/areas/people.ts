import { deleteAccountRoutes } from '../flows/delete-account';
import { listDecisionsRoute } from '../flows/list-decisions';
import { ownAccountRoutes } from '../flows/own-account';
import { accountRoutes } from '../modules/accounts';
import { geoRoutes } from '../modules/geo';
import { sellerRoutes } from '../modules/sellers';
import { supportRoutes } from '../modules/support';
import { documentErasure, uploadRoutes } from '../modules/uploads';
import type { Area } from '../platform/area';

export const people: Area = {
  routes: [
    ...uploadRoutes,
    ...accountRoutes,
    ...ownAccountRoutes,
    ...deleteAccountRoutes,
    ...sellerRoutes,
    ...geoRoutes,
    ...supportRoutes,
    listDecisionsRoute,
  ],
  deadlines: [documentErasure],
};
