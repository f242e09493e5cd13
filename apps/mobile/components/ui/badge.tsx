import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { tints, type Tint } from './tones';

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: IconName;
  solid?: boolean;
  className?: string;
}

export function Badge({ label, tint = 'neutral', icon, solid, className }: BadgeProps): ReactNode {
  const look = tints[tint];
  const tone = solid ? 'card' : look.tone;
  return (
    // The outer row keeps the pill as narrow as its text in a column, and centred in a row.
    <View className={cx('max-w-full flex-row items-center', className)}>
      <View
        className={cx(
          'min-h-[22px] shrink flex-row items-center gap-1 rounded-full px-2',
          solid ? look.solid : look.soft,
        )}
      >
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="micro" bold tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
