import { defineMessages } from '../define';

export const paymentMessages = defineMessages({
  method_cash: { en: 'Cash on delivery', ar: 'نقدًا عند الاستلام' },
  method_cashAtService: { en: 'Cash at the appointment', ar: 'نقدًا عند الموعد' },
  method_card: { en: 'Card', ar: 'بطاقة بنكية' },
  method_instant_transfer: { en: '{scheme} transfer', ar: 'تحويل عبر {scheme}' },
  method_wallet: { en: 'Wallet', ar: 'المحفظة' },
  hint_card: { en: 'On the provider’s secure page', ar: 'عبر صفحة الدفع الآمنة' },
  hint_instant_transfer: {
    en: 'From your bank’s app, to the seller',
    ar: 'من تطبيق البنك إلى البائع مباشرة',
  },
  hint_wallet: { en: 'Balance: {amount}', ar: 'الرصيد: {amount}' },
  pay_ahead: { en: 'Tickets are paid for in advance', ar: 'تُدفع التذاكر مسبقًا' },
  cash_limit: { en: 'Only for orders up to {amount}', ar: 'للطلبات حتى {amount} فقط' },
  wallet_balance: { en: 'Not enough in your wallet', ar: 'رصيد المحفظة لا يكفي' },
  wallet_short: { en: 'Your balance of {amount} is not enough', ar: 'رصيدك {amount} لا يكفي' },
  no_alias: { en: 'Not accepted by the seller', ar: 'غير متاح لدى البائع' },
  no_card: { en: 'Not available in this country yet', ar: 'غير متاحة في هذا البلد حاليًا' },
  card_minimum: { en: 'Only for totals from {amount}', ar: 'للمبالغ من {amount} فأكثر' },
  cardRounds: {
    en: 'Cards are charged in whole dinars, so we round each order down.',
    ar: 'يُدفع بالبطاقة بالدينار دون كسور، لذا نخصم الكسور من كل طلب.',
  },
  cardRefundsToWallet: {
    en: 'Any refund goes to your wallet here, not back to the card.',
    ar: 'أي مبلغ مسترد يُضاف إلى محفظتك هنا ولا يعود إلى البطاقة.',
  },

  title: { en: 'Card payment', ar: 'الدفع بالبطاقة' },
  amount: { en: 'Amount', ar: 'المبلغ' },
  timeLeft: { en: 'Time left to pay', ar: 'الوقت المتبقي للدفع' },
  title_open: { en: 'Waiting for your payment', ar: 'بانتظار الدفع' },
  hint_open: {
    en: 'You enter your card on the provider’s own page. We never see it.',
    ar: 'تُدخل بيانات بطاقتك في صفحة مزوّد الدفع، ولا نطّلع عليها أبدًا.',
  },
  title_processing: { en: 'The bank is confirming', ar: 'البنك يؤكد العملية' },
  hint_processing: {
    en: 'There is no need to pay again. You can leave this screen.',
    ar: 'لا داعي للدفع مرة أخرى، ويمكنك مغادرة هذه الصفحة.',
  },
  title_failed: { en: 'The payment did not go through', ar: 'لم تتم عملية الدفع' },
  hint_failed: {
    en: 'Nothing was charged. You can try again until the time runs out.',
    ar: 'لم يُخصم أي مبلغ. يمكنك المحاولة مجددًا قبل انتهاء الوقت.',
  },
  title_expired: { en: 'The time to pay ran out', ar: 'انتهت مهلة الدفع' },
  hint_expired: {
    en: 'If money still leaves your account, it comes back to you by itself.',
    ar: 'إن خُصم أي مبلغ من حسابك فسيعود إليك تلقائيًا.',
  },
  title_settled: { en: 'Wallet topped up', ar: 'تم شحن المحفظة' },
  hint_settled: { en: 'The money is ready to spend.', ar: 'المبلغ جاهز للاستخدام.' },
  payByCard: { en: 'Pay by card', ar: 'ادفع بالبطاقة' },
  tryAgain: { en: 'Try again', ar: 'حاول مرة أخرى' },
  anotherWay: { en: 'Pay another way', ar: 'ادفع بطريقة أخرى' },
  confirmAmount: { en: 'Confirm · {amount}', ar: 'تأكيد · {amount}' },
  toWallet: { en: 'Go to my wallet', ar: 'عرض المحفظة' },
  offline: {
    en: 'You are offline. Paying needs a connection.',
    ar: 'لا يوجد اتصال. الدفع يحتاج إلى الإنترنت.',
  },
  pageFailed: { en: 'The payment page could not load', ar: 'تعذّر تحميل صفحة الدفع' },
});
