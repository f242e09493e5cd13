import { defineMessages } from '../define';

export const supportMessages = defineMessages({
  title: { en: 'Support', ar: 'الدعم' },
  team: { en: 'City Market support', ar: 'دعم سوق المدينة' },
  start: { en: 'New conversation', ar: 'محادثة جديدة' },
  emptyTitle: { en: 'How can we help?', ar: 'كيف نساعدك؟' },
  emptyHint: {
    en: 'Write to us in Arabic or English. Our reply appears here.',
    ar: 'اكتب لنا بالعربية أو بالإنجليزية، وسيظهر ردّنا هنا.',
  },
  aboutThisOrder: { en: 'About your order', ar: 'بخصوص طلبك' },
  aboutOrder: { en: 'Order {reference}', ar: 'الطلب {reference}' },
  openOrder: { en: 'Open the order', ar: 'فتح الطلب' },
  message: { en: 'Write a message', ar: 'اكتب رسالتك' },
  send: { en: 'Send', ar: 'إرسال' },
  replied: { en: 'Replied', ar: 'تم الرد' },
  waiting: { en: 'Waiting for a reply', ar: 'بانتظار الرد' },
  closed: { en: 'Closed', ar: 'مغلقة' },
  closedHint: {
    en: 'This conversation is closed. A new message opens it again.',
    ar: 'هذه المحادثة مغلقة، وتُفتح من جديد عند إرسال رسالة.',
  },

  inbox: { en: 'Support inbox', ar: 'رسائل الدعم' },
  open: { en: 'Open', ar: 'مفتوحة' },
  close: { en: 'Close the conversation', ar: 'إغلاق المحادثة' },
  reopen: { en: 'Reopen the conversation', ar: 'إعادة فتح المحادثة' },
  inboxEmpty: { en: 'No conversations here', ar: 'لا محادثات هنا' },
  inboxEmptyHint: {
    en: 'New messages appear as they arrive.',
    ar: 'تظهر الرسائل الجديدة فور وصولها.',
  },
});
