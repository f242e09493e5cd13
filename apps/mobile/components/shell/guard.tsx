import { Redirect, router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { openSignIn } from '@/components/auth/use-sign-in';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/me';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { useSession, useSignedIn } from '@/stores/session';
import { accessTo, linkTo, pathOf, type ScreenRoute } from './access';

/** Nobody is pulled away from the ticket they are showing at a door. */
const undisturbed = ['/sign-in', '/tickets', '/ticket/[orderId]'];

function SignInOnExpiry(): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    return useSession.subscribe((session, before) => {
      if (session.expired && !before.expired) openSignIn();
    });
  }, [focused]);
  return null;
}

function RoleGuard({
  role,
  children,
}: {
  role: 'seller' | 'operator';
  children: ReactNode;
}): ReactNode {
  const t = useMessages(commonMessages);
  const me = useMe();
  const allowed = role === 'seller' ? Boolean(me.data?.sellerId) : me.data?.role === 'operator';
  if (allowed) return children;
  if (me.data && role === 'seller') return <Redirect href="/seller" />;
  const goHome = { label: t('goHome'), onPress: () => router.dismissTo('/') };
  return (
    <Screen>
      <QueryState query={me}>
        {() => <EmptyState icon="lock-closed-outline" title={t('noAccessTitle')} action={goHome} />}
      </QueryState>
    </Screen>
  );
}

/** Mounts a screen only for those it is meant for. A guest passes through sign-in and returns. */
export function Guard({ route, children }: { route: ScreenRoute; children: ReactNode }): ReactNode {
  const signedIn = useSignedIn();
  const path = pathOf(route);
  const access = accessTo(path);
  if (access === 'anyone') {
    return (
      <>
        {!undisturbed.includes(path) && <SignInOnExpiry />}
        {children}
      </>
    );
  }
  if (!signedIn)
    return <Redirect href={{ pathname: '/sign-in', params: { next: linkTo(route) } }} />;
  return access === 'user' ? children : <RoleGuard role={access}>{children}</RoleGuard>;
}
