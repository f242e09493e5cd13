import type { QueuedRefund } from '@city-market/core/api/refunds';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { DetailRow } from '@/components/ui/detail-row';
import { Notice } from '@/components/ui/notice';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useRecordRepayment } from '@/hooks/refunds';
import { refundQueueMessages } from '@/i18n/messages/refund-queue';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import type { Verdict } from './decision-sheet';
import { RefundHeading } from './refund-heading';
import { RefundSummary } from './refund-summary';

interface QueuedRefundCardProps {
  refund: QueuedRefund;
  onDecide: (verdict: Verdict) => void;
}

function Repayment({ refund }: { refund: QueuedRefund }): ReactNode {
  const t = useMessages(refundQueueMessages);
  const amount = useFormat().money(refund.amountMinor, refund.currency);
  const repayment = useRecordRepayment();
  async function record(): Promise<void> {
    const action = t('recordRepayment');
    const question = {
      title: t('repaymentTitle', { amount }),
      message: t('repaymentHint'),
      action,
    };
    if (!(await confirm(question))) return;
    await repayment.mutateAsync(refund.id).then(() => toast.success(t('repaid')), toast.failure);
  }
  return (
    <Button
      size="sm"
      label={t('recordRepayment')}
      loading={repayment.isPending}
      onPress={() => void record()}
    />
  );
}

function NextStep({ refund, onDecide }: QueuedRefundCardProps): ReactNode {
  const t = useMessages(refundQueueMessages);
  if (refund.status === 'approved') {
    if (refund.channel === 'transfer') return <Repayment refund={refund} />;
    const attempts = refund.failedAttempts;
    return attempts > 0 ? <Notice>{t('failing', { attempts })}</Notice> : null;
  }
  if (refund.status !== 'requested') return null;
  return (
    <View className="flex-row gap-2">
      {refund.cause !== 'cancelled_transfer' && (
        <Button
          variant="dangerOutline"
          size="sm"
          label={t('reject')}
          onPress={() => onDecide({ refund, status: 'rejected' })}
          className="flex-1"
        />
      )}
      <Button
        size="sm"
        label={t('approve')}
        onPress={() => onDecide({ refund, status: 'approved' })}
        className="flex-1"
      />
    </View>
  );
}

export function QueuedRefundCard({ refund, onDecide }: QueuedRefundCardProps): ReactNode {
  const t = useMessages(refundQueueMessages);
  const { money } = useFormat();
  const { shopper, order, currency } = refund;
  return (
    <Card className="gap-3">
      <Tappable onPress={() => router.push(`/order/${refund.orderId}`)}>
        <RefundHeading refund={refund} />
      </Tappable>
      <RefundSummary refund={refund} forOperator />
      <View className="gap-1 rounded-2xl bg-raised px-3 py-2">
        <DetailRow label={t('shopper')} value={shopper.name} />
        <Text ltr selectable variant="caption" tone="muted" align="end">
          {shopper.phone ?? shopper.email}
        </Text>
        <DetailRow
          label={t(`paid_${order.paymentMethod}`)}
          value={money(order.paidMinor, currency)}
        />
        {order.refundedMinor > 0 && (
          <DetailRow label={t('refundedSoFar')} value={money(order.refundedMinor, currency)} />
        )}
      </View>
      <NextStep refund={refund} onDecide={onDecide} />
    </Card>
  );
}
