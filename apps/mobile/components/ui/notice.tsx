import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { tints, type Tint } from './tones';

const icons: Partial<Record<Tint, IconName>> = {
  brand: 'checkmark-circle',
  danger: 'alert-circle',
  warning: 'warning',
};

interface NoticeProps {
  tint?: Tint;
  icon?: IconName;
  title?: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
  className?: string;
}

export function Notice({
  tint = 'warning',
  icon,
  title,
  action,
  children,
  className,
}: NoticeProps): ReactNode {
  const { soft, tone } = tints[tint];
  return (
    <View
      role={tint === 'danger' ? 'alert' : undefined}
      className={cx('flex-row gap-2.5 rounded-2xl p-3', soft, className)}
    >
      <Icon name={icon ?? icons[tint] ?? 'information-circle'} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" bold tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label">{children}</Text>
        {action && (
          <Button
            {...action}
            variant="outline"
            size="sm"
            className="mt-1.5 max-w-full self-start"
          />
        )}
      </View>
    </View>
  );
}
