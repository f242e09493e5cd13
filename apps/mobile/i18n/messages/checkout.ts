import { defineMessages } from '../define';

export const checkoutMessages = defineMessages({
  title: { en: 'Checkout', ar: 'إتمام الطلب' },
  deliverTo: { en: 'Deliver to', ar: 'عنوان التوصيل' },
  serviceAt: { en: 'Where should we come?', ar: 'عنوان تقديم الخدمة' },
  change: { en: 'Change', ar: 'تغيير' },
  changeAddress: { en: 'Change the address', ar: 'تغيير العنوان' },
  noAddress: {
    en: 'Drop a pin or type an address. We keep it for next time.',
    ar: 'حدّد موقعك على الخريطة أو اكتب عنوانك، وسنحفظه للمرات القادمة.',
  },
  payment: { en: 'Payment', ar: 'طريقة الدفع' },
  summary: { en: 'Summary', ar: 'ملخص الدفع' },
  freeDelivery: { en: 'Free delivery', ar: 'توصيل مجاني' },
  rounding: { en: 'Rounded down for the card', ar: 'خصم الكسور للدفع بالبطاقة' },
  points: { en: 'Points ({points})', ar: 'النقاط ({points})' },
  orderTotal: { en: 'Order from {seller}', ar: 'طلب {seller}' },
  place: { en: 'Place order', ar: 'تأكيد الطلب' },
  book: { en: 'Confirm booking', ar: 'تأكيد الحجز' },
  pay: { en: 'Continue to payment', ar: 'متابعة إلى الدفع' },
  offline: {
    en: 'You are offline. Checkout needs a connection, and your choices are kept.',
    ar: 'لا يوجد اتصال. إتمام الطلب يحتاج إلى الإنترنت، واختياراتك محفوظة.',
  },
  chooseMethod: { en: 'Choose another way to pay.', ar: 'اختر طريقة دفع أخرى.' },
  pickAnother: {
    en: 'Pick another time. Everything else is kept.',
    ar: 'اختر موعدًا آخر، وستبقى بقية اختياراتك كما هي.',
  },
  backToEvent: { en: 'Back to the event', ar: 'العودة إلى الفعالية' },
  unresolvedTitle: { en: 'Checking on your order', ar: 'نتحقق من طلبك' },
  unresolvedHint: {
    en: 'We sent it, but have not heard back. Checking again is safe: it cannot be placed or charged twice.',
    ar: 'أرسلنا طلبك ولم يصلنا الرد بعد. إعادة التحقق آمنة، فلن يتكرر الطلب ولن يُخصم المبلغ مرتين.',
  },
  checkAgain: { en: 'Check again', ar: 'تحقق مجددًا' },
});
