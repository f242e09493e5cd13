import type { BasketLine, CartItem } from '@city-market/core/api/checkout';
import { limits } from '@city-market/core/limits';
import type { OrderKind } from '@city-market/core/orders';
import { readBookingLine, releaseSlot, reserveSlot } from '../../modules/bookings';
import { readProductLines, releaseStock, reserveStock } from '../../modules/catalogue';
import { readTicketLines, releaseSeats, reserveSeats, voidTickets } from '../../modules/events';
import type { OrderItemRow, OrderRow } from '../../modules/orders';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { ApiError, found, invalidFields } from '../../platform/http/api-error';

export interface Line extends BasketLine {
  sellerId: string;
  active: boolean;
  /** What the order item points at. */
  listing: Partial<Pick<OrderItemRow, 'productId' | 'slotId' | 'ticketTypeId'>>;
}

/** What a cart asks for, in one shape for all three kinds. */
export interface Selection {
  kind: OrderKind;
  /** In cart order. A product that never existed has no line. */
  lines: Line[];
  needsAddress: boolean;
  occasion: Partial<Pick<OrderRow, 'serviceId' | 'eventId' | 'startsAt' | 'endsAt'>>;
  reserve(work: Work): Promise<void>;
}

type Reader = (db: Database, now: Date, items: CartItem[]) => Promise<Selection>;

const readGoods: Reader = async (db, _now, items) => {
  const products = await readProductLines(
    db,
    items.map((item) => item.refId),
  );
  const lines = items.flatMap(({ refId, qty }) =>
    products
      .filter((product) => product.id === refId)
      .map(({ id, ...product }) => ({ ...product, refId, qty, listing: { productId: id } })),
  );
  const wanted = items.map(({ refId, qty }) => ({ id: refId, qty }));
  return {
    kind: 'goods',
    lines,
    needsAddress: true,
    occasion: {},
    reserve: (work) => reserveStock(work, wanted),
  };
};

const readBooking: Reader = async (db, now, items) => {
  if (items.length > 1) throw new ApiError('mixed_checkout');
  const { refId, slotId, qty } = found(items[0]);
  if (!slotId) throw invalidFields({ 'items.0.slotId': 'required' });
  const line = await readBookingLine(db, now, { serviceId: refId, slotId, qty });
  return {
    kind: 'booking',
    lines: [{ ...line, refId, stock: null, active: true, listing: { slotId } }],
    needsAddress: line.atHome,
    occasion: { serviceId: refId, startsAt: line.slot.start, endsAt: line.slot.end },
    reserve: (work) => reserveSlot(work, line),
  };
};

const readTickets: Reader = async (db, now, items) => {
  const wanted = items.map(({ refId, qty }) => ({ ticketTypeId: refId, qty }));
  const seats = await readTicketLines(db, now, wanted);
  const { eventId, startsAt } = found(seats[0]);
  return {
    kind: 'tickets',
    lines: seats.map(({ ticketTypeId, ...line }) => ({
      ...line,
      refId: ticketTypeId,
      stock: null,
      active: true,
      listing: { ticketTypeId },
    })),
    needsAddress: false,
    occasion: { eventId, startsAt },
    reserve: (work) => reserveSeats(work, seats),
  };
};

const readers = { product: readGoods, service: readBooking, ticket: readTickets };

/** Lines for the same thing add up before any limit is checked. */
function addUp(items: CartItem[]): CartItem[] {
  const merged = new Map<string, CartItem>();
  for (const [position, item] of items.entries()) {
    const key = item.kind === 'service' ? `${item.refId} ${item.slotId}` : item.refId;
    const qty = item.qty + (merged.get(key)?.qty ?? 0);
    if (qty > limits.quantity) {
      const fault = { problem: 'too_big', limit: limits.quantity } as const;
      throw invalidFields({ [`items.${position}.qty`]: fault });
    }
    merged.set(key, { ...item, qty });
  }
  return [...merged.values()];
}

export function readSelection(db: Database, now: Date, items: CartItem[]): Promise<Selection> {
  const { kind } = found(items[0]);
  if (items.some((item) => item.kind !== kind)) throw new ApiError('mixed_checkout');
  return readers[kind](db, now, addUp(items));
}

export function seatsIn(items: OrderItemRow[]): { ticketTypeId: string; qty: number }[] {
  return items.flatMap(({ ticketTypeId, qty }) => (ticketTypeId ? [{ ticketTypeId, qty }] : []));
}

/** Undoes `reserve` for the items of a checkout's cancelled orders. */
export async function releaseHoldings(work: Work, items: OrderItemRow[]): Promise<void> {
  const stock = items.flatMap(({ productId, qty }) => (productId ? [{ id: productId, qty }] : []));
  if (stock.length > 0) await releaseStock(work, stock);

  for (const { slotId, qty } of items) {
    if (slotId) await releaseSlot(work, { slotId, qty });
  }

  const seats = seatsIn(items);
  if (seats.length === 0) return;
  await releaseSeats(work, seats);
  await voidTickets(work, found(items[0]).orderId);
}
