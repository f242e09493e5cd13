import type { CurrencyCode } from '@city-market/core/countries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { orderMessages } from '@/i18n/messages/orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

interface ItemLineProps {
  title: string;
  photo: string | null;
  qty: number;
  unitPriceMinor: number;
  currency?: CurrencyCode;
}

export function ItemLine(item: ItemLineProps): ReactElement {
  const t = useMessages(orderMessages);
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <Photo path={item.photo} className="h-14 w-14 rounded-xl" />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {item.title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption" tone="muted">
            {t('quantity', { qty: item.qty })}
          </Text>
          <Text variant="label" bold>
            {format.money(item.unitPriceMinor * item.qty, item.currency)}
          </Text>
        </View>
      </View>
    </View>
  );
}
