import { defineMessages } from '../define';

export const productMessages = defineMessages({
  products: {
    en: { zero: 'No products', one: '{count} product', other: '{count} products' },
    ar: {
      zero: 'لا توجد منتجات',
      one: 'منتج واحد',
      two: 'منتجان',
      few: '{count} منتجات',
      many: '{count} منتجًا',
      other: '{count} منتج',
    },
  },
  percentOff: { en: '{percent}% off', ar: 'خصم {percent}%' },
  gold: { en: 'Gold', ar: 'ذهبي' },
  goldSeller: { en: 'Gold seller', ar: 'بائع ذهبي' },
  soldOut: { en: 'Sold out', ar: 'نفدت الكمية' },
  noLongerSold: { en: 'No longer sold', ar: 'لم يعد معروضًا' },
  onlyLeft: {
    en: { one: 'Only {count} left', other: 'Only {count} left' },
    ar: {
      zero: 'نفدت الكمية',
      one: 'آخر قطعة',
      two: 'آخر قطعتين',
      few: 'آخر {count} قطع',
      many: 'آخر {count} قطعة',
      other: 'آخر {count} قطعة',
    },
  },
  favourite: { en: 'Favourite: {title}', ar: 'المفضلة: {title}' },
  favouriteFailed: {
    en: 'Your favourites were not changed. {reason}',
    ar: 'لم تتغير المفضلة. {reason}',
  },
  addNamed: { en: 'Add {title} to the cart', ar: 'أضف {title} إلى السلة' },
  cartFull: {
    en: 'Your cart is full. Order or remove something first.',
    ar: 'سلتك ممتلئة. أكمل الطلب أو أزل بعض المنتجات أولًا.',
  },

  favourites: { en: 'Favourites', ar: 'المفضلة' },
  noFavourites: { en: 'No favourites yet', ar: 'لا شيء في المفضلة بعد' },
  noFavouritesHint: {
    en: 'Tap the heart on any product to keep it here.',
    ar: 'اضغط على القلب في أي منتج لتجده هنا.',
  },
  deals: { en: 'Deals', ar: 'العروض' },
  searchDeals: { en: 'Search the deals', ar: 'ابحث في العروض' },
});
