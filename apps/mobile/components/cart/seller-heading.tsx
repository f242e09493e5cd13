import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { cartMessages } from '@/i18n/messages/cart';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

interface SellerHeadingProps {
  name: string;
  deliveryMinutes?: number;
}

export function SellerHeading({ name, deliveryMinutes }: SellerHeadingProps): ReactElement {
  const t = useMessages(cartMessages);
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name="storefront" tint="brand" />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        {deliveryMinutes !== undefined && (
          <Text variant="caption" tone="muted">
            {t('deliveryTime', { duration: format.duration(deliveryMinutes) })}
          </Text>
        )}
      </View>
    </View>
  );
}
