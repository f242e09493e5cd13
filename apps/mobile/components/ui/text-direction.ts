import type { Language } from '@city-market/core/language';
import { Platform, type TextStyle } from 'react-native';
import { hasArabic, leadingScript } from '@/i18n/bidi';

export type Alignment = 'start' | 'center' | 'end';

/** Text follows the interface, unless it is plainly written in the other script. */
export function scriptOf(text: string, language: Language): Language {
  if (language === 'ar' && hasArabic(text)) return 'ar';
  return leadingScript(text) ?? language;
}

export function writingDirection(script: Language): 'rtl' | 'ltr' {
  return script === 'ar' ? 'rtl' : 'ltr';
}

/** Aligns to the start or end of a line in `script`. A phone swaps the sides itself in Arabic. */
export function textAlign(
  align: Alignment,
  script: Language,
  language: Language,
): TextStyle['textAlign'] {
  if (align === 'center') return align;
  const onTheRight = (script === 'ar') === (align === 'start');
  const swapped = Platform.OS !== 'web' && language === 'ar';
  return onTheRight === swapped ? 'left' : 'right';
}
