import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type Tone } from './text';

interface DetailRowProps {
  label: string;
  value: string;
  /** For the total. */
  strong?: boolean;
  tone?: Tone;
}

export function DetailRow({ label, value, strong, tone }: DetailRowProps): ReactNode {
  return (
    <View className="flex-row items-baseline justify-between gap-4">
      <Text
        variant={strong ? 'subheading' : 'label'}
        tone={strong ? 'ink' : 'muted'}
        className="flex-1"
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'heading' : 'label'}
        bold
        tone={tone}
        align="end"
        className="max-w-[65%]"
      >
        {value}
      </Text>
    </View>
  );
}
