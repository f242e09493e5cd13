import type { ErrorTable } from './definition';

export const schedulingErrors = {
  slot_taken: { status: 409, ar: 'حُجز هذا الموعد للتو', en: 'Slot just taken' },
  sold_out: {
    status: 409,
    ar: 'لم يتبقَّ هذا العدد من التذاكر',
    en: 'There are not that many tickets left',
  },
  event_started: {
    status: 409,
    ar: 'بدأت هذه الفعالية بالفعل',
    en: 'This event has already started',
  },
  event_over: { status: 409, ar: 'انتهت هذه الفعالية', en: 'This event is over' },
  event_cancelled: { status: 409, ar: 'أُلغيت هذه الفعالية', en: 'This event was cancelled' },
  event_has_sales: {
    status: 409,
    ar: 'بيعت تذاكر لهذه الفعالية. ألغِها أولًا لتُردّ المبالغ إلى أصحابها',
    en: 'Tickets have been sold. Cancel the event first, so that everyone is refunded',
  },
  ticket_type_has_sales: {
    status: 409,
    ar: 'لا يمكن حذف فئة بيعت منها تذاكر',
    en: 'A ticket type with sales cannot be removed',
  },
  quantity_below_sold: {
    status: 409,
    ar: 'لا يمكن أن يقل عدد التذاكر عمّا بيع منها',
    en: 'The quantity cannot go below what is sold',
  },
  ticket_unknown: { status: 409, ar: 'لا توجد تذكرة بهذا الرمز', en: 'No ticket has this code' },
  ticket_used: {
    status: 409,
    ar: 'استُخدمت هذه التذكرة من قبل',
    en: 'This ticket was already used',
  },
  ticket_refunded: {
    status: 409,
    ar: 'أُلغيت هذه التذكرة واستُرد ثمنها',
    en: 'This ticket was cancelled and refunded',
  },
  ticket_other_event: {
    status: 409,
    ar: 'هذه التذكرة لفعالية أخرى',
    en: 'This ticket is for another event',
  },
} as const satisfies ErrorTable;
