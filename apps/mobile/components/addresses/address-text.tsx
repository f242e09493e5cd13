import type { OrderAddress } from '@city-market/core/api/order-shapes';
import { cityName } from '@city-market/core/cities';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/stores/preferences';

export function AddressText({ address }: { address: OrderAddress }): ReactElement {
  const language = useLanguage();
  return (
    <View className="shrink">
      <Text bold>{address.label}</Text>
      <Text variant="label">{address.line}</Text>
      <View className="flex-row flex-wrap gap-x-3">
        <Text variant="caption" tone="muted">
          {cityName(address.city, language)}
        </Text>
        <Text variant="caption" tone="muted" ltr>
          {address.phone}
        </Text>
      </View>
    </View>
  );
}
