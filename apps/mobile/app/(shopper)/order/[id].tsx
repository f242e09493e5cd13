import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderDetails } from '@/components/orders/order-details';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useOrder } from '@/hooks/orders';
import { ltr } from '@/i18n/bidi';
import { orderMessages } from '@/i18n/messages/orders';
import { useMessages } from '@/i18n/use-messages';

export default function OrderScreen(): ReactElement {
  const t = useMessages(orderMessages);
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useOrder(id);
  return (
    <Screen
      title={t('order')}
      subtitle={order.data && ltr(order.data.reference)}
      onRefresh={order.refetch}
    >
      <QueryState query={order}>{(found) => <OrderDetails order={found} />}</QueryState>
    </Screen>
  );
}
