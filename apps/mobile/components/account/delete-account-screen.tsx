import type { DeletionOutlook } from '@city-market/core/api/accounts';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { CheckRow } from '@/components/ui/choice-row';
import { confirm } from '@/components/ui/confirm';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { useDeleteAccount, useDeletionOutlook } from '@/hooks/account-deletion';
import { accountMessages } from '@/i18n/messages/account';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure } from '@/services/api-failure';
import { forgetSession } from '@/services/session';

function Obstacles({ openOrders, openRefunds, wallets }: DeletionOutlook): ReactNode {
  const t = useMessages(accountMessages);
  const format = useFormat();
  return (
    <>
      {openOrders > 0 && (
        <Notice
          title={t('openOrders', { count: openOrders })}
          action={{ label: t('seeOrders'), onPress: () => router.dismissTo('/orders') }}
        >
          {t('openOrdersHint')}
        </Notice>
      )}
      {openRefunds > 0 && (
        <Notice
          title={t('openRefunds')}
          action={{ label: t('refunds'), onPress: () => router.push('/refunds') }}
        >
          {t('openRefundsHint')}
        </Notice>
      )}
      {wallets.map(({ country, balanceMinor }) => (
        <Notice
          key={country}
          title={t('walletHolds', { amount: format.money(balanceMinor, country) })}
        >
          {t('walletHint')}
        </Notice>
      ))}
    </>
  );
}

function Deletion({ outlook }: { outlook: DeletionOutlook }): ReactNode {
  const t = useMessages(accountMessages);
  const deletion = useDeleteAccount();
  const [forfeitWallet, setForfeitWallet] = useState(false);
  const blocked = outlook.openOrders + outlook.openRefunds > 0;
  const hasMoney = outlook.wallets.length > 0;

  const leave = (): void => {
    router.dismissTo('/account');
    toast.success(t('deleted'));
    void forgetSession();
  };
  const ask = async (): Promise<void> => {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteHint'),
      action: t('deleteAction'),
    };
    if (await confirm({ ...question, destructive: true }))
      deletion.mutate({ forfeitWallet }, { onSuccess: leave });
  };

  return (
    <>
      <Obstacles {...outlook} />
      <ListGroup>
        <ListRow
          icon="trash-outline"
          tint="danger"
          title={t('erasedTitle')}
          subtitle={t('erased')}
        />
        <ListRow
          icon="library-outline"
          tint="neutral"
          title={t('keptTitle')}
          subtitle={t('kept')}
        />
      </ListGroup>
      {hasMoney && !blocked && (
        <CheckRow label={t('forfeit')} checked={forfeitWallet} onChange={setForfeitWallet} />
      )}
      {deletion.error && <Notice tint="danger">{describeFailure(deletion.error)}</Notice>}
      <Button
        label={t('deleteAccount')}
        variant="danger"
        disabled={blocked || (hasMoney && !forfeitWallet)}
        loading={deletion.isPending}
        onPress={() => void ask()}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const t = useMessages(accountMessages);
  return (
    <Screen title={t('deleteAccount')}>
      <QueryState query={useDeletionOutlook()}>
        {(outlook) => <Deletion outlook={outlook} />}
      </QueryState>
    </Screen>
  );
}
