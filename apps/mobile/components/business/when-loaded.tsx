import type { ReactNode } from 'react';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';

interface WhenLoadedProps<Data> {
  title: string;
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Stands in for a form that draws its own screen, until what it starts from has arrived. */
export function WhenLoaded<Data>({ title, query, children }: WhenLoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
