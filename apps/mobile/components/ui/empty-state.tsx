import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { cx } from './cx';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';
import type { Tint } from './tones';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
  tint?: Tint;
  compact?: boolean;
  className?: string;
}

export function EmptyState({
  icon,
  title,
  hint,
  action,
  tint,
  compact,
  className,
}: EmptyStateProps): ReactNode {
  return (
    <View className={cx('items-center gap-4 px-6', compact ? 'py-4' : 'py-12', className)}>
      <View className={cx('rounded-full', !compact && 'border border-line bg-card p-3')}>
        <IconDisc name={icon} tint={tint} size={compact ? 56 : 80} />
      </View>
      <View className="max-w-full gap-1">
        <Text variant={compact ? 'subheading' : 'heading'} align="center">
          {title}
        </Text>
        {hint ? (
          <Text tone="muted" align="center">
            {hint}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button {...action} size={compact ? 'sm' : 'md'} className="min-w-40 max-w-full" />
      )}
    </View>
  );
}
