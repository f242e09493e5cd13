import { defineMessages } from '../define';

export const walletMessages = defineMessages({
  title: { en: 'Wallet', ar: 'المحفظة' },
  balanceIn: { en: 'Balance in {country}', ar: 'الرصيد في {country}' },
  hint: {
    en: 'Pay with it at checkout whenever it covers the total.',
    ar: 'ادفع منها متى كان رصيدها يغطي إجمالي الطلب.',
  },
  topUp: { en: 'Top up by card', ar: 'اشحن بالبطاقة' },
  amount: { en: 'Amount', ar: 'المبلغ' },
  toPayment: { en: 'Continue to payment', ar: 'متابعة إلى الدفع' },
  topUpHint: {
    en: 'You pay on the card provider’s secure page. Top-ups earn no points; the orders you pay with them do.',
    ar: 'تدفع في الصفحة الآمنة لمزوّد البطاقات. لا نقاط على الشحن، بل على الطلبات التي تدفعها من المحفظة.',
  },
  otherCountries: { en: 'In other countries', ar: 'في بلدان أخرى' },
  otherCountryHint: { en: 'Yours to spend when you shop there', ar: 'تستخدمه عند التسوق هناك' },
  history: { en: 'History', ar: 'السجل' },
  reason_refund: { en: 'Refund', ar: 'مبلغ مسترد' },
  reason_payment: { en: 'Order payment', ar: 'دفع طلب' },
  reason_topup: { en: 'Top-up by card', ar: 'شحن بالبطاقة' },
  balanceAfter: { en: 'Balance {balance}', ar: 'الرصيد {balance}' },
  emptyTitle: { en: 'Nothing in your wallet yet', ar: 'لا حركات في محفظتك بعد' },
  emptyHint: {
    en: 'Top-ups, refunds and payments will be listed here.',
    ar: 'ستظهر هنا عمليات الشحن والاسترداد والدفع.',
  },
});
