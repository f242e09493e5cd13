import { defineMessages } from '../define';

export const rideMessages = defineMessages({
  title: { en: 'Live location', ar: 'الموقع المباشر' },
  sharing: { en: 'Sharing your location', ar: 'تتم مشاركة موقعك الآن' },
  sharingHint: {
    en: 'The shopper sees where you are until the order is delivered.',
    ar: 'يرى المشتري موقعك إلى أن يتم تسليم الطلب.',
  },
  offHint: {
    en: 'Turn this on from the phone that goes with the order. The shopper sees it on a map until delivery, even while the screen is locked.',
    ar: 'فعّل المشاركة من الهاتف الذي يرافق الطلب. يراه المشتري على الخريطة حتى التسليم، ولو كانت الشاشة مقفلة.',
  },
  share: { en: 'Share my location', ar: 'مشاركة موقعي' },
  stop: { en: 'Stop sharing', ar: 'إيقاف المشاركة' },
  denied: {
    en: 'We could not get your location. Allow it in your settings to share it. You can still deliver the order.',
    ar: 'تعذّر تحديد موقعك. اسمح بالوصول إليه من الإعدادات لمشاركته. يمكنك توصيل الطلب في كل الأحوال.',
  },
  simulate: { en: 'Simulate the ride (demo)', ar: 'محاكاة الرحلة (تجريبي)' },
  simulating: {
    en: 'A demo courier is riding to the door, a step every 15 seconds.',
    ar: 'مندوب تجريبي في طريقه إلى العنوان، خطوة كل 15 ثانية.',
  },
});
