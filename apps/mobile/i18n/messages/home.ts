import { defineMessages } from '../define';

export const homeMessages = defineMessages({
  goodMorning: { en: 'Good morning', ar: 'صباح الخير' },
  goodAfternoon: { en: 'Good afternoon', ar: 'نهارك سعيد' },
  goodEvening: { en: 'Good evening', ar: 'مساء الخير' },
  chooseCity: { en: 'Where are you shopping?', ar: 'أين تتسوّق؟' },
  changeCity: { en: 'Change city: {place}', ar: 'تغيير المدينة: {place}' },

  featured: { en: 'Featured deals', ar: 'أبرز العروض' },
  shopByCategory: { en: 'Shop by category', ar: 'تسوّق حسب القسم' },
  moreDeals: { en: 'More deals', ar: 'عروض لا تفوّتها' },
  recentlyViewed: { en: 'Recently viewed', ar: 'شاهدتها مؤخرًا' },
  newIn: { en: 'New in {place}', ar: 'الجديد في {place}' },

  noSellers: { en: 'No sellers here yet', ar: 'لا يوجد بائعون هنا بعد' },
  emptyCityHint: {
    en: 'Nobody is selling in {city} so far, but stores in other cities can deliver to you.',
    ar: 'لا أحد يبيع في {city} حتى الآن، لكن متاجر المدن الأخرى توصّل إليك.',
  },
  emptyCountryHint: {
    en: 'Have a shop, a service or an event? Be the first to offer it here.',
    ar: 'عندك متجر أو خدمة أو فعالية؟ كن أول من يعرضها هنا.',
  },
  showCountry: { en: 'Show all of {country}', ar: 'اعرض كل مدن {country}' },
  startSelling: { en: 'Start selling', ar: 'ابدأ البيع' },
});
