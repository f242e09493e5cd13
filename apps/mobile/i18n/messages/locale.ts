import { defineMessages } from '../define';

/** Each language names itself, so that anyone can find their own. */
export const languageNames = { ar: 'العربية', en: 'English' } as const;

export const localeMessages = defineMessages({
  language: { en: 'Language', ar: 'اللغة' },
  country: { en: 'Country', ar: 'البلد' },
  moveTitle: { en: 'Shop in {country}?', ar: 'هل تريد التسوق في {country}؟' },
  moveEmptiesCart: {
    en: 'Each country has its own shops and prices, so your cart will be emptied.',
    ar: 'لكل بلد متاجره وأسعاره، لذلك سنفرغ سلتك.',
  },
  moveAction: { en: 'Empty the cart and switch', ar: 'إفراغ السلة وتغيير البلد' },
});
