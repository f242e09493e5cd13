import type { RefundRequest } from '@city-market/core/api/refunds';
import { canRequestRefund, refundChannel } from '@city-market/core/refunds';
import { lockOrder } from '../../modules/orders';
import { hasOpenRefund, openRequest, type Refund } from '../../modules/refunds';
import type { Work } from '../../platform/database/transaction';
import { ApiError } from '../../platform/http/api-error';

export async function requestRefund(
  work: Work,
  shopperId: string,
  request: RefundRequest,
): Promise<Refund> {
  const order = await lockOrder(work, request.orderId);
  if (order.shopperId !== shopperId) throw new ApiError('not_found');

  const refundableMinor = order.paidMinor - order.refundedMinor;
  const amountMinor = request.amountMinor ?? refundableMinor;
  const nothingLeft = order.paidMinor > 0 && refundableMinor === 0;
  if (nothingLeft) throw new ApiError('refund_exceeds_paid', { refundableMinor });
  if (!canRequestRefund(order, work.now)) throw new ApiError('refund_not_available');
  if (amountMinor > refundableMinor) throw new ApiError('refund_exceeds_paid', { refundableMinor });
  if (await hasOpenRefund(work.db, order.id)) throw new ApiError('refund_already_open');

  const to = refundChannel(order, request.to) === 'wallet' ? 'wallet' : 'original';
  return openRequest(work, order, { reason: request.reason, amountMinor, to });
}
