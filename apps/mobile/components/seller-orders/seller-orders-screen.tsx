import type { SellerTab } from '@city-market/core/api/orders';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/tabs';
import { useSellerOrderCounts, useSellerOrders } from '@/hooks/seller-orders';
import { sellerOrderMessages } from '@/i18n/messages/seller-orders';
import { useMessages } from '@/i18n/use-messages';
import { SellerOrderCard } from './seller-order-card';

const tabs: SellerTab[] = ['new', 'active', 'past'];

export function SellerOrdersScreen(): ReactNode {
  const t = useMessages(sellerOrderMessages);
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = tabs.find((known) => known === params.tab) ?? 'new';
  const counts = useSellerOrderCounts().data;
  const options = tabs.map((value) => ({
    value,
    label: t(`tab_${value}`),
    count: value === 'past' ? undefined : counts?.[value] || undefined,
  }));
  return (
    <Screen title={t('title')} scroll={false}>
      <Tabs value={tab} onChange={(next) => router.setParams({ tab: next })} options={options} />
      <PagedList
        key={tab}
        query={useSellerOrders(tab)}
        renderItem={(order) => <SellerOrderCard order={order} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t(`empty_${tab}`)}
            hint={t(`emptyHint_${tab}`)}
          />
        }
      />
    </Screen>
  );
}
