import { defineMessages } from '../define';

export const reviewMessages = defineMessages({
  title: { en: 'My Reviews', ar: 'تقييماتي' },
  waiting: { en: 'Waiting for your review', ar: 'بانتظار تقييمك' },
  written: { en: 'Your reviews', ar: 'تقييماتك' },
  showMore: { en: 'Show more', ar: 'عرض المزيد' },
  emptyTitle: { en: 'No reviews yet', ar: 'لم تكتب تقييمًا بعد' },
  emptyHint: {
    en: 'Once an order arrives, review each item to earn {points}.',
    ar: 'بعد وصول طلبك، قيّم كل صنف فيه واكسب {points}.',
  },
  seeAll: { en: 'See all my reviews', ar: 'عرض كل تقييماتي' },
  gone: { en: 'You deleted this review', ar: 'سبق أن حذفت هذا التقييم' },
  edited: { en: 'Edited {date}', ar: 'عُدّل في {date}' },
  editOf: { en: 'Edit your review of {title}', ar: 'تعديل تقييم {title}' },
  deleteOf: { en: 'Delete your review of {title}', ar: 'حذف تقييم {title}' },

  write: { en: 'Write a review', ar: 'اكتب تقييمًا' },
  edit: { en: 'Edit review', ar: 'تعديل التقييم' },
  rating_0: { en: 'Tap a star', ar: 'اختر عدد النجوم' },
  rating_1: { en: 'Bad', ar: 'سيئ' },
  rating_2: { en: 'Not good', ar: 'دون المتوقع' },
  rating_3: { en: 'All right', ar: 'مقبول' },
  rating_4: { en: 'Good', ar: 'جيد' },
  rating_5: { en: 'Excellent', ar: 'ممتاز' },
  ratingRequired: { en: 'Choose from 1 to 5 stars', ar: 'اختر من نجمة إلى خمس نجوم' },
  text: { en: 'Your review', ar: 'رأيك' },
  textPlaceholder: {
    en: 'What should the next shopper know?',
    ar: 'ما الذي يفيد المشتري القادم أن يعرفه؟',
  },
  textHint: {
    en: 'Shown with your first name. {length} of {limit}',
    ar: 'يظهر مع اسمك الأول. {length} من {limit}',
  },
  post: { en: 'Post review', ar: 'نشر التقييم' },
  posted: { en: 'Thank you for your review', ar: 'شكرًا لك على تقييمك' },
  postedWithPoints: { en: 'Thank you! You earned {points}', ar: 'شكرًا لك! كسبت {points}' },

  deleteTitle: { en: 'Delete this review?', ar: 'هل تريد حذف هذا التقييم؟' },
  deleteCostsPoints: {
    en: 'This takes back the {points} it earned, because it is less than {days} days old. Writing it again earns nothing. Editing keeps your points.',
    ar: 'سنسحب ما كسبته منه ({points}) لأنه لم يمضِ عليه {days} يومًا، ولن تكسب شيئًا إن كتبته من جديد. أما التعديل فلا يمسّ نقاطك.',
  },
  deleteKeepsPoints: { en: 'Your points will not change.', ar: 'لن يتغيّر رصيد نقاطك.' },
  deleted: { en: 'Review deleted', ar: 'حُذف التقييم' },

  publicTitle: { en: 'Reviews', ar: 'التقييمات' },
  count: {
    en: { one: '{count} review', other: '{count} reviews' },
    ar: {
      zero: 'لا تقييمات',
      one: 'تقييم واحد',
      two: 'تقييمان',
      few: '{count} تقييمات',
      many: '{count} تقييمًا',
      other: '{count} تقييم',
    },
  },
  noneTitle: { en: 'No reviews yet', ar: 'لا تقييمات بعد' },
  noneHint: {
    en: 'Only shoppers who received their order can write one.',
    ar: 'لا يكتب التقييم إلا من استلم طلبه.',
  },
  anonymous: { en: 'A shopper', ar: 'متسوّق' },
  verified: { en: 'Verified purchase', ar: 'شراء موثّق' },
});
