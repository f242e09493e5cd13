import { randomUUID } from 'node:crypto';
import { countryOf, route, type Route } from '../../platform/http/route';
import { pageAfterCheckout, visitOf } from '../payments/card-page';
import { previewOf, readBasket } from './basket';
import { checkOut } from './check-out';
import { makeOffer, quoteOf } from './quote';

export const checkoutRoutes: Route[] = [
  route('POST /orders/preview', async ({ context, viewer, body }) => {
    const buyer = { userId: viewer?.id ?? null, country: countryOf(viewer, body) };
    return previewOf(await readBasket(context, buyer, body.items, { withWallet: true }));
  }),
  route('POST /orders/quote', async ({ context, viewer, body }) =>
    quoteOf(await makeOffer(context, viewer, body)),
  ),
  route('POST /orders', async (call) => {
    const { context, viewer, body, headers } = call;
    // Without a key, nothing can repeat this checkout.
    const key = headers['idempotency-key'] ?? randomUUID();
    const made = await checkOut(context, viewer, body, key);
    if (body.paymentMethod !== 'card') return made;
    return {
      ...made,
      paymentUrl: await pageAfterCheckout(context, made.checkoutId, visitOf(call)),
    };
  }),
];
