import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/theme/use-theme';
import { Eased } from './eased';

export function Dots({ count, index }: { count: number; index: number }): ReactNode {
  const colors = useColors();
  if (count < 2) return null;
  return (
    <View aria-hidden className="flex-row justify-center gap-1.5">
      {Array.from({ length: count }, (_, dot) => (
        <Eased
          key={dot}
          style={{
            height: 6,
            borderRadius: 3,
            width: dot === index ? 20 : 6,
            opacity: dot === index ? 1 : 0.3,
            backgroundColor: colors.brand,
          }}
        />
      ))}
    </View>
  );
}
