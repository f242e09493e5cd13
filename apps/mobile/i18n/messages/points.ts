import { defineMessages } from '../define';

export const pointsMessages = defineMessages({
  title: { en: 'Points', ar: 'النقاط' },
  balanceIn: { en: 'Balance in {country}', ar: 'الرصيد في {country}' },
  worth: { en: 'Worth {value} at checkout', ar: 'تساوي {value} عند الدفع' },
  firstPoints: {
    en: 'Every order and every review earns points',
    ar: 'تكسب نقاطًا مع كل طلب وكل تقييم',
  },
  spend: { en: 'Spend on today’s deals', ar: 'استخدمها في عروض اليوم' },
  startEarning: { en: 'Start earning', ar: 'ابدأ جمع النقاط' },
  lifetimeEarned: { en: 'Earned in all', ar: 'مجموع المكتسب' },
  lifetimeSpent: { en: 'Spent in all', ar: 'مجموع المستخدم' },
  lifetimeSaved: { en: 'Money saved', ar: 'ما وفّرته' },

  owedTitle: { en: 'Owed: {points}', ar: 'مستحق عليك: {points}' },
  owedHint: {
    en: 'A refund or a deleted review took back points that were already spent. There is nothing to pay: the next points you get settle it.',
    ar: 'سُحبت نقاط بسبب استرداد أو حذف تقييم بعد أن كنت قد استخدمتها. لا يلزمك دفع شيء، فستُخصم من نقاطك القادمة.',
  },

  onTheWay: { en: 'On the way', ar: 'في طريقها إليك' },
  showAll: { en: 'Show all {orders}', ar: 'عرض الكل ({orders})' },
  expected: { en: 'Expected around {date}', ar: 'متوقعة يوم {date}' },

  byMonth: { en: 'Month by month', ar: 'شهرًا بشهر' },
  monthFigures: {
    en: '{month}: earned {earned}, spent {spent}',
    ar: '{month}: المكتسب {earned}، والمستخدم {spent}',
  },

  otherCountries: { en: 'In other countries', ar: 'في بلدان أخرى' },
  otherCountryHint: {
    en: 'Worth {value} when you shop there',
    ar: 'تساوي {value} عند التسوق هناك',
  },
  reviewToEarn: { en: 'Review what you bought', ar: 'قيّم مشترياتك' },
  reviewToEarnHint: { en: '{points} for each item', ar: '{points} عن كل صنف' },

  history: { en: 'History', ar: 'السجل' },
  effect_earn: { en: 'Earned', ar: 'المكتسبة' },
  effect_spend: { en: 'Spent', ar: 'المستخدمة' },
  effect_return: { en: 'Returned', ar: 'المُعادة' },
  effect_reverse: { en: 'Taken back', ar: 'المسحوبة' },
  why_purchase: { en: 'Earned on an order', ar: 'مكافأة على طلب' },
  why_review: { en: 'Earned for a review', ar: 'مكافأة على تقييم' },
  why_spent: { en: 'Spent on an order', ar: 'استُخدمت في طلب' },
  why_cancelled: { en: 'Returned: order cancelled', ar: 'أُعيدت بعد إلغاء الطلب' },
  why_refundReturn: { en: 'Returned with a refund', ar: 'أُعيدت مع مبلغ مسترد' },
  why_refundReversal: { en: 'Taken back after a refund', ar: 'سُحبت بعد استرداد' },
  why_reviewDeleted: { en: 'Taken back: review deleted', ar: 'سُحبت بعد حذف تقييم' },
  balanceAfter: { en: 'Balance {balance}', ar: 'الرصيد {balance}' },
  owedAfter: { en: 'Owed {owed}', ar: 'عليك {owed}' },
  emptyTitle: { en: 'No points yet', ar: 'لا نقاط بعد' },
  emptyHint: {
    en: 'Every change to the balance will be listed here, with its reason.',
    ar: 'سيظهر هنا كل تغيّر في الرصيد مع سببه.',
  },
  emptyFilter: { en: 'Nothing of this kind yet', ar: 'لا حركات من هذا النوع بعد' },

  how: { en: 'How points work', ar: 'كيف تعمل النقاط' },
  howHint: { en: '{points} are worth {unit}', ar: 'كل {points} تساوي {unit}' },
  howEarnTitle: { en: 'Earn on every order', ar: 'اكسب مع كل طلب' },
  howEarn: {
    en: '{points} for each whole {unit} you pay, by any method. They arrive {hours} hours after your order is fulfilled.',
    ar: '{points} عن كل {unit} تدفعه، بأي طريقة دفع. تصلك النقاط بعد {hours} ساعة من تنفيذ طلبك.',
  },
  howReviewTitle: { en: 'Earn for reviews', ar: 'اكسب بتقييماتك' },
  howReview: {
    en: '{points} for each item’s first review. Deleting it within {days} days takes them back.',
    ar: '{points} عن أول تقييم لكل صنف، وتُسحب إن حذفته خلال {days} يومًا.',
  },
  howSpendTitle: { en: 'Spend at checkout', ar: 'استخدمها عند الدفع' },
  howSpend: {
    en: '{points} are worth {unit}. They can pay up to {percent}% of the subtotal, but not for delivery.',
    ar: 'كل {points} تساوي {unit}، وتغطي حتى {percent}٪ من المجموع الفرعي دون التوصيل.',
  },
  howRefundTitle: { en: 'Fair when plans change', ar: 'حقّك محفوظ إن تغيّرت خططك' },
  howRefund: {
    en: 'A cancelled order returns all the points spent on it. A refund returns spent points and takes back earned ones, in proportion.',
    ar: 'عند إلغاء الطلب تعود إليك كل النقاط التي استخدمتها فيه. وعند الاسترداد تعود النقاط المستخدمة وتُسحب المكتسبة بنسبة المبلغ المسترد.',
  },
  howKeepTitle: { en: 'They never expire', ar: 'لا تنتهي صلاحيتها' },
  howKeep: {
    en: 'Each country keeps its own balance, in its own currency.',
    ar: 'لكل بلد رصيده الخاص وبعملته.',
  },
});
