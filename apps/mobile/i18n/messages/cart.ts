import { defineMessages } from '../define';

export const cartMessages = defineMessages({
  title: { en: 'Cart', ar: 'السلة' },
  emptyTitle: { en: 'Your cart is empty', ar: 'سلتك فارغة' },
  emptyHint: {
    en: 'Add something from a shop in your city and it will wait for you here.',
    ar: 'أضف ما يعجبك من متاجر مدينتك وستجده هنا.',
  },
  browse: { en: 'Start shopping', ar: 'ابدأ التسوق' },
  empty: { en: 'Empty the cart', ar: 'إفراغ السلة' },
  emptyQuestion: { en: 'Remove everything from the cart?', ar: 'هل تريد إزالة كل ما في السلة؟' },
  checkout: { en: 'Checkout', ar: 'إتمام الطلب' },
  subtotal: { en: 'Subtotal', ar: 'المجموع الفرعي' },
  delivery: { en: 'Delivery', ar: 'التوصيل' },
  free: { en: 'Free', ar: 'مجاني' },
  total: { en: 'Total', ar: 'الإجمالي' },
  deliveryTime: { en: 'Usually delivers in {duration}', ar: 'مدة التوصيل المعتادة: {duration}' },
  toFreeDelivery: {
    en: 'Add {amount} more for free delivery',
    ar: 'أضف {amount} ليصبح التوصيل مجانيًا',
  },
  removed: { en: 'Removed from the cart', ar: 'أُزيل من السلة' },
  undo: { en: 'Undo', ar: 'تراجع' },

  gone: { en: 'No longer sold', ar: 'لم يعد معروضًا للبيع' },
  soldOut: { en: 'Sold out', ar: 'نفدت الكمية' },
  short: { en: 'Only {stock} left', ar: 'المتبقي {stock} فقط' },
  takeWhatIsLeft: { en: 'Change to {stock}', ar: 'اجعل الكمية {stock}' },
  priceChanged: {
    en: 'The unit price changed from {was} to {now}',
    ar: 'تغيّر سعر القطعة من {was} إلى {now}',
  },
  removeSeller: { en: 'Remove these items', ar: 'إزالة هذه المنتجات' },
  outsideArea: {
    en: '{place} is outside this seller’s delivery area of {km} km.',
    ar: '{place} خارج نطاق توصيل هذا البائع، وهو {km} كم.',
  },
  limitedArea: {
    en: 'Delivers only within {km} km of the shop.',
    ar: 'التوصيل ضمن {km} كم من المتجر فقط.',
  },
  fixFirst: {
    en: 'Some items need your attention first.',
    ar: 'بعض المنتجات تحتاج إلى مراجعتك أولًا.',
  },
  offline: {
    en: 'Checkout needs a connection. Your cart is saved.',
    ar: 'إتمام الطلب يحتاج إلى اتصال بالإنترنت. سلتك محفوظة.',
  },
  unchecked: {
    en: 'We could not check today’s prices and stock.',
    ar: 'تعذّر التحقق من الأسعار والكميات الحالية.',
  },
  unresolved: {
    en: 'We have not heard whether your last order went through.',
    ar: 'لم يصلنا بعد تأكيد طلبك الأخير.',
  },
  resolve: { en: 'Check now', ar: 'تحقق الآن' },

  reorderTitle: { en: 'Changed since you ordered', ar: 'ما تغيّر منذ طلبك السابق' },
  reorder_gone: { en: '{title} is no longer sold.', ar: '{title}: لم يعد معروضًا للبيع.' },
  reorder_soldOut: { en: '{title} is sold out.', ar: '{title}: نفدت الكمية.' },
  reorder_fewer: {
    en: '{title}: we added all that is left.',
    ar: '{title}: أضفنا الكمية المتبقية فقط.',
  },
  reorder_full: { en: '{title} did not fit in the cart.', ar: '{title}: لم تتسع له السلة.' },
  gotIt: { en: 'Got it', ar: 'حسنًا' },
});
