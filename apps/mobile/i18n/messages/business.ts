import { defineMessages } from '../define';

export const businessMessages = defineMessages({
  title: { en: 'My business', ar: 'نشاطي التجاري' },
  kind_store: { en: 'Store', ar: 'متجر' },
  kind_service: { en: 'Service provider', ar: 'مقدّم خدمات' },
  kind_events: { en: 'Event organiser', ar: 'منظّم فعاليات' },
  status_pending: { en: 'Under review', ar: 'قيد المراجعة' },
  status_verified: { en: 'Verified', ar: 'موثّق' },
  status_rejected: { en: 'Declined', ar: 'مرفوض' },
  status_suspended: { en: 'Suspended', ar: 'موقوف' },

  inviteTitle: { en: 'Sell to your city', ar: 'بِع لأهل مدينتك' },
  inviteHint: {
    en: 'List products, take bookings or sell tickets, all from your phone.',
    ar: 'اعرض منتجاتك أو استقبل الحجوزات أو بِع التذاكر، وكل ذلك من هاتفك.',
  },
  inviteApply: { en: 'Tell us about your business', ar: 'عرّفنا بنشاطك' },
  inviteApplyHint: { en: 'Have your licence or ID at hand', ar: 'جهّز رخصة النشاط أو الهوية' },
  inviteVerify: { en: 'We verify you', ar: 'نوثّق نشاطك' },
  inviteVerifyHint: { en: 'Our team checks every seller', ar: 'يراجع فريقنا كل بائع' },
  inviteSell: { en: 'Start selling', ar: 'ابدأ البيع' },
  inviteSellHint: { en: 'You set your prices and delivery', ar: 'أنت تحدد أسعارك وشروط التوصيل' },
  start: { en: 'Apply to sell', ar: 'قدّم طلبك' },

  headline_pending: { en: 'We are checking your documents', ar: 'نراجع مستنداتك الآن' },
  headline_rejected: { en: 'We could not verify your business', ar: 'لم نتمكن من توثيق نشاطك' },
  headline_suspended: { en: 'Your business is suspended', ar: 'تم إيقاف نشاطك' },
  next_pending: {
    en: 'The decision will appear here. Meanwhile you can prepare your settings.',
    ar: 'سيظهر القرار هنا. يمكنك تجهيز إعداداتك في هذه الأثناء.',
  },
  next_rejected: {
    en: 'Put it right and apply again. Your details are kept.',
    ar: 'صحّح المطلوب وقدّم طلبك من جديد. بياناتك محفوظة.',
  },
  next_suspended: {
    en: 'Shoppers cannot see your listings. You can still finish open orders.',
    ar: 'لا يرى المشترون معروضاتك. يمكنك إكمال الطلبات المفتوحة.',
  },
  reason: { en: 'Reason', ar: 'السبب' },
  applyAgain: { en: 'Apply again', ar: 'التقديم من جديد' },

  newOrders: { en: 'New orders', ar: 'طلبات جديدة' },
  activeOrders: { en: 'In progress', ar: 'قيد التنفيذ' },
  takingOrders: { en: 'Taking orders', ar: 'استقبال الطلبات' },
  openHint: {
    en: 'Turn off when you are closed or too busy',
    ar: 'أوقفه عند الإغلاق أو ضغط العمل',
  },
  pausedHint: {
    en: 'Paused. Shoppers can look but not order',
    ar: 'متوقف مؤقتًا. يمكن للمشترين التصفح دون الطلب',
  },
  listings: { en: 'What you sell', ar: 'معروضاتك' },
  products: { en: 'Products', ar: 'المنتجات' },
  services: { en: 'Services', ar: 'الخدمات' },
  events: { en: 'Events', ar: 'الفعاليات' },
  daily: { en: 'Day to day', ar: 'العمل اليومي' },
  orders: { en: 'Orders', ar: 'الطلبات' },
  bookings: { en: 'Bookings by day', ar: 'الحجوزات اليومية' },
  checkIn: { en: 'Check in tickets', ar: 'فحص التذاكر' },
  statement: { en: 'Statement', ar: 'كشف الحساب' },
  settings: { en: 'Business settings', ar: 'إعدادات النشاط' },
  viewPage: { en: 'See your public page', ar: 'صفحتك كما يراها المشترون' },
  support: { en: 'Contact support', ar: 'التواصل مع الدعم' },
});
