import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  // Half of all Arabic names start with the article, which would make every initial the same.
  const [initial] = name.trim().replace(/^ال(?=..)/, '');
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-brand-tint"
      style={{ width: size, height: size }}
    >
      {initial ? (
        <Text variant={size >= 56 ? 'title' : 'subheading'} tone="brand" maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone="brand" />
      )}
    </View>
  );
}
