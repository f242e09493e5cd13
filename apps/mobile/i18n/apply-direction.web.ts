import type { Language } from '@city-market/core/language';
import { commonMessages } from './messages/common';

/** A browser mirrors the page at once. */
export function applyDirection(language: Language): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = language === 'ar' ? 'rtl' : 'ltr';
  document.title = commonMessages.appName[language];
  return Promise.resolve();
}
