import { defineMessages } from '../define';

export const sellerListMessages = defineMessages({
  sellers: { en: 'Sellers', ar: 'البائعون' },
  sellersIn: { en: 'Verified sellers in {country}', ar: 'بائعون موثّقون في {country}' },
  kind: { en: 'Kind of seller', ar: 'نوع البائع' },
  kind_store: { en: 'Stores', ar: 'متاجر' },
  kind_service: { en: 'Services', ar: 'خدمات' },
  kind_events: { en: 'Events', ar: 'فعاليات' },
  verified: { en: 'Verified', ar: 'موثّق' },
  pausedBadge: { en: 'Paused', ar: 'متوقف مؤقتًا' },
  reviews: { en: 'Reviews', ar: 'التقييمات' },
  searchStore: { en: 'Search this store', ar: 'ابحث في هذا المتجر' },
});
