import type { OrderKind, OrderStatus } from '@city-market/core/orders';
import { defineMessages } from '../define';

export const statusMessages = defineMessages({
  pending_payment: { en: 'Awaiting payment', ar: 'بانتظار الدفع' },
  placed: { en: 'Placed', ar: 'تم الطلب' },
  accepted: { en: 'Accepted', ar: 'تم القبول' },
  ready: { en: 'Ready', ar: 'جاهز' },
  out_for_delivery: { en: 'On its way', ar: 'في الطريق' },
  delivered: { en: 'Delivered', ar: 'تم التوصيل' },
  completed: { en: 'Completed', ar: 'مكتمل' },
  cancelled: { en: 'Cancelled', ar: 'ملغى' },
  rejected: { en: 'Rejected', ar: 'مرفوض' },
  bookingConfirmed: { en: 'Confirmed', ar: 'حجز مؤكد' },
  bookingDone: { en: 'Done', ar: 'تمت الخدمة' },
  ticketsIssued: { en: 'Tickets issued', ar: 'صدرت التذاكر' },
  eventStarted: { en: 'Event started', ar: 'بدأت الفعالية' },
});

type StatusKey = keyof typeof statusMessages;

const ownWords: Record<OrderKind, Partial<Record<OrderStatus, StatusKey>>> = {
  goods: {},
  booking: { accepted: 'bookingConfirmed', delivered: 'bookingDone' },
  tickets: { accepted: 'ticketsIssued', delivered: 'eventStarted' },
};

/** Nobody calls a haircut delivered. */
export function statusKey({ kind, status }: { kind: OrderKind; status: OrderStatus }): StatusKey {
  return ownWords[kind][status] ?? status;
}
