import { defineMessages } from '../define';

export const categoryMessages = defineMessages({
  allCategories: { en: 'All categories', ar: 'كل الأقسام' },
  trail: { en: 'You are here', ar: 'مكانك الآن' },
  searchIn: { en: 'Search in {name}', ar: 'ابحث في {name}' },
  dealsIn: { en: 'Deals in {name}', ar: 'عروض {name}' },
  bestStores: { en: 'Best stores', ar: 'أفضل المتاجر' },
  allProducts: { en: 'All products', ar: 'كل المنتجات' },
});
