import type { ErrorTable } from './definition';

export const loyaltyErrors = {
  points_unavailable: {
    status: 409,
    ar: 'لم يعد هذا العدد من النقاط متاحًا لهذا الطلب',
    en: 'That many points are no longer available for this order',
  },
  insufficient_wallet: {
    status: 409,
    ar: 'رصيد المحفظة لا يغطي المبلغ',
    en: 'Your wallet balance does not cover the total',
  },
  already_reviewed: {
    status: 409,
    ar: 'سبق أن قيّمت هذا الصنف. يمكنك تعديل تقييمك من «تقييماتي»',
    en: 'You have already reviewed this item. You can edit it in My Reviews',
  },
  not_reviewable: {
    status: 409,
    ar: 'يمكن تقييم الطلب بعد استلامه فقط',
    en: 'Only a delivered order can be reviewed',
  },
  refund_exceeds_paid: {
    status: 409,
    ar: 'المبلغ أكبر من المتبقي مما دُفع لهذا الطلب',
    en: 'That is more than what is left of this order’s payment',
  },
  refund_not_available: {
    status: 409,
    ar: 'هذا الطلب خارج المدة التي يُسمح فيها بطلب الاسترداد',
    en: 'This order is outside the period in which a refund can be requested',
  },
  refund_already_open: {
    status: 409,
    ar: 'لهذا الطلب طلب استرداد قيد المراجعة',
    en: 'This order already has a refund request waiting for a decision',
  },
  refund_already_decided: {
    status: 409,
    ar: 'سبق البتّ في طلب الاسترداد هذا',
    en: 'This refund has already been decided',
  },
  refund_owed: {
    status: 409,
    ar: 'أكّد البائع استلام هذا التحويل، فيجب ردّه ولا يمكن رفضه',
    en: 'The seller confirmed this transfer, so it must be repaid and cannot be rejected',
  },
  refund_not_awaiting_transfer: {
    status: 409,
    ar: 'هذا الاسترداد لا ينتظر تحويلًا',
    en: 'This refund is not waiting for a transfer',
  },
} as const satisfies ErrorTable;
