import { defineMessages } from '../define';

export const uploadMessages = defineMessages({
  label_photo: { en: 'Photos', ar: 'الصور' },
  label_document: { en: 'Documents', ar: 'المستندات' },
  add_photo: { en: 'Add photo', ar: 'إضافة صورة' },
  add_document: { en: 'Add document', ar: 'إضافة مستند' },
  item_photo: { en: 'Photo {position}', ar: 'الصورة {position}' },
  item_document: { en: 'Document {position}', ar: 'المستند {position}' },
  camera: { en: 'Take a photo', ar: 'التقاط صورة' },
  cameraHint: {
    en: 'The camera is used only for this photo',
    ar: 'نستخدم الكاميرا لهذه الصورة فقط',
  },
  library: { en: 'Choose from photos', ar: 'اختيار من الصور' },
  libraryHint: { en: 'We see only the ones you pick', ar: 'لا نرى إلا الصور التي تختارها' },
  files: { en: 'Choose from files', ar: 'اختيار من الملفات' },
  filesHint_photo: { en: 'Needs no permission', ar: 'لا يحتاج إلى أي إذن' },
  filesHint_document: { en: 'A picture or a PDF', ar: 'صورة أو ملف PDF' },
  denied_camera: {
    en: 'We could not open the camera. Allow it in your settings and try again, or choose from files.',
    ar: 'تعذّر فتح الكاميرا. اسمح بها من الإعدادات وحاول مرة أخرى، أو اختر من الملفات.',
  },
  denied_library: {
    en: 'We could not open your photos. Try again, or choose from files.',
    ar: 'تعذّر فتح صورك. حاول مرة أخرى، أو اختر من الملفات.',
  },
  denied_files: {
    en: 'We could not open that file. Try again, or take a photo.',
    ar: 'تعذّر فتح الملف. حاول مرة أخرى، أو التقط صورة.',
  },
  openSettings: { en: 'Open settings', ar: 'فتح الإعدادات' },
  cover: { en: 'Cover', ar: 'الغلاف' },
  makeCover: { en: 'Make this the cover', ar: 'اجعلها صورة الغلاف' },
  open: { en: 'Open in full size', ar: 'فتح بالحجم الكامل' },
  uploading: { en: 'Uploading', ar: 'جارٍ الرفع' },
  failed: { en: 'Not uploaded', ar: 'لم يكتمل الرفع' },
  stillUploading: { en: 'Wait for the upload to finish', ar: 'انتظر حتى يكتمل الرفع' },
  settleFailed: {
    en: 'Retry or remove the file that failed',
    ar: 'أعد رفع الملف الذي لم يكتمل أو أزله',
  },
  onlySome: {
    en: 'The limit is {max}, so the rest were left out',
    ar: 'الحد الأقصى {max}، لذلك لم نضف البقية',
  },
});
