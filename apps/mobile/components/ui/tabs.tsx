import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { cx } from './cx';
import { withCount, type ChoiceProps } from './option';
import { Tappable } from './tappable';
import { Text } from './text';

export function Tabs<Value>({
  value,
  onChange,
  options,
  className,
}: ChoiceProps<Value> & { className?: string }): ReactNode {
  return (
    <View className={cx('border-b border-line', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row px-2">
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <Tappable
                key={option.label}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                className="min-h-12 grow justify-center px-3"
              >
                <Text variant="label" bold tone={selected ? 'brand' : 'muted'} align="center">
                  {withCount(option.label, option.count)}
                </Text>
                {selected && (
                  <View className="absolute inset-x-3 bottom-0 h-[3px] rounded-t-full bg-brand" />
                )}
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
