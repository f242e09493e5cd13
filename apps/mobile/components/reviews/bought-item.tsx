import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';

export interface Bought {
  orderItemId: string;
  title: string;
  photo: string | null;
  sellerName: string;
}

interface BoughtItemProps {
  item: Bought;
  /** Goes under the title, in place of the seller's name. */
  children?: ReactNode;
}

export function BoughtItem({ item, children }: BoughtItemProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Photo path={item.photo} className="h-14 w-14 rounded-2xl" />
      <View className="flex-1 gap-0.5">
        <Text bold numberOfLines={2}>
          {item.title}
        </Text>
        {children ?? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {item.sellerName}
          </Text>
        )}
      </View>
    </View>
  );
}
