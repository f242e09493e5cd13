import { defineMessages } from '../define';

export const accountMessages = defineMessages({
  guestTitle: { en: 'Welcome to City Market', ar: 'أهلًا بك في سوق المدينة' },
  guestHint: {
    en: 'Sign in to order, save favourites and earn points.',
    ar: 'سجّل الدخول لتطلب وتحفظ مفضلاتك وتجمع النقاط.',
  },
  addName: { en: 'Add your name', ar: 'أضف اسمك' },
  profile: { en: 'Profile', ar: 'الملف الشخصي' },
  points: { en: 'Points', ar: 'النقاط' },
  wallet: { en: 'Wallet', ar: 'المحفظة' },

  shopping: { en: 'My shopping', ar: 'مشترياتي' },
  addresses: { en: 'Addresses', ar: 'عناويني' },
  favourites: { en: 'Favourites', ar: 'المفضلة' },
  tickets: { en: 'My tickets', ar: 'تذاكري' },
  reviews: { en: 'My Reviews', ar: 'تقييماتي' },
  refunds: { en: 'My Refunds', ar: 'طلبات الاسترداد' },

  work: { en: 'Selling and help', ar: 'البيع والمساعدة' },
  becomeSeller: { en: 'Become a seller', ar: 'انضم كبائع' },
  becomeSellerHint: {
    en: 'Sell products, services or tickets',
    ar: 'اعرض منتجاتك أو خدماتك أو تذاكرك',
  },
  business: { en: 'My business', ar: 'نشاطي التجاري' },
  operations: { en: 'Operations', ar: 'لوحة الإشراف' },
  support: { en: 'Support', ar: 'الدعم' },

  settings: { en: 'Settings', ar: 'الإعدادات' },
  appearance: { en: 'Appearance', ar: 'المظهر' },
  appearance_system: { en: 'Auto', ar: 'تلقائي' },
  appearance_light: { en: 'Light', ar: 'فاتح' },
  appearance_dark: { en: 'Dark', ar: 'داكن' },
  switchDemo: { en: 'Switch demo account', ar: 'تبديل الحساب التجريبي' },

  signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
  signOutTitle: { en: 'Sign out of this device?', ar: 'هل تريد تسجيل الخروج من هذا الجهاز؟' },
  signOutHint: {
    en: 'Your cart and saved tickets are removed from it. Your orders, tickets and points stay in your account.',
    ar: 'ستُحذف السلة والتذاكر المحفوظة من الجهاز، وتبقى طلباتك وتذاكرك ونقاطك في حسابك.',
  },

  signsInWith: { en: 'You sign in with', ar: 'تسجّل الدخول باستخدام' },
  memberSince: { en: 'Member since', ar: 'تاريخ الانضمام' },

  deleteAccount: { en: 'Delete account', ar: 'حذف الحساب' },
  erasedTitle: { en: 'What is erased', ar: 'ما الذي سيُحذف' },
  erased: {
    en: 'Your name, phone, email and addresses. Your points and any business you run here end with the account.',
    ar: 'اسمك ورقم هاتفك وبريدك وعناوينك. وتنتهي مع الحساب نقاطك وأي نشاط تجاري تديره هنا.',
  },
  keptTitle: { en: 'What is kept', ar: 'ما الذي سيبقى' },
  kept: {
    en: 'The amounts of past orders and refunds stay in the books, without your personal details.',
    ar: 'تبقى مبالغ الطلبات والاستردادات السابقة في السجلات المالية، دون بياناتك الشخصية.',
  },
  openOrders: {
    en: { one: 'One order is still under way', other: '{count} orders are still under way' },
    ar: {
      zero: 'لا طلبات جارية',
      one: 'لديك طلب لم يكتمل بعد',
      two: 'لديك طلبان لم يكتملا بعد',
      few: 'لديك {count} طلبات لم تكتمل بعد',
      many: 'لديك {count} طلبًا لم تكتمل بعد',
      other: 'لديك {count} طلب لم تكتمل بعد',
    },
  },
  openOrdersHint: {
    en: 'You can delete your account once every order is completed or cancelled.',
    ar: 'يمكنك حذف حسابك بعد اكتمال كل الطلبات أو إلغائها.',
  },
  seeOrders: { en: 'See my orders', ar: 'عرض طلباتي' },
  openRefunds: { en: 'A refund is not settled yet', ar: 'لديك استرداد لم يُحسم بعد' },
  openRefundsHint: {
    en: 'You can delete your account once it is decided and paid.',
    ar: 'يمكنك حذف حسابك بعد البتّ فيه ودفعه.',
  },
  walletHolds: { en: 'Your wallet holds {amount}', ar: 'في محفظتك {amount}' },
  walletHint: {
    en: 'This money is lost with the account. Spend it first, or ask support.',
    ar: 'ستفقد هذا المبلغ عند حذف الحساب. أنفقه أولًا أو تواصل مع الدعم.',
  },
  forfeit: { en: 'I give up the money in my wallet', ar: 'أتنازل عن رصيد محفظتي' },
  deleteTitle: { en: 'Delete your account for good?', ar: 'هل تريد حذف حسابك نهائيًا؟' },
  deleteHint: { en: 'This cannot be undone.', ar: 'لا يمكن التراجع عن ذلك.' },
  deleteAction: { en: 'Delete for good', ar: 'حذف نهائي' },
  deleted: { en: 'Your account was deleted', ar: 'تم حذف حسابك' },
});
