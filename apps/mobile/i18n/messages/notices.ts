import { defineMessages } from '../define';

export const noticeMessages = defineMessages({
  channel: { en: 'Orders and replies', ar: 'الطلبات والردود' },
  open: { en: 'Open', ar: 'عرض' },
  order: { en: 'Order {reference}', ar: 'الطلب {reference}' },
  newOrder: { en: 'A new order is waiting for you', ar: 'لديك طلب جديد بانتظارك' },
  'step_mark-paid': { en: 'Your transfer has arrived', ar: 'وصل تحويلك إلى البائع' },
  'step_transfer-sent': {
    en: 'The shopper says the transfer is sent',
    ar: 'أفاد المشتري بأنه أرسل التحويل',
  },
  step_move: { en: 'The event has a new time', ar: 'تغيّر موعد الفعالية' },
  points: { en: 'Points', ar: 'النقاط' },
  pointsAdded: {
    en: {
      one: '{count} point added to your balance',
      other: '{count} points added to your balance',
    },
    ar: {
      zero: 'لم تُضف نقاط إلى رصيدك',
      one: 'أُضيفت نقطة واحدة إلى رصيدك',
      two: 'أُضيفت نقطتان إلى رصيدك',
      few: 'أُضيفت {count} نقاط إلى رصيدك',
      many: 'أُضيفت {count} نقطة إلى رصيدك',
      other: 'أُضيفت {count} نقطة إلى رصيدك',
    },
  },
  refund: { en: 'Refund', ar: 'الاسترداد' },
  refund_approved: { en: 'Your refund was approved', ar: 'تمت الموافقة على طلب الاسترداد' },
  refund_paid: { en: 'Your money has been returned', ar: 'أُعيد إليك المبلغ' },
  refund_rejected: { en: 'Your refund request was declined', ar: 'رُفض طلب الاسترداد' },
  support: { en: 'Support', ar: 'الدعم' },
  supportReply: { en: 'You have a new reply', ar: 'وصلك رد جديد' },
  business: { en: 'Your business', ar: 'نشاطك التجاري' },
  seller_verified: { en: 'You are verified and can sell', ar: 'تم توثيق نشاطك ويمكنك البيع' },
  seller_rejected: { en: 'Your application was declined', ar: 'رُفض طلب التوثيق' },
  seller_suspended: { en: 'Your business was suspended', ar: 'تم إيقاف نشاطك' },
  recovered: { en: 'Your last order went through', ar: 'تم تسجيل طلبك الأخير' },
  notRecovered: {
    en: 'Your last order was not placed: {reason}',
    ar: 'لم يُسجَّل طلبك الأخير: {reason}',
  },

  inviteTitle: { en: 'Get updates', ar: 'تابع أولًا بأول' },
  invite_shopper: {
    en: 'We will tell you when your order is accepted, on its way and delivered.',
    ar: 'سنخبرك عند قبول طلبك وخروجه للتوصيل ووصوله.',
  },
  invite_seller: {
    en: 'We will tell you the moment a new order arrives.',
    ar: 'سننبّهك فور وصول طلب جديد.',
  },
  inviteAction: { en: 'Turn on notifications', ar: 'تفعيل الإشعارات' },
});
