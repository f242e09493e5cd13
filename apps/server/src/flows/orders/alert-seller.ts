import type { Language } from '@city-market/core/language';
import { findUser } from '../../modules/accounts';
import { findOrder } from '../../modules/orders';
import type { Context } from '../../platform/context';
import type { Message } from '../../platform/messaging/messenger';

// The Arabic text fits one SMS of 70 characters.
const wording: Record<Language, (reference: string) => Omit<Message, 'to'>> = {
  ar: (reference) => ({
    subject: `الطلب ${reference} بانتظار ردّك`,
    text: `سوق المدينة: الطلب ${reference} بانتظار ردّك. افتح التطبيق للرد عليه.`,
  }),
  en: (reference) => ({
    subject: `Order ${reference} is waiting for you`,
    text: `City Market: order ${reference} is waiting for your answer. Open the app to accept or reject it.`,
  }),
};

/** A closed app hears nothing, so an order still unanswered is announced by SMS or else by email. */
export async function alertSeller(context: Context, orderId: string): Promise<void> {
  const order = await findOrder(context.db, orderId);
  if (order?.status !== 'placed') return;
  const owner = await findUser(context.db, order.sellerOwnerId);
  if (!owner) return;

  for (const channel of ['phone', 'email'] as const) {
    const send = context.messenger[channel];
    const to = owner[channel];
    if (send && to) return send({ to, ...wording[owner.lang](order.reference) });
  }
}
