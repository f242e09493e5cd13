import type { ReactNode } from 'react';
import { ErrorState } from './error-state';
import { SkeletonRows } from './skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Saved data wins over an error, which is what keeps pages readable offline. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  compact,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} compact={compact} />;
}
