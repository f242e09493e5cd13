import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactNode } from 'react';
import { useMe } from '@/hooks/me';
import { watchNetwork } from '@/services/network';
import { queryClient } from '@/services/query-client';
import { forgetPrivatePages, savedPagesOptions } from '@/services/saved-pages';
import { useSession } from '@/stores/session';

function Watchers(): null {
  const expired = useSession((session) => session.expired);
  useMe();
  useEffect(() => watchNetwork(), []);
  useEffect(() => {
    if (expired) void forgetPrivatePages();
  }, [expired]);
  return null;
}

/** Gives the screens their session, their cache and news from the server. */
export function AppServices({ children }: { children: ReactNode }): ReactNode {
  const restored = useSession((session) => session.restored);
  if (!restored) return null;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={savedPagesOptions}>
      <Watchers />
      {children}
    </PersistQueryClientProvider>
  );
}
