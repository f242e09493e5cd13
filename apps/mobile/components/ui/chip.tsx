import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import { withCount } from './option';
import { pressedState } from './pressed-state';
import { Tappable } from './tappable';
import { Text, type Tone } from './text';

const looks = {
  page: {
    off: { box: 'border-line bg-card', tone: 'ink' },
    on: { box: 'border-brand bg-brand', tone: 'onBrand' },
  },
  header: {
    off: { box: 'border-white/30 bg-black/10', tone: 'white' },
    on: { box: 'border-card bg-card', tone: 'brand' },
  },
} satisfies Record<string, Record<'on' | 'off', { box: string; tone: Tone }>>;

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  count?: number;
  onHeader?: boolean;
  removable?: boolean;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  className?: string;
}

export function Chip({
  label,
  selected,
  icon,
  count,
  role = 'button',
  ...props
}: ChipProps): ReactNode {
  const { box, tone } = looks[props.onHeader ? 'header' : 'page'][selected ? 'on' : 'off'];
  const text = withCount(label, count);
  return (
    <Tappable
      role={role}
      label={props.accessibilityLabel ?? text}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      {...(role === 'button' ? pressedState(selected) : { 'aria-checked': selected === true })}
      className={cx('min-h-11 min-w-11 max-w-full justify-center', props.className)}
    >
      <View
        className={cx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          box,
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" bold={selected} tone={tone} numberOfLines={1} className="shrink">
          {text}
        </Text>
        {props.removable && <Icon name="close" size={16} tone={tone} />}
      </View>
    </Tappable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  wrap?: boolean;
  className?: string;
}

export function ChipRow({ children, wrap, className }: ChipRowProps): ReactNode {
  if (wrap) return <View className={cx('flex-row flex-wrap gap-x-2', className)}>{children}</View>;
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
