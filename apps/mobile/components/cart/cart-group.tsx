import type { PreviewGroup } from '@city-market/core/api/checkout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Divider } from '@/components/ui/divider';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useDestination } from '@/hooks/addresses';
import { cartMessages } from '@/i18n/messages/cart';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { CartRow } from './cart-row';
import type { ReviewedGroup } from './review-cart';
import { SellerHeading } from './seller-heading';
import { SellerNotice } from './seller-notice';

function DeliveryFee({ terms }: { terms: PreviewGroup }): ReactElement {
  const t = useMessages(cartMessages);
  const format = useFormat();
  const { subtotalMinor, deliveryFeeMinor, freeDeliveryFromMinor: threshold } = terms;
  if (deliveryFeeMinor === 0 || (threshold !== null && subtotalMinor >= threshold)) {
    return <DetailRow label={t('delivery')} value={t('free')} tone="brand" />;
  }
  return (
    <View className="gap-2">
      <DetailRow label={t('delivery')} value={format.money(deliveryFeeMinor)} />
      {threshold !== null && (
        <>
          <View className="h-1.5 flex-row overflow-hidden rounded-full bg-line">
            <View className="bg-brand" style={{ width: `${(100 * subtotalMinor) / threshold}%` }} />
          </View>
          <Text variant="caption" tone="brand">
            {t('toFreeDelivery', { amount: format.money(threshold - subtotalMinor) })}
          </Text>
        </>
      )}
    </View>
  );
}

/** One seller's part of the cart, which becomes one order. */
export function CartGroup({ group }: { group: ReviewedGroup }): ReactElement {
  const destination = useDestination();
  const { terms } = group;
  return (
    <Card className="gap-3">
      <Tappable
        role="link"
        className="min-h-11 justify-center"
        onPress={() => router.push(`/sellers/${group.sellerId}`)}
      >
        <SellerHeading name={group.sellerName} deliveryMinutes={terms?.seller.deliveryMinutes} />
      </Tappable>
      {terms && <SellerNotice terms={terms} destination={destination} />}
      <Divider />
      {group.lines.map((line) => (
        <CartRow key={line.productId} line={line} />
      ))}
      {terms && terms.subtotalMinor > 0 && (
        <>
          <Divider />
          <DeliveryFee terms={terms} />
        </>
      )}
    </Card>
  );
}
