import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { SearchField } from '@/components/ui/search-field';
import { useSettled } from '@/hooks/settled';
import type { Browsing } from './use-browsing';

const pauseMs = 300;

/** A field's text, which follows the URL when something else changes the search. */
export function useTypedSearch(q: string): [string, (text: string) => void] {
  const [text, setText] = useState(q);
  const [followed, setFollowed] = useState(q);
  if (q !== followed) {
    setFollowed(q);
    if (q !== text.trim()) setText(q);
  }
  return [text, setText];
}

interface SearchWithinProps {
  browsing: Browsing;
  placeholder: string;
}

/** Narrows the page's list as the shopper types. */
export function SearchWithin({ browsing, placeholder }: SearchWithinProps): ReactNode {
  const [text, setText] = useTypedSearch(browsing.filters.q);
  const settled = useSettled(text.trim(), pauseMs);
  const search = useEffectEvent((q: string) => {
    if (q !== browsing.filters.q.trim()) browsing.change({ q });
  });
  useEffect(() => search(settled), [settled]);
  return <SearchField value={text} onChangeText={setText} placeholder={placeholder} />;
}
