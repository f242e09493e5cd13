import { refundWindowDays } from '@city-market/core/refunds';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useOwnRefunds } from '@/hooks/refunds';
import { refundMessages } from '@/i18n/messages/refunds';
import { useMessages } from '@/i18n/use-messages';
import { RefundHeading } from './refund-heading';
import { RefundSummary } from './refund-summary';

export function MyRefunds(): ReactNode {
  const t = useMessages(refundMessages);
  return (
    <PagedList
      query={useOwnRefunds()}
      renderItem={(refund) => (
        <Card onPress={() => router.push(`/order/${refund.orderId}`)} className="gap-3">
          <RefundHeading refund={refund} />
          <RefundSummary refund={refund} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="arrow-undo-outline"
          title={t('emptyTitle')}
          hint={t('emptyHint', { days: refundWindowDays })}
          action={{ label: t('seeOrders'), onPress: () => router.navigate('/orders') }}
        />
      }
    />
  );
}
