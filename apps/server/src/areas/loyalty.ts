import { refundFlowRoutes } from '../flows/refunds/routes';
import { viewPointsRoutes } from '../flows/view-points';
import { pointsRoutes } from '../modules/points';
import { refundRoutes } from '../modules/refunds';
import { reviewRoutes } from '../modules/reviews';
import { walletRoutes } from '../modules/wallet';
import type { Area } from '../platform/area';

export const loyalty: Area = {
  routes: [
    ...pointsRoutes,
    ...viewPointsRoutes,
    ...walletRoutes,
    ...refundRoutes,
    ...refundFlowRoutes,
    ...reviewRoutes,
  ],
  deadlines: [],
};
