import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { withCount, type ChoiceProps } from './option';
import { Tappable } from './tappable';
import { Text } from './text';

interface SegmentedProps<Value> extends ChoiceProps<Value> {
  label: string;
  className?: string;
}

export function Segmented<Value>({
  label,
  value,
  onChange,
  options,
  className,
}: SegmentedProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cx('flex-row rounded-2xl bg-raised p-1', className)}
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            className={cx(
              'min-h-11 flex-1 justify-center rounded-xl border px-2',
              checked ? 'border-brand bg-card' : 'border-transparent bg-raised',
            )}
          >
            <Text variant="label" bold tone={checked ? 'brand' : 'muted'} align="center">
              {withCount(option.label, option.count)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
