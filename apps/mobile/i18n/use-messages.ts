import { useMemo } from 'react';
import { useLanguage } from '@/stores/preferences';
import type { Messages } from './define';
import { translator, type Translate } from './translator';

/** A new function for each language, so text that React Compiler memoised follows a switch. */
export function useMessages<Table extends Messages>(messages: Table): Translate<Table> {
  const language = useLanguage();
  return useMemo(() => translator(messages, language), [messages, language]);
}
