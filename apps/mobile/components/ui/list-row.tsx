import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { cx } from './cx';
import { Divider } from './divider';
import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Tappable } from './tappable';
import { Text } from './text';
import type { Tint } from './tones';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tint?: Tint;
  value?: string;
  end?: ReactNode;
  onPress?: () => void;
}

const rowLook = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export function ListRow({
  title,
  subtitle,
  icon,
  tint,
  value,
  end,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconDisc name={icon} tint={tint} size={38} />}
      <View className="flex-1">
        <Text bold>{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="label" tone="muted" align="end" className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {end}
    </>
  );
  if (!onPress) return <View className={rowLook}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} className={rowLook}>
      {content}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Tappable>
  );
}

interface ListGroupProps {
  title?: string;
  children: ReactNode;
  className?: string;
}

export function ListGroup({ title, children, className }: ListGroupProps): ReactNode {
  return (
    <View className={cx('gap-2', className)}>
      {title ? (
        <Text heading variant="label" bold tone="muted" className="px-2">
          {title}
        </Text>
      ) : null}
      <Card flush>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider className="mx-4" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
