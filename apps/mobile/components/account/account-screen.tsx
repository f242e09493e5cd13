import { useState, type ReactNode } from 'react';
import { SignInPrompt } from '@/components/auth/sign-in-prompt';
import { openSignIn } from '@/components/auth/use-sign-in';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useMe } from '@/hooks/me';
import { useSettings } from '@/hooks/settings';
import { accountMessages } from '@/i18n/messages/account';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { refresh } from '@/services/query-client';
import { signOut } from '@/services/session';
import { useSignedIn } from '@/stores/session';
import { ShoppingLinks, WorkLinks } from './account-links';
import { IdentityCard } from './identity-card';
import { SettingsGroup } from './settings-group';

function SessionButtons(): ReactNode {
  const t = useMessages(accountMessages);
  const inSandbox = useSettings().data?.mode === 'sandbox';
  const [leaving, setLeaving] = useState(false);
  const leave = async (): Promise<void> => {
    const question = { title: t('signOutTitle'), message: t('signOutHint'), action: t('signOut') };
    if (!(await confirm({ ...question, icon: 'log-out-outline', destructive: true }))) return;
    setLeaving(true);
    await signOut();
  };
  return (
    <>
      {inSandbox && (
        <Button
          label={t('switchDemo')}
          icon="swap-horizontal"
          variant="secondary"
          onPress={() => openSignIn()}
        />
      )}
      <Button
        label={t('signOut')}
        icon="log-out-outline"
        variant="dangerOutline"
        loading={leaving}
        onPress={() => void leave()}
      />
    </>
  );
}

export function AccountScreen(): ReactNode {
  const t = useMessages(accountMessages);
  const common = useMessages(commonMessages);
  const signedIn = useSignedIn();
  const me = useMe();
  const user = signedIn ? me.data : undefined;
  const works = user !== undefined && user.role !== 'shopper';
  return (
    <Screen tab title={common('tabAccount')} onRefresh={() => refresh('me', 'wallet')}>
      {signedIn ? (
        <QueryState compact query={me} skeleton={<SkeletonRows count={2} />}>
          {(loaded) => <IdentityCard user={loaded} />}
        </QueryState>
      ) : (
        <Card flush className="py-2">
          <SignInPrompt
            compact
            icon="person-outline"
            title={t('guestTitle')}
            hint={t('guestHint')}
          />
        </Card>
      )}
      {works && <WorkLinks user={user} />}
      <ShoppingLinks />
      {!works && <WorkLinks user={user} />}
      <SettingsGroup />
      {signedIn && <SessionButtons />}
    </Screen>
  );
}
