import type { EventChanges } from '@city-market/core/api/events';
import { and, eq } from 'drizzle-orm';
import type { Work } from '../../platform/database/transaction';
import { ApiError, invalidFields } from '../../platform/http/api-error';
import { ticketTypes, type TicketTypeRow } from './tables';

type WantedType = NonNullable<EventChanges['ticketTypes']>[number];

export function lockTicketTypes(work: Work, eventId: string): Promise<TicketTypeRow[]> {
  return work.db
    .select()
    .from(ticketTypes)
    .where(and(eq(ticketTypes.eventId, eventId), eq(ticketTypes.active, true)))
    .orderBy(ticketTypes.id)
    .for('no key update');
}

/** Makes an event's ticket types match a list, without taking away a seat that is sold. */
export async function setTicketTypes(
  work: Work,
  eventId: string,
  wanted: WantedType[],
): Promise<void> {
  const unmatched = new Map((await lockTicketTypes(work, eventId)).map((type) => [type.id, type]));

  for (const [position, { id, ...fields }] of wanted.entries()) {
    if (!id) {
      await work.db.insert(ticketTypes).values({ ...fields, eventId, position });
      continue;
    }
    const type = unmatched.get(id);
    if (!type) throw invalidFields({ [`ticketTypes.${position}.id`]: 'unknown_choice' });
    if (fields.quantity < type.sold) {
      const fault = { problem: 'too_small', limit: type.sold } as const;
      const details = { ticketTypeId: id, sold: type.sold };
      throw new ApiError('quantity_below_sold', details, {
        [`ticketTypes.${position}.quantity`]: fault,
      });
    }
    unmatched.delete(id);
    await work.db
      .update(ticketTypes)
      .set({ ...fields, position })
      .where(eq(ticketTypes.id, id));
  }

  for (const { id, sold } of unmatched.values()) {
    if (sold > 0) throw new ApiError('ticket_type_has_sales', { ticketTypeId: id });
    await work.db.update(ticketTypes).set({ active: false }).where(eq(ticketTypes.id, id));
  }
}
