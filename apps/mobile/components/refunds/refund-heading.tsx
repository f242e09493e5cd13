import type { ListedRefund } from '@city-market/core/api/refunds';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { ltr } from '@/i18n/bidi';
import { useFormat } from '@/i18n/use-format';

/** The order that a refund belongs to, drawn as a link to it. */
export function RefundHeading({ refund }: { refund: ListedRefund }): ReactNode {
  const format = useFormat();
  return (
    <View className="min-h-11 flex-row items-center gap-3 border-b border-line pb-3">
      <IconDisc name="receipt-outline" size={38} />
      <View className="flex-1">
        <Text bold numberOfLines={1}>
          {refund.sellerName}
        </Text>
        <Text variant="caption" tone="muted">
          {`${format.date(refund.createdAt)} · ${ltr(refund.orderReference)}`}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </View>
  );
}
