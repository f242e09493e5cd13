import type { OrderAction } from '@city-market/core/order-transitions';
import { makeProduct } from '../support/catalogue';
import { act, checkOut, deliver, placeOrder, productLine, topUp } from '../support/ordering';
import { makeAddress, makeSeller, operator, signIn, uploadPhoto } from '../support/people';
import { makeEvent, makeService, seatLine, ticketsOf } from '../support/scheduling';
import type { TestServer } from '../support/server';

export const lastPart = (path: string) => path.split('/').at(-1) ?? '';

/** A shopper and a seller with a history, and ways to make what a route would use up. */
export async function makeScene(guest: TestServer) {
  const shopper = await signIn(guest);
  const seller = await makeSeller(guest, { transferAlias: 'rainbowshop' });
  const staff = await operator(guest);
  const address = await makeAddress(shopper);
  const product = await makeProduct(seller, { stock: 100_000, priceMinor: 2_000 });
  const items = [productLine(product)];
  const byWallet = { paymentMethod: 'wallet', addressId: address.id } as const;
  await topUp(shopper, 20_000_000);

  const orderAfter = async (...steps: OrderAction[]) => {
    const order = await placeOrder(shopper, items, byWallet);
    for (const step of steps) await act(seller, order, step);
    return order;
  };
  const deliveredOrder = async () => deliver(seller, await orderAfter());
  const reviewBody = async () => ({
    orderItemId: (await deliveredOrder()).items[0]?.id,
    rating: 4,
  });
  const refundBody = async () => ({ orderId: (await deliveredOrder()).id, reason: 'Scratched' });

  // A new buyer each time, since one shopper may hold only a few unpaid orders.
  const transferOrder = async () => {
    const buyer = await signIn(guest);
    return { buyer, order: await placeOrder(buyer, items, { paymentMethod: 'instant_transfer' }) };
  };
  const cardCheckout = async () => {
    const buyer = await signIn(guest);
    const { checkoutId, paymentUrl = '' } = await checkOut(buyer, items, { paymentMethod: 'card' });
    return { buyer, checkoutId, pageId: lastPart(paymentUrl) };
  };

  const event = await makeEvent(seller, {
    ticketTypes: [{ name: 'Stalls', priceMinor: 1_000, quantity: 1_000 }],
  });
  const newTicket = async () => {
    const order = await placeOrder(shopper, [seatLine(event)], byWallet);
    const [ticket] = await ticketsOf(shopper, order);
    return { id: ticket?.id ?? '', code: ticket?.code ?? '' };
  };

  return {
    guest,
    shopper,
    seller,
    staff,
    address,
    product,
    event,
    checkoutBody: { items, points: 0, ...byWallet },
    order: await orderAfter(),
    service: await makeService(seller),
    ticket: await newTicket(),
    review: await shopper.call('POST /reviews', { body: await reviewBody() }),
    refund: await shopper.call('POST /refunds', { body: await refundBody() }),
    thread: await shopper.call('POST /support/threads', { body: { body: 'Where is it?' } }),
    photo: lastPart(await uploadPhoto(seller)),
    document: lastPart(await uploadPhoto(seller, 'document')),
    orderAfter,
    reviewBody,
    refundBody,
    transferOrder,
    cardCheckout,
    newTicket,
  };
}

export type Scene = Awaited<ReturnType<typeof makeScene>>;
