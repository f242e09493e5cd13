import { defineMessages } from '../define';

export const eventMessages = defineMessages({
  searchEvents: { en: 'Search events and venues', ar: 'ابحث عن فعالية أو مكان' },
  nearest: { en: 'Nearest', ar: 'الأقرب مكانًا' },
  soonest: { en: 'Soonest', ar: 'الأقرب موعدًا' },
  useMyLocation: { en: 'Use my location', ar: 'استخدم موقعي' },
  noPosition: {
    en: 'We could not get your location. Allow it in Settings, or choose your city on Home.',
    ar: 'تعذّر تحديد موقعك. اسمح بالوصول إليه من الإعدادات، أو اختر مدينتك من الرئيسية.',
  },
  noEvents: { en: 'No upcoming events', ar: 'لا فعاليات قادمة' },
  noEventsHint: {
    en: 'New events show here as soon as they go on sale.',
    ar: 'تظهر الفعاليات الجديدة هنا فور طرح تذاكرها.',
  },
  noMatchHint: { en: 'Try other words.', ar: 'جرّب كلمات أخرى.' },
  event: { en: 'Event', ar: 'تفاصيل الفعالية' },
  venue: { en: 'Venue', ar: 'المكان' },
  tickets: { en: 'Tickets', ar: 'التذاكر' },
  remaining: {
    en: { zero: 'Sold out', one: '{count} left', other: '{count} left' },
    ar: {
      zero: 'نفدت التذاكر',
      one: 'بقيت تذكرة واحدة',
      two: 'بقيت تذكرتان',
      few: 'بقيت {count} تذاكر',
      many: 'بقيت {count} تذكرة',
      other: 'بقيت {count} تذكرة',
    },
  },
  getTickets: { en: 'Get tickets', ar: 'اشترِ التذاكر' },
  cancelled: {
    en: 'This event was cancelled. Everyone who paid is refunded.',
    ar: 'أُلغيت هذه الفعالية، وتُردّ المبالغ إلى كل من دفع.',
  },
  started: {
    en: 'This event has started, so tickets are no longer sold.',
    ar: 'بدأت هذه الفعالية وانتهى بيع التذاكر.',
  },
  withdrawn: { en: 'This event is no longer listed.', ar: 'لم تعد هذه الفعالية معروضة.' },
});
