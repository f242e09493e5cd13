import { defineMessages } from '../define';

export const productDetailMessages = defineMessages({
  addToCart: { en: 'Add to cart', ar: 'أضف إلى السلة' },
  viewCart: { en: 'View cart', ar: 'عرض السلة' },
  editListing: { en: 'Edit your listing', ar: 'عدّل منتجك' },
  inStock: { en: 'In stock', ar: 'متوفر' },
  inStockCount: { en: '{count} in stock', ar: 'المتوفر: {count}' },
  youSave: { en: 'You save {amount}', ar: 'توفّر {amount}' },
  about: { en: 'About this product', ar: 'عن المنتج' },
  readMore: { en: 'Read more', ar: 'قراءة المزيد' },
  similar: { en: 'Similar items', ar: 'منتجات مشابهة' },
  noLongerSoldHint: {
    en: 'The store no longer sells this product.',
    ar: 'لم يعد المتجر يبيع هذا المنتج.',
  },
  paused: {
    en: 'This store is not taking orders right now.',
    ar: 'هذا المتجر لا يستقبل طلبات حاليًا.',
  },

  arrivesIn: { en: 'Usually arrives in {time}', ar: 'مدة التوصيل المعتادة: {time}' },
  deliveryFee: { en: 'Delivery {fee}', ar: 'رسوم التوصيل {fee}' },
  freeDelivery: { en: 'Free delivery', ar: 'توصيل مجاني' },
  freeFrom: { en: 'Free on orders from {amount}', ar: 'مجاني للطلبات من {amount}' },
  deliversWithin: { en: 'Delivers within {km} km of the store', ar: 'يوصّل حتى {km} كم من المتجر' },
  shipsFrom: { en: 'Sent from {city}', ar: 'يُرسل من {city}' },
  outOfReach: {
    en: 'This store delivers within {km} km, and {place} is farther than that.',
    ar: 'يوصّل هذا المتجر حتى {km} كم فقط، و«{place}» خارج هذا النطاق.',
  },

  zoom: { en: 'Enlarge photo {number} of {total}', ar: 'تكبير الصورة {number} من {total}' },
  photo: { en: 'Photo {number} of {total}', ar: 'الصورة {number} من {total}' },
  photos: { en: 'Photos', ar: 'الصور' },
  zoomIn: { en: 'Zoom in', ar: 'تكبير' },
  zoomOut: { en: 'Zoom out', ar: 'تصغير' },
  previousPhoto: { en: 'Previous photo', ar: 'الصورة السابقة' },
  nextPhoto: { en: 'Next photo', ar: 'الصورة التالية' },
});
