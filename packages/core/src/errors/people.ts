import type { ErrorTable } from './definition';

export const peopleErrors = {
  wrong_code: {
    status: 400,
    ar: 'الرمز غير صحيح. تحقق منه وحاول مرة أخرى',
    en: 'That code is not right. Check it and try again',
  },
  code_expired: {
    status: 400,
    ar: 'انتهت صلاحية الرمز. اطلب رمزًا جديدًا',
    en: 'That code has expired. Ask for a new one',
  },
  too_many_guesses: {
    status: 429,
    ar: 'أدخلت رمزًا خاطئًا عدة مرات. اطلب رمزًا جديدًا',
    en: 'Too many wrong codes. Ask for a new one',
  },
  channel_unavailable: {
    status: 400,
    ar: 'تسجيل الدخول بهذه الطريقة غير متاح. جرّب الطريقة الأخرى',
    en: 'Signing in this way is not available. Try the other way',
  },
  code_not_sent: {
    status: 502,
    ar: 'تعذّر إرسال الرمز. حاول مرة أخرى بعد قليل',
    en: 'We could not send the code. Try again shortly',
  },
  too_many_addresses: {
    status: 409,
    ar: 'بلغت الحد الأقصى للعناوين. احذف عنوانًا لتضيف غيره',
    en: 'Your address book is full. Delete an address to add another',
  },
  account_has_open_orders: {
    status: 409,
    ar: 'لديك طلبات أو مبالغ مستردة لم تكتمل بعد. يمكنك حذف الحساب بعد اكتمالها',
    en: 'You have orders or refunds under way. You can delete your account once they finish',
  },
  account_has_balance: {
    status: 409,
    ar: 'في محفظتك رصيد ستفقده إذا حذفت الحساب',
    en: 'Your wallet holds money that you would lose by deleting your account',
  },
  unreadable_photo: {
    status: 400,
    ar: 'تعذّرت قراءة الصورة. اختر صورة بصيغة JPEG أو PNG أو WebP',
    en: 'We could not read that picture. Choose a JPEG, PNG or WebP file',
  },
  unreadable_document: {
    status: 400,
    ar: 'تعذّرت قراءة الملف. اختر ملف PDF أو صورة بصيغة JPEG أو PNG أو WebP',
    en: 'We could not read that file. Choose a PDF, JPEG, PNG or WebP file',
  },
  too_many_pixels: {
    status: 413,
    ar: 'أبعاد الصورة أكبر من المسموح. اختر صورة أصغر',
    en: 'That picture has too many pixels. Choose a smaller one',
  },
  already_applied: {
    status: 409,
    ar: 'لديك نشاط تجاري مسجّل في هذا الحساب',
    en: 'This account already has a business',
  },
  business_country_fixed: {
    status: 409,
    ar: 'لا يمكن نقل النشاط التجاري إلى بلد آخر',
    en: 'A business cannot move to another country',
  },
  seller_not_verified: {
    status: 403,
    ar: 'يتاح هذا الإجراء بعد توثيق نشاطك التجاري',
    en: 'You can do this once your business is verified',
  },
} as const satisfies ErrorTable;
