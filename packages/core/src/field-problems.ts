import type { Language, Localised } from './language';

/** What can be wrong with one field. `{limit}` stands for the bound that was passed. */
const fieldProblems = {
  required: { ar: 'هذا الحقل مطلوب', en: 'This field is required' },
  invalid: { ar: 'هذه القيمة غير صالحة', en: 'This value is not valid' },
  not_a_number: { ar: 'أدخل رقمًا', en: 'Enter a number' },
  not_whole: { ar: 'أدخل عددًا صحيحًا', en: 'Enter a whole number' },
  not_positive: { ar: 'يجب أن تكون القيمة أكبر من صفر', en: 'Must be more than zero' },
  too_small: { ar: 'الحد الأدنى {limit}', en: 'Must be at least {limit}' },
  too_big: { ar: 'الحد الأقصى {limit}', en: 'Must be at most {limit}' },
  too_short: { ar: 'الحد الأدنى لعدد الأحرف {limit}', en: 'Use at least {limit} characters' },
  too_long: { ar: 'الحد الأقصى لعدد الأحرف {limit}', en: 'Use at most {limit} characters' },
  too_few: { ar: 'أضف {limit} على الأقل', en: 'Add at least {limit}' },
  too_many: { ar: 'لا يمكن إضافة أكثر من {limit}', en: 'Add no more than {limit}' },
  unknown_choice: { ar: 'اختر أحد الخيارات المتاحة', en: 'Choose one of the listed options' },
  bad_characters: {
    ar: 'يحتوي النص على رموز لا يمكن حفظها',
    en: 'The text has characters that cannot be saved',
  },
  ambiguous_amount: {
    ar: 'لا نعرف إن كانت الفاصلة للآلاف أم للكسور. استخدم النقطة للكسور واحذف فاصل الآلاف',
    en: 'The separator could mean thousands or decimals. Use a point for decimals and no thousands separator',
  },
  too_many_decimals: {
    ar: 'الحد الأقصى للخانات العشرية {limit}',
    en: 'Use at most {limit} decimal places',
  },
  bad_phone: { ar: 'أدخل رقم هاتف صحيحًا', en: 'Enter a valid phone number' },
  not_mobile: { ar: 'أدخل رقم هاتف محمول', en: 'Enter a mobile number' },
  phone_other_country: {
    ar: 'هذا الرقم لا يتبع البلد المختار',
    en: 'This number does not belong to the chosen country',
  },
  bad_email: { ar: 'أدخل بريدًا إلكترونيًا صحيحًا', en: 'Enter a valid email address' },
  sale_not_below_price: {
    ar: 'يجب أن يكون سعر العرض أقل من السعر الأصلي',
    en: 'The sale price must be below the price',
  },
  min_above_max: {
    ar: 'الحد الأدنى أكبر من الحد الأقصى',
    en: 'The minimum is above the maximum',
  },
  in_the_past: { ar: 'اختر موعدًا قادمًا', en: 'Choose a time in the future' },
  bad_time: { ar: 'أدخل الوقت بصيغة 09:30', en: 'Enter a time such as 09:30' },
  outside_country: { ar: 'هذا الموقع خارج البلد المختار', en: 'This place is outside the country' },
  unknown_upload: { ar: 'أعد رفع هذا الملف', en: 'Upload this file again' },
} as const satisfies Record<string, Localised>;

export type FieldProblem = keyof typeof fieldProblems;

export function isFieldProblem(value: string): value is FieldProblem {
  return Object.hasOwn(fieldProblems, value);
}

export function describeProblem(
  problem: FieldProblem,
  language: Language,
  limit: number | string = '',
): string {
  return fieldProblems[problem][language].replace('{limit}', String(limit));
}
