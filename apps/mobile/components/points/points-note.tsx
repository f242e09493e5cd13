import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Coin } from './coin';

export function PointsNote({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5 rounded-2xl bg-gold-tint px-3 py-2">
      <Coin size={detail ? 34 : 24} />
      <View className="flex-1">
        <Text variant="label" bold tone="gold">
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </View>
  );
}
