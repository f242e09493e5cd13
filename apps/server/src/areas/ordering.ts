import { checkoutRoutes } from '../flows/checkout/routes';
import { alertSeller } from '../flows/orders/alert-seller';
import { orderFlowRoutes } from '../flows/orders/routes';
import { runOrderTimer } from '../flows/orders/timers';
import { watchPayment } from '../flows/payments/expire';
import { refundCard } from '../flows/payments/refund-card';
import { cardRoutes } from '../flows/payments/routes';
import { orderRoutes, orderTimerKind, sellerAlertKind } from '../modules/orders';
import { cardRefundKind, cardWatchKind, paymentRoutes } from '../modules/payments';
import { trackingRoutes } from '../modules/tracking';
import type { Area } from '../platform/area';

export const ordering: Area = {
  routes: [
    ...checkoutRoutes,
    ...orderRoutes,
    ...orderFlowRoutes,
    ...cardRoutes,
    ...paymentRoutes,
    ...trackingRoutes,
  ],
  deadlines: [
    { kind: orderTimerKind, run: runOrderTimer },
    { kind: sellerAlertKind, run: alertSeller },
    { kind: cardWatchKind, run: watchPayment },
    { kind: cardRefundKind, run: refundCard },
  ],
};
