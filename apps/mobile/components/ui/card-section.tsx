import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { cx } from './cx';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';

interface CardSectionProps {
  icon: IconName;
  title: string;
  action?: ReactNode;
  children: ReactNode;
  className?: string;
}

export function CardSection({
  icon,
  title,
  action,
  children,
  className,
}: CardSectionProps): ReactNode {
  return (
    <Card className={cx('gap-3', className)}>
      <View className="flex-row items-center gap-2.5">
        <IconDisc name={icon} size={32} />
        <Text heading variant="subheading" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Card>
  );
}
