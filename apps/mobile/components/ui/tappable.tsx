import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { cx } from './cx';

interface TappableProps extends PressableProps {
  /** What a screen reader says, when the text inside would not say it well. */
  label?: string;
}

export function Tappable({ label, className, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      className={cx('active:opacity-70', props.disabled && 'opacity-50', className)}
    />
  );
}
