import { presentRefund } from '../../modules/refunds';
import { transact } from '../../platform/database/transaction';
import { route, type Route } from '../../platform/http/route';
import { decideRefund, recordRepayment } from './decide';
import { requestRefund } from './request';

export const refundFlowRoutes: Route[] = [
  route('POST /refunds', ({ context, viewer, body }) =>
    transact(context, (work) => requestRefund(work, viewer.id, body)).then(presentRefund),
  ),
  route('POST /operator/refunds/:id/decision', ({ context, viewer, params, body }) =>
    transact(context, (work) => decideRefund(work, viewer.id, params.id, body)).then(presentRefund),
  ),
  route('POST /operator/refunds/:id/repayment', ({ context, viewer, params, body }) =>
    transact(context, (work) => recordRepayment(work, viewer.id, params.id, body.note)).then(
      presentRefund,
    ),
  ),
];
