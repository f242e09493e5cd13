import { defineMessages } from '../define';

export const addressMessages = defineMessages({
  title: { en: 'Addresses', ar: 'عناويني' },
  add: { en: 'Add an address', ar: 'إضافة عنوان' },
  edit: { en: 'Edit address', ar: 'تعديل العنوان' },
  editOf: { en: 'Edit {label}', ar: 'تعديل {label}' },
  deleteOf: { en: 'Delete {label}', ar: 'حذف {label}' },
  save: { en: 'Save address', ar: 'حفظ العنوان' },
  emptyTitle: { en: 'No addresses yet', ar: 'لا عناوين محفوظة' },
  emptyHint: {
    en: 'Save one now and checkout takes a single tap.',
    ar: 'احفظ عنوانك الآن لتُتم طلباتك بلمسة واحدة.',
  },
  isDefault: { en: 'Default', ar: 'الافتراضي' },
  makeDefault: { en: 'Make default', ar: 'اجعله الافتراضي' },
  deleteTitle: { en: 'Delete {label}?', ar: 'هل تريد حذف {label}؟' },
  deleteHint: {
    en: 'Orders already placed will still go to it.',
    ar: 'لن يؤثر ذلك في الطلبات التي أرسلتها من قبل.',
  },
  place: { en: 'On the map', ar: 'الموقع على الخريطة' },
  details: { en: 'Details', ar: 'تفاصيل العنوان' },
  line: { en: 'Street, building and floor', ar: 'الشارع والبناية والطابق' },
  lineHint: {
    en: 'A nearby landmark helps the courier.',
    ar: 'اذكر مَعلمًا قريبًا ليسهل الوصول إليك.',
  },
  city: { en: 'City', ar: 'المدينة' },
  phone: { en: 'Phone for the courier', ar: 'رقم الهاتف للتواصل' },
  label: { en: 'Name this address', ar: 'اسم العنوان' },
  home: { en: 'Home', ar: 'المنزل' },
  work: { en: 'Work', ar: 'العمل' },
  family: { en: 'Family', ar: 'بيت العائلة' },
  unnamedPin: {
    en: 'We could not name this spot. The pin is kept, so type the address below.',
    ar: 'تعذّر التعرف على هذا المكان. حفظنا الموقع، فاكتب العنوان أدناه.',
  },
});
