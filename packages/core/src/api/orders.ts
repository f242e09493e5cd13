import { z } from 'zod';
import { limits } from '../limits';
import { orderKinds } from '../orders';
import { checkoutContract } from './checkout';
import { idParams, optionalText, pageOf, pageQuery, text } from './fields';
import { order, orderDetail, queuedOrder } from './order-shapes';
import type { Access, Contract, Wire } from './route';
import { day } from './statements';

const shopperTab = z.enum(['active', 'past', 'bookings']);
export type ShopperTab = Wire<typeof shopperTab>;

const sellerTab = z.enum(['new', 'active', 'past']);
export type SellerTab = Wire<typeof sellerTab>;

const actionBody = z.object({ reason: optionalText(limits.noteLength).nullish() }).default({});

interface ActionRoute<Who extends Access> {
  access: Who;
  summary: string;
  params: typeof idParams;
  body: typeof actionBody;
  reply: typeof orderDetail;
}

function action<Who extends Access>(access: Who, summary: string): ActionRoute<Who> {
  return { access, summary, params: idParams, body: actionBody, reply: orderDetail };
}

export const ordersContract = {
  ...checkoutContract,
  'GET /orders': {
    access: 'user',
    summary: 'Your orders, newest first. The `bookings` tab holds bookings and tickets',
    query: pageQuery.extend({ tab: shopperTab.optional() }),
    reply: pageOf(order),
  },
  'GET /orders/:id': {
    access: 'user',
    summary: 'Everything about one order, for its shopper, its seller or an operator',
    params: idParams,
    reply: orderDetail,
  },
  'POST /orders/:id/cancel': action('user', 'Cancels: the shopper while placed, or an operator'),
  'POST /orders/:id/transfer-sent': action('user', 'The shopper says the transfer has been sent'),
  'POST /orders/:id/accept': action('seller', 'Accepts an order or a booking'),
  'POST /orders/:id/reject': action('seller', 'Rejects an order before it leaves or starts'),
  'POST /orders/:id/mark-paid': action('seller', 'Records that the transfer has arrived'),
  'POST /orders/:id/ready': action('seller', 'Marks an order as packed'),
  'POST /orders/:id/dispatch': action('seller', 'Sends an order out for delivery'),
  'POST /orders/:id/deliver': action('seller', 'Marks an order delivered, or a booking done'),
  'POST /orders/:id/fail': action('seller', 'Records a failed delivery or a no-show'),
  'GET /seller/orders': {
    access: 'seller',
    summary: 'Your business’s orders, newest first. The `new` tab waits for your answer',
    query: pageQuery.extend({ tab: sellerTab.optional(), kind: z.enum(orderKinds).optional() }),
    reply: pageOf(queuedOrder),
  },
  'GET /seller/order-counts': {
    access: 'seller',
    summary: 'How many orders are in the `new` and `active` tabs',
    reply: z.object({ new: z.int(), active: z.int() }),
  },
  'GET /seller/bookings': {
    access: 'seller',
    summary: 'The bookings that start on one of your days, earliest first',
    query: pageQuery.extend({ date: day }),
    reply: pageOf(queuedOrder),
  },
  'GET /operator/orders': {
    access: 'operator',
    summary: 'The order with this reference, or else the stuck ones, longest overdue first',
    query: pageQuery.extend({ reference: text(limits.searchLength).optional() }),
    reply: pageOf(queuedOrder),
  },
} satisfies Contract;
