import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PlacedOrders } from '@/components/orders/placed-orders';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { usePlacedOrders } from '@/hooks/orders';
import { orderMessages } from '@/i18n/messages/orders';
import { useMessages } from '@/i18n/use-messages';
import { goToTab } from '@/services/go-to-tab';

export default function OrderPlacedScreen(): ReactElement {
  const t = useMessages(orderMessages);
  const { checkout } = useLocalSearchParams<{ checkout: string }>();
  const placed = usePlacedOrders(checkout);
  const only = placed.data?.length === 1 ? placed.data[0] : undefined;
  const footer = (
    <View className="gap-1">
      <Button
        label={t(only ? 'viewOrder' : 'viewOrders')}
        onPress={() => (only ? router.replace(`/order/${only.id}`) : goToTab('/orders'))}
      />
      <Button variant="ghost" label={t('keepShopping')} onPress={() => goToTab('/')} />
    </View>
  );
  return (
    <Screen title={t('thanks')} footer={footer}>
      <QueryState query={placed}>{(orders) => <PlacedOrders orders={orders} />}</QueryState>
    </Screen>
  );
}
