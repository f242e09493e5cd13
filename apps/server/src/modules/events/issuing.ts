import { randomInt } from 'node:crypto';
import { ticketCodeAlphabet, ticketCodeLength } from '@city-market/core/tickets';
import { and, eq, isNull } from 'drizzle-orm';
import type { Work } from '../../platform/database/transaction';
import type { Seats } from './seats';
import { tickets } from './tables';

function randomCode(): string {
  const pick = (): string => ticketCodeAlphabet.charAt(randomInt(ticketCodeAlphabet.length));
  return Array.from({ length: ticketCodeLength }, pick).join('');
}

/** Gives a paid order one ticket for each seat. */
export async function issueTickets(
  work: Work,
  { orderId, shopperId, items }: { orderId: string; shopperId: string; items: Seats[] },
): Promise<void> {
  for (const { ticketTypeId, qty } of items) {
    const seat = { orderId, shopperId, ticketTypeId, issuedAt: work.now };
    await work.db
      .insert(tickets)
      .values(Array.from({ length: qty }, () => ({ ...seat, code: randomCode() })));
  }
}

export async function voidTickets(work: Work, orderId: string): Promise<void> {
  await work.db
    .update(tickets)
    .set({ voidedAt: work.now })
    .where(and(eq(tickets.orderId, orderId), isNull(tickets.voidedAt)));
}
