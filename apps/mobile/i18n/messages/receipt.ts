import { defineMessages } from '../define';

export const receiptMessages = defineMessages({
  title: { en: 'Receipt', ar: 'الإيصال' },
  subtotal: { en: 'Subtotal', ar: 'المجموع الفرعي' },
  delivery: { en: 'Delivery', ar: 'التوصيل' },
  discount: { en: 'Discount', ar: 'الخصم' },
  paidInPoints: { en: 'Paid with points', ar: 'مدفوع بالنقاط' },
  total: { en: 'Total', ar: 'الإجمالي' },
  refunded: { en: 'Refunded', ar: 'المبلغ المسترد' },
  toCollect: { en: 'Cash to collect', ar: 'المبلغ المطلوب تحصيله' },
  pointsOwed: { en: 'Points value owed to you', ar: 'قيمة النقاط المستحقة لك' },
  pointsOwedHint: {
    en: 'City Market pays you for the points your shoppers spend.',
    ar: 'يدفع لك سوق المدينة قيمة النقاط التي يستخدمها زبائنك.',
  },
  pointsUsed: { en: 'Points spent', ar: 'النقاط المستخدمة' },
  pointsEarned: { en: 'Points earned', ar: 'النقاط المكتسبة' },
  pointsReturned: { en: 'Points returned to you', ar: 'نقاط أُعيدت إليك' },
  pointsReversed: { en: 'Points taken back', ar: 'نقاط سُحبت' },

  onTheWay: { en: '{points} on the way', ar: 'في طريقها إليك: {points}' },
  arrives: { en: 'Arriving {date}', ar: 'تصل يوم {date}' },
  arrives_delivery: {
    en: 'Around {date}, {hours} hours after your order is fulfilled',
    ar: 'يوم {date} تقريبًا، بعد {hours} ساعة من تنفيذ طلبك',
  },
  arrives_refund_decision: {
    en: 'Waiting for the decision on your refund',
    ar: 'بانتظار القرار في طلب الاسترداد',
  },
});
