import { defineMessages } from '../define';

/** The little that Home, product pages and the cart say about points. */
export const pointsHintMessages = defineMessages({
  points: {
    en: { one: '{count} point', other: '{count} points' },
    ar: {
      zero: '{count} نقطة',
      one: 'نقطة واحدة',
      two: 'نقطتان',
      few: '{count} نقاط',
      many: '{count} نقطة',
      other: '{count} نقطة',
    },
  },
  yourPoints: { en: 'Your points: {balance}', ar: 'نقاطك: {balance}' },
  earns: {
    en: { one: 'You will earn {count} point', other: 'You will earn {count} points' },
    ar: {
      zero: 'لن تكسب نقاطًا',
      one: 'ستكسب نقطة واحدة',
      two: 'ستكسب نقطتين',
      few: 'ستكسب {count} نقاط',
      many: 'ستكسب {count} نقطة',
      other: 'ستكسب {count} نقطة',
    },
  },
  earnsAbout: {
    en: { one: 'Earns about {count} point', other: 'Earns about {count} points' },
    ar: {
      zero: 'لا تكسب نقاطًا',
      one: 'تكسب نقطة واحدة تقريبًا',
      two: 'تكسب نقطتين تقريبًا',
      few: 'تكسب نحو {count} نقاط',
      many: 'تكسب نحو {count} نقطة',
      other: 'تكسب نحو {count} نقطة',
    },
  },
  earnsNothing: {
    en: 'An order under {unit} earns no points',
    ar: 'لا نقاط على طلب قيمته أقل من {unit}',
  },
});
