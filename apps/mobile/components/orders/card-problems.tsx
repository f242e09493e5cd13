import type { CardProblem } from '@city-market/core/api/payments';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { confirm } from '@/components/ui/confirm';
import { CopyRow } from '@/components/ui/copy-row';
import { DetailRow } from '@/components/ui/detail-row';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useCardProblems, useRefundToWallet } from '@/hooks/operator-orders';
import { operatorOrderMessages } from '@/i18n/messages/operator-orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

function ProblemCard({ problem }: { problem: CardProblem }): ReactElement {
  const t = useMessages(operatorOrderMessages);
  const format = useFormat();
  const refund = useRefundToWallet();
  const { id, provider, orderId } = problem;
  const amount = format.money(problem.amountMinor, problem.currency);

  async function payToWallet(): Promise<void> {
    const sure = await confirm({
      title: t('toWalletTitle', { amount }),
      message: t('toWalletHint'),
      action: t('toWallet'),
    });
    if (sure) refund.mutate(id, { onError: toast.failure });
  }

  return (
    <CardSection icon="card" title={t(problem.kind)}>
      <DetailRow label={t('amount')} value={amount} />
      <DetailRow label={t('since')} value={format.dateTime(problem.createdAt)} />
      {problem.attempts > 0 && (
        <DetailRow label={t('attempts')} value={format.number(problem.attempts)} />
      )}
      <Text variant="caption" tone="muted" ownDirection>
        {problem.detail}
      </Text>
      <CopyRow label={t('providerReference', { provider })} value={problem.providerReference} />
      <View className="flex-row flex-wrap gap-2">
        {orderId !== null && (
          <Button
            className="grow"
            size="sm"
            variant="secondary"
            label={t('viewOrder')}
            onPress={() => router.push(`/order/${orderId}`)}
          />
        )}
        {problem.canGoToWallet && (
          <Button
            className="grow"
            size="sm"
            label={t('toWallet')}
            loading={refund.isPending}
            onPress={() => void payToWallet()}
          />
        )}
      </View>
    </CardSection>
  );
}

export function CardProblems(): ReactElement {
  const t = useMessages(operatorOrderMessages);
  return (
    <PagedList
      query={useCardProblems()}
      renderItem={(problem) => <ProblemCard key={problem.id} problem={problem} />}
      empty={<EmptyState icon="card-outline" title={t('noProblems')} hint={t('noProblemsHint')} />}
    />
  );
}
