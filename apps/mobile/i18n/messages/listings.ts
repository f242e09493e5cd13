import { defineMessages } from '../define';

/** The cards and shelves of services and events, which Home loads. */
export const listingMessages = defineMessages({
  services: { en: 'Services', ar: 'الخدمات' },
  events: { en: 'Events', ar: 'الفعاليات' },
  bookAService: { en: 'Book a service', ar: 'احجز خدمة' },
  eventsNearYou: { en: 'Events near you', ar: 'فعاليات قريبة منك' },
  upcomingEvents: { en: 'Upcoming events', ar: 'فعاليات قادمة' },
  atHome: { en: 'At your home', ar: 'في منزلك' },
  from: { en: 'From', ar: 'ابتداءً من' },
  kmAway: { en: '{km} km', ar: '{km} كم' },
  soldOut: { en: 'Sold out', ar: 'نفدت التذاكر' },
  paused: {
    en: 'This seller is not taking orders right now.',
    ar: 'هذا البائع لا يستقبل الطلبات حاليًا.',
  },
  photoOf: { en: 'Photo {number} of {title}', ar: 'الصورة {number}: {title}' },
});
