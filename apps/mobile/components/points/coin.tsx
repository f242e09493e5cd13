import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { palettes } from '@/theme/palette';

// A coin is the same gold by day and by night.
const face = palettes.dark.gold;
const stamp = palettes.light.star;

/** The mark of points, wherever they appear. */
export function Coin({ size }: { size: number }): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: face }}
    >
      <View
        className="items-center justify-center rounded-full"
        style={{
          width: size * 0.8,
          height: size * 0.8,
          borderWidth: size / 22,
          borderColor: stamp,
        }}
      >
        <Icon name="sparkles" size={size * 0.44} color={stamp} />
      </View>
    </View>
  );
}
