import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Price } from '@/components/ui/price';
import { Text } from '@/components/ui/text';

interface TotalBarProps {
  label: string;
  minor: number;
  /** The button that goes ahead. It drops below an amount too long to share the line. */
  children: ReactNode;
}

export function TotalBar({ label, minor, children }: TotalBarProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <View>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Price minor={minor} tone="ink" />
      </View>
      {children}
    </View>
  );
}
