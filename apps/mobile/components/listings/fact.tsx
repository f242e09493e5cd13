import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface FactProps {
  icon: IconName;
  wraps?: boolean;
  children: string;
}

/** One line of a card, led by a small icon. */
export function Fact({ icon, wraps, children }: FactProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={15} tone="muted" />
      <Text variant="caption" tone="muted" numberOfLines={wraps ? undefined : 1} className="shrink">
        {children}
      </Text>
    </View>
  );
}
