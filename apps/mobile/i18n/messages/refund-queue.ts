import { defineMessages } from '../define';

export const refundQueueMessages = defineMessages({
  title: { en: 'Refund queue', ar: 'طلبات الاسترداد' },
  queue_requested: { en: 'To decide', ar: 'بانتظار القرار' },
  queue_approved: { en: 'To be paid', ar: 'بانتظار الدفع' },
  queue_closed: { en: 'Closed', ar: 'المنتهية' },
  empty_requested: { en: 'Nothing to decide', ar: 'لا طلبات تنتظر قرارًا' },
  empty_approved: { en: 'Every approved refund is paid', ar: 'كل المبالغ المقبولة دُفعت' },
  empty_closed: { en: 'No refund has been decided yet', ar: 'لم يُبتّ في أي طلب بعد' },
  emptyHint: {
    en: 'New cases appear here by themselves.',
    ar: 'تظهر الحالات الجديدة هنا تلقائيًا.',
  },

  shopper: { en: 'Shopper', ar: 'المتسوّق' },
  paid_cash: { en: 'Paid in cash', ar: 'المدفوع نقدًا' },
  paid_card: { en: 'Paid by card', ar: 'المدفوع بالبطاقة' },
  paid_wallet: { en: 'Paid from the wallet', ar: 'المدفوع من المحفظة' },
  paid_instant_transfer: { en: 'Paid by transfer', ar: 'المدفوع بالتحويل' },
  refundedSoFar: { en: 'Refunded so far', ar: 'المسترد حتى الآن' },
  failing: {
    en: 'The card provider has not paid this yet. Failed attempts: {attempts}. We keep trying.',
    ar: 'لم يدفع مزوّد البطاقات هذا المبلغ بعد. المحاولات الفاشلة: {attempts}. نواصل المحاولة.',
  },

  approve: { en: 'Approve', ar: 'موافقة' },
  reject: { en: 'Reject', ar: 'رفض' },
  approveTitle: { en: 'Approve refund', ar: 'الموافقة على الاسترداد' },
  rejectTitle: { en: 'Reject refund', ar: 'رفض الاسترداد' },
  note: { en: 'Note to the shopper', ar: 'ملاحظة للمتسوّق' },
  rejectReason: { en: 'Reason, shown to the shopper', ar: 'السبب، ويظهر للمتسوّق' },
  approve_claimed_transfer: {
    en: 'Approve only if the transfer did reach the seller. Whatever you leave unpaid stays in the queue.',
    ar: 'وافق فقط إن كان التحويل قد وصل إلى البائع فعلًا. وما لا تردّه الآن يبقى في القائمة.',
  },
  approve_cancelled_transfer: {
    en: 'The seller holds this money. Whatever you leave unpaid stays in the queue.',
    ar: 'هذا المبلغ لدى البائع. وما لا تردّه الآن يبقى في القائمة.',
  },
  approved: { en: 'Refund approved', ar: 'تمت الموافقة على الاسترداد' },
  rejected: { en: 'Refund rejected', ar: 'رُفض الاسترداد' },
  recordRepayment: { en: 'Record repayment', ar: 'تسجيل السداد' },
  repaymentTitle: { en: 'Has {amount} been sent?', ar: 'هل أُرسل مبلغ {amount}؟' },
  repaymentHint: {
    en: 'The shopper will see this refund as paid. This cannot be undone.',
    ar: 'سيظهر الاسترداد للمتسوّق مدفوعًا، ولا يمكن التراجع عن ذلك.',
  },
  repaid: { en: 'Repayment recorded', ar: 'سُجّل السداد' },
});
