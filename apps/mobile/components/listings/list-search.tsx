import { limits } from '@city-market/core/limits';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/ui/search-field';

/** Keeps its words in the route's `q`, so they are still there after going back. */
export function ListSearch({
  q = '',
  placeholder,
}: {
  q?: string;
  placeholder: string;
}): ReactNode {
  const [typed, setTyped] = useState(q);

  function change(text: string): void {
    setTyped(text.slice(0, limits.searchLength));
    if (text === '') router.setParams({ q: undefined });
  }

  return (
    <SearchField
      value={typed}
      placeholder={placeholder}
      onChangeText={change}
      onSubmit={() => router.setParams({ q: typed.trim() || undefined })}
    />
  );
}
