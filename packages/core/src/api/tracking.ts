import { z } from 'zod';
import { id, instant, latitude, longitude } from './fields';
import type { Contract, Held } from './route';

const courierPing = z.object({ orderId: id, lat: latitude, lng: longitude });
export type CourierPing = Held<typeof courierPing>;

export const trackingContract = {
  'POST /courier-pings': {
    access: 'seller',
    summary: 'Shares the courier’s position with the shopper of an order that is out for delivery',
    body: courierPing,
    reply: z.object({ eta: instant.nullable() }),
  },
} satisfies Contract;
