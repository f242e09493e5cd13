import { defineMessages } from '../define';

export const ticketMessages = defineMessages({
  myTickets: { en: 'My tickets', ar: 'تذاكري' },
  showTickets: { en: 'Show tickets', ar: 'عرض التذاكر' },
  count: {
    en: { zero: 'No tickets chosen', one: '{count} ticket', other: '{count} tickets' },
    ar: {
      zero: 'لم تختر تذاكر بعد',
      one: 'تذكرة واحدة',
      two: 'تذكرتان',
      few: '{count} تذاكر',
      many: '{count} تذكرة',
      other: '{count} تذكرة',
    },
  },
  seat: { en: 'Ticket {number} of {total}', ar: 'التذكرة {number} من {total}' },
  qrCode: { en: 'QR code of ticket {number}', ar: 'رمز QR للتذكرة {number}' },
  used: { en: 'Used {time}', ar: 'استُخدمت {time}' },
  savedHere: {
    en: 'Saved on this device. It opens without a connection.',
    ar: 'محفوظة على هذا الجهاز، وتُفتح دون اتصال.',
  },
  none: { en: 'No tickets yet', ar: 'لا تذاكر بعد' },
  noneHint: {
    en: 'Tickets you buy are kept here, and open without a connection.',
    ar: 'نحفظ هنا التذاكر التي تشتريها لتفتحها دون اتصال.',
  },
  browseEvents: { en: 'Browse events', ar: 'تصفّح الفعاليات' },
  noneForOrder: { en: 'No valid tickets', ar: 'لا تذاكر صالحة' },
  noneForOrderHint: {
    en: 'This order is not paid yet, was refunded, or its event is over.',
    ar: 'هذا الطلب لم يُدفع بعد، أو استُرد مبلغه، أو انتهت فعاليته.',
  },
  openOrder: { en: 'Open the order', ar: 'عرض الطلب' },
  signInTitle: { en: 'Sign in to see your tickets', ar: 'سجّل الدخول لعرض تذاكرك' },
});
