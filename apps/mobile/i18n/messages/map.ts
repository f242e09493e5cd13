import { defineMessages } from '../define';

export const mapMessages = defineMessages({
  map: { en: 'Map', ar: 'الخريطة' },
  failed: { en: 'The map could not load', ar: 'تعذّر تحميل الخريطة' },
  improve: { en: 'Improve this map', ar: 'حسّن هذه الخريطة' },
  dragHint: { en: 'Move the map to place the pin', ar: 'حرّك الخريطة لتحديد الموقع' },
  useMyLocation: { en: 'Use my location', ar: 'استخدم موقعي الحالي' },
  locationReason: {
    en: 'Your location is used once, to place the pin.',
    ar: 'نستخدم موقعك مرة واحدة فقط لتحديده على الخريطة.',
  },
  locationDenied: {
    en: 'We cannot see your location. Move the map yourself, or type the address.',
    ar: 'تعذّر الوصول إلى موقعك. حرّك الخريطة بنفسك أو اكتب العنوان.',
  },
});
