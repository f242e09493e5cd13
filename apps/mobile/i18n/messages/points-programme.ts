import { defineMessages } from '../define';

export const pointsProgrammeMessages = defineMessages({
  title: { en: 'Points programme', ar: 'برنامج النقاط' },
  lookUp: { en: 'Shopper’s ledger', ar: 'سجل متسوّق' },
  holders: { en: 'Shoppers holding points: {holders}', ar: 'عدد من لديهم نقاط: {holders}' },
  issued: { en: 'Issued', ar: 'الممنوحة' },
  spent: { en: 'Spent', ar: 'المستخدمة' },
  outstanding: { en: 'Outstanding', ar: 'المتبقية في الأرصدة' },
  owed: { en: 'Owed by shoppers', ar: 'المستحقة على المتسوقين' },
  netFigures: {
    en: 'Issued is net of points taken back, and spent is net of points returned.',
    ar: 'الممنوحة بعد طرح ما سُحب، والمستخدمة بعد طرح ما أُعيد.',
  },
  search: { en: 'Phone, email or order reference', ar: 'الهاتف أو البريد أو رقم الطلب' },
  searchHint: {
    en: 'Enter their whole phone number, their email address or an order’s reference.',
    ar: 'أدخل رقم هاتفه كاملًا، أو بريده الإلكتروني، أو رقم أحد طلباته.',
  },
  nobody: { en: 'Nobody matches', ar: 'لا يوجد متسوّق مطابق' },
  unnamed: { en: 'Shopper', ar: 'متسوّق' },
});
