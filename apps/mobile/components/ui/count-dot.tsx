import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Text } from './text';

const mostShown = 99;

/** The count on the corner of an icon. */
export function CountDot({ count, className }: { count: number; className: string }): ReactNode {
  if (count <= 0) return null;
  return (
    <View
      className={cx(
        'absolute h-[18px] min-w-[18px] items-center justify-center rounded-full bg-sale px-1',
        className,
      )}
    >
      <Text variant="micro" bold ltr tone="white" maxFontSizeMultiplier={1}>
        {count > mostShown ? `${mostShown}+` : count}
      </Text>
    </View>
  );
}
