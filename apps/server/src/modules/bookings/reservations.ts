import { placesLeft, serviceLimits, slotStartingAt } from '@city-market/core/slots';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { ApiError, found } from '../../platform/http/api-error';
import { bookingsDuring, timetableOf, type Slot } from './availability';
import { slotId, startOfSlot } from './slot-id';
import { services, slots, type ServiceRow } from './tables';

export interface BookingLine {
  serviceId: string;
  sellerId: string;
  title: string;
  unitPriceMinor: number;
  photo: string | null;
  atHome: boolean;
  qty: number;
  slot: Slot;
}

interface Places {
  slotId: string;
  qty: number;
}

function onOffer(serviceId: string): SQL | undefined {
  return and(eq(services.id, serviceId), eq(services.active, true));
}

async function requireFreeSlot(
  db: Database,
  now: Date,
  service: ServiceRow,
  wanted: Places,
): Promise<Slot> {
  const start = startOfSlot(wanted.slotId);
  const bookable = start > now && start < new Date(serviceLimits.lastDay);
  const slot = bookable ? slotStartingAt(timetableOf(service), start) : undefined;
  if (!slot || slotId(service.id, slot) !== wanted.slotId) throw new ApiError('slot_taken');
  const bookings = await bookingsDuring(db, service.id, slot);
  if (placesLeft(service.capacity, slot, bookings) < wanted.qty) throw new ApiError('slot_taken');
  return { id: wanted.slotId, ...slot };
}

/** What a booking would cost and when it would be. Reserves nothing. */
export async function readBookingLine(
  db: Database,
  now: Date,
  wanted: Places & { serviceId: string },
): Promise<BookingLine> {
  const [row] = await db.select().from(services).where(onOffer(wanted.serviceId));
  const service = found(row);
  return {
    serviceId: service.id,
    sellerId: service.sellerId,
    title: service.title,
    unitPriceMinor: service.priceMinor,
    photo: service.photos[0] ?? null,
    atHome: service.atHome,
    qty: wanted.qty,
    slot: await requireFreeSlot(db, now, service, wanted),
  };
}

/**
 * Slots booked under earlier hours can overlap this one while being other rows, so reservations of
 * one service, and edits to it, take turns on the service's row.
 */
export async function reserveSlot(
  work: Work,
  { serviceId, slot, qty }: BookingLine,
): Promise<void> {
  const [row] = await work.db
    .select()
    .from(services)
    .where(onOffer(serviceId))
    .for('no key update');
  const service = found(row);
  await requireFreeSlot(work.db, work.now, service, { slotId: slot.id, qty });
  await work.db
    .insert(slots)
    .values({ ...slot, serviceId, booked: qty, capacity: service.capacity })
    .onConflictDoUpdate({
      target: slots.id,
      set: { booked: sql`${slots.booked} + ${qty}`, capacity: service.capacity },
    });
}

export async function releaseSlot(work: Work, held: Places): Promise<void> {
  await work.db
    .update(slots)
    .set({ booked: sql`${slots.booked} - ${held.qty}` })
    .where(eq(slots.id, held.slotId));
}
