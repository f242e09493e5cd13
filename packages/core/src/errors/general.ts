import type { ErrorTable } from './definition';

export const generalErrors = {
  invalid_input: {
    status: 400,
    ar: 'تحقق من البيانات المدخلة وحاول مرة أخرى',
    en: 'Check what you entered and try again',
  },
  unauthenticated: { status: 401, ar: 'سجّل الدخول للمتابعة', en: 'Sign in to continue' },
  forbidden: {
    status: 403,
    ar: 'حسابك غير مخوّل بهذا الإجراء',
    en: 'Your account is not allowed to do this',
  },
  not_found: { status: 404, ar: 'لم نجد ما تبحث عنه', en: 'We could not find that' },
  conflict: {
    status: 409,
    ar: 'تغيّرت البيانات للتو. حدّث الصفحة وحاول مرة أخرى',
    en: 'Something just changed. Refresh and try again',
  },
  too_large: { status: 413, ar: 'الحجم أكبر من المسموح', en: 'That is too large to send' },
  too_fast: {
    status: 429,
    ar: 'محاولات كثيرة. انتظر قليلًا ثم حاول مرة أخرى',
    en: 'Too many attempts. Wait a little and try again',
  },
  server_error: {
    status: 500,
    ar: 'حدث خطأ من جهتنا. حاول مرة أخرى',
    en: 'Something went wrong on our side. Try again',
  },
  unavailable: {
    status: 503,
    ar: 'الخدمة غير متاحة الآن. حاول بعد قليل',
    en: 'The service is unavailable. Try again shortly',
  },
} as const satisfies ErrorTable;
