import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/tones';
import { useFormat } from '@/i18n/use-format';

interface CountTileProps {
  label: string;
  /** Undefined while it loads. */
  count: number | undefined;
  icon: IconName;
  tint: Tint;
  onPress: () => void;
}

export function CountTile({ label, count, icon, tint, onPress }: CountTileProps): ReactNode {
  const format = useFormat();
  return (
    <Card className="flex-1 gap-1" onPress={onPress}>
      <View className="flex-row items-center justify-between">
        <Text variant="display">{count === undefined ? '–' : format.number(count)}</Text>
        <IconDisc name={icon} tint={count ? tint : 'neutral'} />
      </View>
      <Text variant="label" bold tone="muted">
        {label}
      </Text>
    </Card>
  );
}
