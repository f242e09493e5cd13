import type { PendingOrder } from '@city-market/core/api/points';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { cx } from '@/components/ui/cx';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { ltr } from '@/i18n/bidi';
import { pointsMessages } from '@/i18n/messages/points';
import { receiptMessages } from '@/i18n/messages/receipt';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

const shownAtFirst = 3;

function PendingRow({ order }: { order: PendingOrder }): ReactNode {
  const t = useMessages(pointsMessages);
  const receipt = useMessages(receiptMessages);
  const format = useFormat();
  const date = format.day(order.expectedAt);
  const when = {
    nothing: receipt('arrives', { date }),
    delivery: t('expected', { date }),
    refund_decision: receipt('arrives_refund_decision'),
  };
  return (
    <Tappable
      onPress={() => router.push(`/order/${order.orderId}`)}
      className="min-h-11 flex-row items-center gap-2.5"
    >
      <View className="w-8 items-center">
        <View
          className={cx(
            'h-3 w-3 rounded-full border-2 border-star',
            !order.waitingFor && 'bg-star',
          )}
        />
      </View>
      <View className="flex-1">
        <Text variant="label" bold>
          {when[order.waitingFor ?? 'nothing']}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {`${order.sellerName} · ${ltr(order.reference)}`}
        </Text>
      </View>
      <Text variant="label" bold tone="gold">
        {format.signed(order.points)}
      </Text>
    </Tappable>
  );
}

interface PendingPointsProps {
  total: number;
  orders: PendingOrder[];
}

export function PendingPoints({ total, orders }: PendingPointsProps): ReactNode {
  const t = useMessages(pointsMessages);
  const format = useFormat();
  const [expanded, setExpanded] = useState(false);
  const shown =
    expanded || orders.length <= shownAtFirst + 1 ? orders : orders.slice(0, shownAtFirst);
  return (
    <CardSection
      icon="hourglass-outline"
      title={t('onTheWay')}
      action={
        <Text variant="heading" tone="gold">
          {format.signed(total)}
        </Text>
      }
    >
      {shown.map((order) => (
        <PendingRow key={order.orderId} order={order} />
      ))}
      {shown.length < orders.length && (
        <Button
          variant="secondary"
          size="sm"
          label={t('showAll', { orders: orders.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </CardSection>
  );
}
