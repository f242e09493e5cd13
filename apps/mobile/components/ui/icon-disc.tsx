import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import { tints, type Tint } from './tones';

interface IconDiscProps {
  name: IconName;
  tint?: Tint;
  size?: number;
}

export function IconDisc({ name, tint = 'brand', size = 40 }: IconDiscProps): ReactNode {
  return (
    <View
      className={cx('items-center justify-center rounded-full', tints[tint].soft)}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={tints[tint].tone} />
    </View>
  );
}
