import type { ErrorTable } from './definition';

export const orderingErrors = {
  mixed_checkout: {
    status: 400,
    ar: 'اطلب المنتجات أو حجزًا واحدًا أو تذاكر فعالية واحدة، كلًّا على حدة',
    en: 'Check out products, one booking or one event’s tickets, each on its own',
  },
  price_changed: {
    status: 409,
    ar: 'تغيّر السعر. راجع المجموع الجديد ثم أكّد الطلب',
    en: 'The price has changed. Review the new total, then confirm',
  },
  cash_not_allowed: {
    status: 409,
    ar: 'الدفع نقدًا غير متاح لهذا الطلب. اختر طريقة أخرى',
    en: 'This order cannot be paid in cash. Choose another method',
  },
  transfer_not_offered: {
    status: 409,
    ar: 'البائع لا يقبل التحويل الفوري. اختر طريقة أخرى',
    en: 'The seller does not take instant transfers. Choose another method',
  },
  card_not_offered: {
    status: 409,
    ar: 'الدفع بالبطاقة غير متاح في هذا البلد حاليًا',
    en: 'Card payment is not available in this country right now',
  },
  card_below_minimum: {
    status: 409,
    ar: 'المبلغ أقل من الحد الأدنى للدفع بالبطاقة',
    en: 'The amount is below the minimum for a card payment',
  },
  card_provider_down: {
    status: 503,
    ar: 'تعذّر الاتصال بمزوّد الدفع. حاول بعد قليل',
    en: 'We could not reach the payment provider. Try again shortly',
  },
  payment_closed: {
    status: 409,
    ar: 'لم يعد هذا الطلب بانتظار الدفع',
    en: 'This checkout is no longer waiting for payment',
  },
  payment_in_progress: {
    status: 409,
    ar: 'ما زال البنك يعالج عملية الدفع. انتظر قليلًا',
    en: 'The bank is still processing your payment. Wait a moment',
  },
  outside_delivery_area: {
    status: 409,
    ar: 'هذا العنوان خارج منطقة توصيل البائع',
    en: 'This address is outside the seller’s delivery area',
  },
  seller_paused: {
    status: 409,
    ar: 'أوقف البائع استقبال الطلبات مؤقتًا',
    en: 'The seller has paused ordering for now',
  },
  own_business: {
    status: 409,
    ar: 'لا يمكنك الشراء من نشاطك التجاري',
    en: 'You cannot buy from your own business',
  },
  too_many_unpaid: {
    status: 429,
    ar: 'لديك طلبات كثيرة غير مدفوعة. ادفعها أو ألغِ بعضها أولًا',
    en: 'You have too many unpaid orders. Pay or cancel some first',
  },
  idempotency_key_reused: {
    status: 409,
    ar: 'سبق استخدام هذا الطلب لعملية شراء أخرى. راجع طلباتك',
    en: 'This request was already used for another checkout. Check your orders',
  },
  invalid_transition: {
    status: 409,
    ar: 'تغيّرت حالة الطلب ولم يعد هذا الإجراء متاحًا',
    en: 'The order has moved on, so this can no longer be done',
  },
  refund_in_flight: {
    status: 409,
    ar: 'لم يؤكد مزوّد الدفع بعد أن الاسترداد فشل',
    en: 'The provider has not confirmed that this refund failed',
  },
} as const satisfies ErrorTable;
