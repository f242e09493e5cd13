import { defineMessages } from '../define';

export const sellerOrderMessages = defineMessages({
  title: { en: 'Orders', ar: 'الطلبات' },
  tab_new: { en: 'New', ar: 'الجديدة' },
  tab_active: { en: 'In progress', ar: 'قيد التنفيذ' },
  tab_past: { en: 'Past', ar: 'السابقة' },
  empty_new: { en: 'No orders waiting', ar: 'لا طلبات بانتظارك' },
  emptyHint_new: {
    en: 'New orders appear here the moment they are placed.',
    ar: 'تظهر الطلبات الجديدة هنا فور وصولها.',
  },
  empty_active: { en: 'Nothing in progress', ar: 'لا طلبات قيد التنفيذ' },
  emptyHint_active: {
    en: 'Orders you accept stay here until they are delivered.',
    ar: 'تبقى الطلبات التي تقبلها هنا إلى أن تسلّمها.',
  },
  empty_past: { en: 'No past orders', ar: 'لا طلبات سابقة' },
  emptyHint_past: {
    en: 'Delivered and cancelled orders are kept here.',
    ar: 'تُحفظ هنا الطلبات المسلّمة والملغاة.',
  },
  quantity: { en: '{qty}×', ar: '{qty}×' },
  moreItems: {
    en: { one: 'and {count} more item', other: 'and {count} more items' },
    ar: {
      zero: 'ولا أصناف أخرى',
      one: 'وصنف آخر',
      two: 'وصنفان آخران',
      few: 'و{count} أصناف أخرى',
      many: 'و{count} صنفًا آخر',
      other: 'و{count} صنف آخر',
    },
  },
  collect: { en: 'Collect {amount} in cash', ar: 'حصّل {amount} نقدًا' },
  prepaid: { en: 'Paid. Nothing to collect', ar: 'مدفوع. لا مبلغ للتحصيل' },
  transferDue: { en: 'Waiting for a transfer of {amount}', ar: 'بانتظار تحويل بقيمة {amount}' },
  transferSent: {
    en: 'The shopper says {amount} was sent. Check your account',
    ar: 'يقول المشتري إنه حوّل {amount}. تحقق من حسابك',
  },
  answerBy: { en: 'Answer by {time}, or it is cancelled', ar: 'يُلغى الطلب إن لم تردّ قبل {time}' },
  note: { en: 'Note from the shopper', ar: 'ملاحظة المشتري' },
  shop: { en: 'Your shop', ar: 'متجرك' },
  directions: { en: 'Open in maps', ar: 'فتح في الخرائط' },
  noMaps: { en: 'This device has no maps app', ar: 'لا يوجد تطبيق خرائط على هذا الجهاز' },
  noPin: {
    en: 'The shopper typed this address and set no pin. Call if you cannot find it.',
    ar: 'كتب المشتري العنوان دون تحديده على الخريطة. اتصل به إن لم تجده.',
  },
});
