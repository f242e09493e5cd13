import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';

interface SuggestionRowProps {
  picture: ReactNode;
  title: string;
  detail?: string;
  onPress: () => void;
}

export function SuggestionRow({ picture, title, detail, onPress }: SuggestionRowProps): ReactNode {
  return (
    <Tappable
      role="link"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-3 py-1.5"
    >
      <View className="w-11 items-center">{picture}</View>
      <View className="flex-1">
        <Text variant="label" bold numberOfLines={1}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Tappable>
  );
}
