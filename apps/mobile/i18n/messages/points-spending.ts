import { defineMessages } from '../define';

export const pointsSpendingMessages = defineMessages({
  title: { en: 'Use your points', ar: 'استخدم نقاطك' },
  available: { en: 'You have {points}', ar: 'رصيدك {points}' },
  slider: { en: 'Points slider', ar: 'شريط اختيار النقاط' },
  field: { en: 'Points to use', ar: 'النقاط المستخدمة' },
  sliderValue: { en: '{points}, worth {value}', ar: '{points}، بقيمة {value}' },
  none: { en: 'None', ar: 'بلا نقاط' },
  max: { en: 'Max', ar: 'الأقصى' },
  youSave: { en: 'You save', ar: 'توفّر' },
  newTotal: { en: 'New total', ar: 'المبلغ بعد النقاط' },
  limit_balance: {
    en: 'You can use your whole balance on this order.',
    ar: 'يمكنك استخدام رصيدك كاملًا في هذا الطلب.',
  },
  limit_subtotal: {
    en: 'Up to {max} here: points can pay {percent}% of the subtotal, and never for delivery.',
    ar: 'الحد الأقصى هنا {max}: تغطي النقاط {percent}٪ من المجموع الفرعي، ولا تغطي التوصيل.',
  },
  overLimit: { en: 'The most you can use is {max}', ar: 'أقصى ما يمكنك استخدامه {max}' },
  noPoints: {
    en: 'You have no points to spend yet.',
    ar: 'ليس لديك نقاط لاستخدامها بعد.',
  },
  tooSmall: {
    en: 'This order is too small to take points.',
    ar: 'قيمة هذا الطلب أقل من أن تُستخدم فيه النقاط.',
  },
  shares: { en: 'Each order’s share', ar: 'نصيب كل طلب' },
  balanceChanged: {
    en: 'Your points balance changed, perhaps on another device. We adjusted the points and kept everything else.',
    ar: 'تغيّر رصيد نقاطك، ربما من جهاز آخر. عدّلنا عدد النقاط وأبقينا كل شيء آخر كما هو.',
  },
});
