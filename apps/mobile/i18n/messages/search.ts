import { defineMessages } from '../define';

export const searchMessages = defineMessages({
  placeholder: { en: 'Search products and stores', ar: 'ابحث عن منتج أو متجر' },
  recent: { en: 'Recent searches', ar: 'عمليات البحث الأخيرة' },
  clearRecent: { en: 'Clear recent searches', ar: 'مسح عمليات البحث الأخيرة' },
  searchFor: { en: 'Search for “{q}”', ar: 'ابحث عن «{q}»' },
  products: { en: 'Products', ar: 'المنتجات' },
  categories: { en: 'Categories', ar: 'الأقسام' },
  stores: { en: 'Stores', ar: 'المتاجر' },
});
