import type { FastifyReply } from 'fastify';
import { findCardPayment, providerFor } from '../../modules/payments';
import type { Context } from '../../platform/context';
import { transact } from '../../platform/database/transaction';
import { ApiError, found } from '../../platform/http/api-error';
import { route, type Call, type Route } from '../../platform/http/route';
import { unlessProviderDown } from './ask-provider';
import { presentBill, readBill, statusOf, type Bill } from './bill';
import { ensurePage, visitOf } from './card-page';
import { payAnotherWay } from './pay-another-way';
import { refundToWalletInstead } from './refund-card';
import { settleBill, settlePayment } from './settle';
import { startTopUp } from './top-up';

async function ownBill({ context, viewer, params }: Call<'GET /checkouts/:id'>): Promise<Bill> {
  const bill = await readBill(context.db, params.id);
  if (bill.checkout.shopperId !== viewer.id) throw new ApiError('not_found');
  return bill;
}

/** Nothing that the browser brings back is read: anyone could have written it. */
async function comeBack(context: Context, id: string, reply: FastifyReply): Promise<FastifyReply> {
  const payment = found(await findCardPayment(context.db, id));
  await settlePayment(context, payment).catch(unlessProviderDown);
  const result = statusOf(await readBill(context.db, payment.checkoutId), context.clock.now());
  return reply.redirect(`/payment?checkout=${payment.checkoutId}&result=${result}`, 303);
}

export const cardRoutes: Route[] = [
  route('GET /checkouts/:id', async (call) => presentBill(call.context, await ownBill(call))),
  route('POST /checkouts/:id/confirm', async (call) =>
    presentBill(call.context, await settleBill(call.context, await ownBill(call))),
  ),
  route('POST /checkouts/:id/retry', async (call) => {
    const bill = await settleBill(call.context, await ownBill(call));
    return presentBill(call.context, await ensurePage(call.context, bill, visitOf(call)));
  }),
  route('POST /checkouts/:id/method', async (call) => {
    const bill = await payAnotherWay(call.context, await ownBill(call), call.body.paymentMethod);
    return presentBill(call.context, bill);
  }),
  route('POST /wallet/top-ups', (call) =>
    startTopUp(call.context, call.viewer, call.body.amountMinor, visitOf(call)),
  ),
  route('GET /card-payments/:id/return', ({ context, params, reply }) =>
    comeBack(context, params.id, reply),
  ),
  route('POST /card-payments/:id/return', ({ context, params, reply }) =>
    comeBack(context, params.id, reply),
  ),
  route('POST /card-payments/:id/callback', async ({ context, params, request }) => {
    const payment = found(await findCardPayment(context.db, params.id));
    const { body, headers } = request;
    if (!Buffer.isBuffer(body) || !providerFor(context, payment.country).signed(body, headers)) {
      throw new ApiError('forbidden');
    }
    await settlePayment(context, payment);
    return {};
  }),
  route('POST /operator/card-refunds/:id/to-wallet', async ({ context, viewer, params }) => {
    await transact(context, (work) => refundToWalletInstead(work, viewer.id, params.id));
    return {};
  }),
];
