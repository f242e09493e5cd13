import { defineMessages } from '../define';

export const operatorOrderMessages = defineMessages({
  title: { en: 'Orders', ar: 'الطلبات' },
  find: { en: 'Find an order by its reference', ar: 'ابحث عن طلب برقمه المرجعي' },
  tab_stuck: { en: 'Stuck', ar: 'المتعثرة' },
  tab_cards: { en: 'Card problems', ar: 'مشكلات البطاقات' },
  noMatch: { en: 'No order has this reference', ar: 'لا يوجد طلب بهذا الرقم' },
  noMatchHint: { en: 'Type the whole reference.', ar: 'اكتب الرقم المرجعي كاملًا.' },
  noneStuck: { en: 'No stuck orders', ar: 'لا طلبات متعثرة' },
  noneStuckHint: {
    en: 'An accepted order shows here when it is still open {days} days after it was due.',
    ar: 'يظهر هنا الطلب المقبول إذا بقي مفتوحًا {days} أيام بعد موعده.',
  },
  shopper: { en: 'Shopper: {name}', ar: 'المشتري: {name}' },
  noProblems: { en: 'No card problems', ar: 'لا مشكلات في البطاقات' },
  noProblemsHint: {
    en: 'Refunds that a provider keeps failing, and payments of a wrong amount, show here.',
    ar: 'تظهر هنا المبالغ التي يتعذّر ردّها عبر مزوّد الدفع، والدفعات التي وصلت بمبلغ خاطئ.',
  },
  refund_failing: { en: 'Refund failing', ar: 'تعذّر ردّ المبلغ' },
  wrong_amount: { en: 'Wrong amount paid', ar: 'دُفع مبلغ خاطئ' },
  amount: { en: 'Amount', ar: 'المبلغ' },
  attempts: { en: 'Attempts', ar: 'المحاولات' },
  since: { en: 'Since', ar: 'منذ' },
  providerReference: { en: 'Reference at {provider}', ar: 'المرجع لدى {provider}' },
  viewOrder: { en: 'View order', ar: 'عرض الطلب' },
  toWallet: { en: 'Pay to the wallet', ar: 'ردّ إلى المحفظة' },
  toWalletTitle: { en: 'Pay {amount} into the wallet?', ar: 'هل تريد ردّ {amount} إلى المحفظة؟' },
  toWalletHint: {
    en: 'The card will not be tried again.',
    ar: 'ستتوقف محاولات ردّ المبلغ إلى البطاقة.',
  },
});
